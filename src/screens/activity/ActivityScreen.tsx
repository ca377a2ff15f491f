import type { JSX } from 'react';
import { ListSkeleton, Screen } from '../../components/common';
import { TabHeader } from '../../components/navigation/Header';

export const ActivityScreen = (): JSX.Element => (
  <Screen header={<TabHeader title="Activity" />}>
    <ListSkeleton />
  </Screen>
);
