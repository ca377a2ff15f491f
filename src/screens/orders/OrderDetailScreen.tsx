import type { JSX } from 'react';
import {
  ActionBar,
  CardsSkeleton,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { DestinationCard } from '../../components/orders/DestinationCard';
import { DisputeCard } from '../../components/orders/DisputeCard';
import { findNextStep, NextStepButton } from '../../components/orders/NextStepButton';
import { OrderEarningsCard } from '../../components/orders/OrderEarningsCard';
import { OrderHelpLinks, OrderLinks } from '../../components/orders/OrderLinks';
import { OrderRatingCard } from '../../components/orders/OrderRatingCard';
import { OrderStageCard } from '../../components/orders/OrderStageCard';
import { ShipmentCard } from '../../components/orders/ShipmentCard';
import type { StackScreenProps } from '../../navigation/types';
import { useGetOrderQuery } from '../../services/ordersApi';

export const OrderDetailScreen = ({ route }: StackScreenProps<'OrderDetail'>): JSX.Element => {
  const query = useGetOrderQuery(route.params.orderId);
  return (
    <Screen header={<StackHeader title="Order" />} offlineMessage="Reconnect to update this order.">
      <QueryView query={query} skeleton={<CardsSkeleton heights={[132, 300, 140]} />}>
        {order => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <OrderStageCard order={order} />
              {order.dispute && <DisputeCard dispute={order.dispute} />}
              <ShipmentCard order={order} />
              <OrderRatingCard order={order} />
              <DestinationCard order={order} />
              <OrderEarningsCard order={order} />
              <OrderLinks order={order} />
              <OrderHelpLinks order={order} />
            </ScrollContent>
            {findNextStep(order) && (
              <ActionBar>
                <NextStepButton order={order} />
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
