import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '../../types/api';
import { describeOrderStage, getOrderStage } from '../../utils/orderStage';
import { Card, Divider, Notice, Touchable } from '../common';
import { NextStepButton } from './NextStepButton';
import { OrderSummary } from './OrderSummary';
import { OrderTimeline } from './OrderTimeline';
import { STAGE_BADGES } from './stageBadges';
import { TrackingDetails } from './TrackingDetails';

export const OrderCard = ({ order }: { order: Order }): JSX.Element => {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        accessibilityHint="Opens the order"
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        style={styles.content}
      >
        <OrderSummary order={order} />
        <OrderProgress order={order} />
      </Touchable>
      <NextStepButton order={order} isInCard />
    </Card>
  );
};

const OrderProgress = ({ order }: { order: Order }): JSX.Element | null => {
  const stage = getOrderStage(order);
  if (stage === 'delivered' || stage === 'cancelled') {
    return null;
  }
  if (stage === 'shipped') {
    return (
      <>
        <Divider />
        <OrderTimeline order={order} />
        <TrackingDetails order={order} />
      </>
    );
  }
  return (
    <Notice
      {...describeOrderStage(order)}
      icon={STAGE_BADGES[stage].icon}
      tone={stage === 'overdue' ? 'danger' : 'primary'}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: 12 },
});
