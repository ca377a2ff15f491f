export type StaffParamList = {
  StaffHome: undefined;
  FailingDraws: undefined;
  MemberLookup: undefined;
  MemberDetail: { userId: string };
  MemberTransactions: { userId: string };
  MemberListings: { userId: string };
  MemberOrders: { userId: string };
  AuditLog: undefined;
};
