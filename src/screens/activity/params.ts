export type ActivityParamList = {
  Notifications: undefined;
};

export type ActivitySection = 'razzes' | 'orders' | 'listings';

export interface ActivityTabParams {
  section?: ActivitySection;
}
