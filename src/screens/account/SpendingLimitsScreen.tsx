import type { JSX } from 'react';
import { BreakCard } from '../../components/account/BreakCard';
import { BreakNotice } from '../../components/account/BreakNotice';
import { SpendingSummaryCard } from '../../components/account/SpendingSummaryCard';
import { TopupLimitCard } from '../../components/account/TopupLimitCard';
import { CardsSkeleton, QueryView, Screen, ScrollContent } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import type { StackScreenProps } from '../../navigation/types';
import { useGetSpendingLimitsQuery } from '../../services/accountApi';

export const SpendingLimitsScreen = ({
  navigation,
}: StackScreenProps<'SpendingLimits'>): JSX.Element => {
  const limitsQuery = useGetSpendingLimitsQuery();
  return (
    <Screen
      header={<StackHeader title="Spending limits" />}
      offlineMessage="Reconnect to change your limits."
    >
      <QueryView query={limitsQuery} skeleton={<CardsSkeleton heights={[180, 128, 228]} />}>
        {limits => (
          <ScrollContent onRefresh={limitsQuery.refetch}>
            <BreakNotice endsAt={limits.selfExcludedUntil} />
            <SpendingSummaryCard limits={limits} />
            <TopupLimitCard
              limits={limits}
              onEdit={() => navigation.navigate('TopupLimit', { limitCents: limits.limitCents })}
            />
            <BreakCard isOnBreak={limits.selfExcludedUntil !== null} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};
