export type ActivityParamList = {
  Notifications: undefined;
};

export interface ActivityTabParams {
  section?: 'razzes' | 'orders' | 'listings';
}
