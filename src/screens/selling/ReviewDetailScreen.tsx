import type { JSX } from 'react';
import {
  ActionBar,
  Button,
  CardsSkeleton,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { DecisionBar } from '../../components/review/DecisionBar';
import { ModerationBar } from '../../components/review/ModerationBar';
import { ReviewedListing } from '../../components/review/ReviewedListing';
import type { StackScreenProps } from '../../navigation/types';
import { useGetListingReviewQuery } from '../../services/reviewApi';
import type { ListingReview } from '../../types/api';

export const ReviewDetailScreen = ({
  navigation,
  route,
}: StackScreenProps<'ReviewDetail'>): JSX.Element => {
  const query = useGetListingReviewQuery(route.params.listingId);

  const openNextListing = ({ nextListingId }: ListingReview): void => {
    // The reviewer may have left while the decision was in flight.
    if (!navigation.isFocused()) {
      return;
    }
    if (nextListingId === null) {
      navigation.popTo('ReviewQueue');
    } else {
      navigation.replace('ReviewDetail', { listingId: nextListingId });
    }
  };

  return (
    <Screen
      header={<StackHeader title="Review listing" />}
      offlineMessage="Reconnect to decide on this listing."
    >
      <QueryView query={query} skeleton={<CardsSkeleton heights={[264, 72, 160]} />}>
        {review => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ReviewedListing review={review} />
            </ScrollContent>
            <ReviewActions review={review} onNext={() => openNextListing(review)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

interface ReviewActionsProps {
  review: ListingReview;
  onNext: () => void;
}

const ReviewActions = ({ review, onNext }: ReviewActionsProps): JSX.Element | null => {
  const { listing, canDecide, canModerate, nextListingId } = review;
  if (canDecide) {
    return <DecisionBar listing={listing} onDecided={onNext} />;
  }
  if (canModerate) {
    return <ModerationBar listing={listing} />;
  }
  if (listing.liveAt !== null) {
    return null;
  }
  return (
    <ActionBar>
      <Notice
        message={
          listing.state === 'pending'
            ? 'Another reviewer must decide on your own listing.'
            : "This listing isn't waiting for a decision."
        }
      />
      <Button
        label={nextListingId === null ? 'Go to the queue' : 'Next listing'}
        onPress={onNext}
      />
    </ActionBar>
  );
};
