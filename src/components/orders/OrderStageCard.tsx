import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import type { Tone } from '../../config/theme';
import type { Order } from '../../types/api';
import { describeOrderStage, getOrderStage, type OrderStage } from '../../utils/orderStage';
import { Column, HeroCard, IconCircle, Row, Text, TextButton } from '../common';
import { STAGE_BADGES } from './stageBadges';

const ICON_TONES: Partial<Record<OrderStage, Tone>> = { overdue: 'urgent', cancelled: 'onHero' };

export const OrderStageCard = ({ order }: { order: Order }): JSX.Element => {
  const navigation = useNavigation();
  const stage = getOrderStage(order);
  const { title, message } = describeOrderStage(order);
  const isRefunded = order.role === 'buyer' && stage === 'cancelled';
  const isPaid = order.role === 'seller' && stage === 'delivered';
  return (
    <HeroCard>
      <Row gap={12}>
        <IconCircle icon={STAGE_BADGES[stage].icon} tone={ICON_TONES[stage] ?? 'gold'} />
        <Text role="heading" variant="title2" color="onHero">
          {title}
        </Text>
      </Row>
      <Column gap={4} align="flex-start">
        <Text color="onHeroSecondary">{message}</Text>
        {order.disputeBy !== null && (
          <StageLink
            label="Something wrong?"
            onPress={() => navigation.navigate('ReportProblem', { orderId: order.id })}
          />
        )}
        {(isRefunded || isPaid) && (
          <StageLink label="Open Wallet" onPress={() => navigation.navigate('Wallet')} />
        )}
      </Column>
    </HeroCard>
  );
};

const StageLink = (props: { label: string; onPress: () => void }): JSX.Element => (
  <TextButton color="accent" trailingIcon={ChevronRight} {...props} />
);
