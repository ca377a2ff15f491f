import { Stack } from '../../navigation/stack';
import { DisputeDetailScreen } from './DisputeDetailScreen';
import { DisputeQueueScreen } from './DisputeQueueScreen';
import { OrderAddressScreen } from './OrderAddressScreen';
import { OrderDetailScreen } from './OrderDetailScreen';
import { RateSellerScreen } from './RateSellerScreen';
import { ReportProblemScreen } from './ReportProblemScreen';
import { ShipOrderScreen } from './ShipOrderScreen';
import { ShippingAddressScreen } from './ShippingAddressScreen';

export const ordersRoutes = (
  <>
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="OrderAddress" component={OrderAddressScreen} />
    <Stack.Screen name="ShipOrder" component={ShipOrderScreen} />
    <Stack.Screen name="RateSeller" component={RateSellerScreen} />
    <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
    <Stack.Screen name="ShippingAddress" component={ShippingAddressScreen} />
  </>
);

export const disputeReviewRoutes = (
  <>
    <Stack.Screen name="DisputeQueue" component={DisputeQueueScreen} />
    <Stack.Screen name="DisputeDetail" component={DisputeDetailScreen} />
  </>
);
