import type { JSX } from 'react';
import type { Order } from '../../types/api';
import { Card, Divider } from '../common';
import { OrderSummary } from './OrderSummary';
import { OrderTimeline } from './OrderTimeline';
import { TrackingButton, TrackingDetails } from './TrackingDetails';

export const ShipmentCard = ({ order }: { order: Order }): JSX.Element => (
  <Card>
    <OrderSummary order={order} />
    <Divider />
    <OrderTimeline order={order} />
    <TrackingDetails order={order} />
    <TrackingButton order={order} />
  </Card>
);
