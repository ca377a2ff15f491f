import type { JSX } from 'react';
import { MyRazzesSection } from '../../components/activity/MyRazzesSection';
import { Screen, SegmentedControl } from '../../components/common';
import { TabHeader } from '../../components/navigation/Header';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { OrdersSection } from '../../components/orders/OrdersSection';
import { MyListingsSection } from '../../components/selling/MyListingsSection';
import { useActivityBadgeCounts } from '../../hooks/useActivityBadgeCounts';
import type { TabScreenProps } from '../../navigation/types';
import type { Option } from '../../types/option';
import type { ActivitySection } from './params';

const SECTIONS: Option<ActivitySection>[] = [
  { value: 'razzes', label: 'My Razzes' },
  { value: 'orders', label: 'Orders' },
  { value: 'listings', label: 'My Listings' },
];

export const ActivityScreen = ({ navigation, route }: TabScreenProps<'Activity'>): JSX.Element => {
  const section = route.params?.section ?? 'razzes';
  const badgeCounts = useActivityBadgeCounts();
  const header = (
    <TabHeader title="Activity" trailing={<NotificationBell />}>
      <SegmentedControl
        options={SECTIONS.map(option => ({ ...option, badgeCount: badgeCounts[option.value] }))}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} offlineMessage="Updates and changes are paused.">
      {section === 'razzes' && <MyRazzesSection />}
      {section === 'orders' && <OrdersSection />}
      {section === 'listings' && <MyListingsSection />}
    </Screen>
  );
};
