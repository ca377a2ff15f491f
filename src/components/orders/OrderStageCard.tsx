import type { JSX } from 'react';
import type { Order } from '../../types/api';
import { describeOrderStage, getOrderStage } from '../../utils/orderStage';
import { HeroCard, IconCircle, Row, Text } from '../common';
import { STAGE_BADGES } from './stageBadges';

export const OrderStageCard = ({ order }: { order: Order }): JSX.Element => {
  const stage = getOrderStage(order);
  const { title, message } = describeOrderStage(order);
  const { icon, tone } = STAGE_BADGES[stage];
  const isFailing = stage === 'overdue' || stage === 'cancelled';
  return (
    <HeroCard>
      <Row gap={12}>
        <IconCircle icon={icon} tone={isFailing ? tone : 'gold'} />
        <Text role="heading" variant="title2" color="onHero">
          {title}
        </Text>
      </Row>
      <Text color="onHeroSecondary">{message}</Text>
    </HeroCard>
  );
};
