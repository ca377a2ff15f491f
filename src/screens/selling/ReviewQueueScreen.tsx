import CheckCheck from 'lucide-react-native/icons/check-check';
import type { JSX } from 'react';
import { EmptyState, HeroCard, PagedList, Screen, StatisticRow } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { ReviewQueueCard } from '../../components/review/ReviewQueueCard';
import { useServerTime } from '../../hooks/useServerTime';
import type { StackScreenProps } from '../../navigation/types';
import { useListReviewQueueInfiniteQuery } from '../../services/reviewApi';
import { formatCount } from '../../utils/text';
import { formatDuration } from '../../utils/time';

export const ReviewQueueScreen = ({ navigation }: StackScreenProps<'ReviewQueue'>): JSX.Element => {
  const query = useListReviewQueueInfiniteQuery();
  const firstPage = query.currentData?.pages[0];
  const oldestSubmittedAt = firstPage?.items[0]?.submittedAt;

  return (
    <Screen
      header={<StackHeader title="Review Queue" />}
      offlineMessage="Reconnect to review listings."
    >
      <PagedList
        query={query}
        ListHeaderComponent={
          oldestSubmittedAt ? (
            <QueueSummary totalCount={firstPage.totalCount} oldestSubmittedAt={oldestSubmittedAt} />
          ) : null
        }
        emptyState={
          <EmptyState
            icon={CheckCheck}
            title="All caught up"
            message="No listings are waiting for review. New ones appear here, oldest first."
          />
        }
        renderItem={({ item }) => (
          <ReviewQueueCard
            listing={item}
            onPress={() => navigation.navigate('ReviewDetail', { listingId: item.id })}
          />
        )}
      />
    </Screen>
  );
};

interface QueueSummaryProps {
  totalCount: number;
  oldestSubmittedAt: string;
}

const QueueSummary = ({ totalCount, oldestSubmittedAt }: QueueSummaryProps): JSX.Element => {
  const longestWait = useServerTime(nowMs => formatDuration(nowMs - Date.parse(oldestSubmittedAt)));
  return (
    <HeroCard>
      <StatisticRow
        isOnHero
        statistics={[
          { label: 'Waiting for review', value: formatCount(totalCount, 'listing') },
          { label: 'Longest wait', value: longestWait },
        ]}
      />
    </HeroCard>
  );
};
