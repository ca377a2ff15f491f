export type StaffParamList = {
  StaffHome: undefined;
  MemberDetail: { userId: string };
};
