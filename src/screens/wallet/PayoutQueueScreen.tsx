import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type JSX } from 'react';
import { CardsSkeleton, EmptyState, PagedList, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { PayoutDecisionDialogs } from '../../components/wallet/PayoutDecisionDialogs';
import { QueuedPayoutCard, type PayoutDecision } from '../../components/wallet/QueuedPayoutCard';
import type { StackScreenProps } from '../../navigation/types';
import { useListPayoutQueueInfiniteQuery } from '../../services/payoutReviewApi';
import type { QueuedPayout } from '../../types/api';

export const PayoutQueueScreen = ({ navigation }: StackScreenProps<'PayoutQueue'>): JSX.Element => {
  const queueQuery = useListPayoutQueueInfiniteQuery();
  // The payout outlives the decision, so that a closing dialog keeps its text.
  const [selectedPayout, setSelectedPayout] = useState<QueuedPayout | null>(null);
  const [decision, setDecision] = useState<PayoutDecision | null>(null);

  return (
    <Screen
      header={<StackHeader title="Payouts" />}
      offlineMessage="Reconnect to decide on payouts."
    >
      <PagedList
        query={queueQuery}
        skeleton={<CardsSkeleton heights={[230, 230]} />}
        renderItem={({ item: payout }) => (
          <QueuedPayoutCard
            payout={payout}
            onOpenMember={() => navigation.navigate('MemberDetail', { userId: payout.member.id })}
            onDecide={chosenDecision => {
              setSelectedPayout(payout);
              setDecision(chosenDecision);
            }}
          />
        )}
        emptyState={
          <EmptyState
            icon={Banknote}
            title="No payouts to review"
            message="First withdrawals to a new address and balances of deleted accounts wait here."
          />
        }
      />
      {selectedPayout && (
        <PayoutDecisionDialogs
          key={selectedPayout.id}
          payout={selectedPayout}
          decision={decision}
          onClose={() => setDecision(null)}
        />
      )}
    </Screen>
  );
};
