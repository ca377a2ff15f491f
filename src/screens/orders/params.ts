export type OrdersParamList = {
  OrderDetail: { orderId: string };
  OrderAddress: { orderId: string };
  ShipOrder: { orderId: string };
  RateSeller: { orderId: string };
  ReportProblem: { orderId: string };
  ShippingAddress: undefined;
  DisputeQueue: undefined;
  DisputeDetail: { orderId: string };
};
