export type OrdersParamList = {
  OrderDetail: { orderId: string };
  ShipOrder: { orderId: string };
  RateSeller: { orderId: string };
  ShippingAddress: undefined;
  DisputeQueue: undefined;
};
