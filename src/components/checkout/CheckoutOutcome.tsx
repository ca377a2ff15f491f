import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, type JSX } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { CheckoutData } from '../../hooks/useCheckout';
import { formatSpotList } from '../../utils/spots';
import { EmptyState, ScrollContent } from '../common';

interface CheckoutOutcomeProps extends CheckoutData {
  status: 'already_paid' | 'spots_taken' | 'listing_closed';
}

/** Replaces the totals once `spotNumbers` can no longer be bought. */
export const CheckoutOutcome = ({
  status,
  listing,
  grid,
  spotNumbers,
}: CheckoutOutcomeProps): JSX.Element => {
  const navigation = useNavigation();
  const paidNumbers = spotNumbers.filter(spotNumber => grid.ownedNumbers.includes(spotNumber));
  const listingAction = {
    label: 'Back to listing',
    onPress: () =>
      navigation.dispatch(StackActions.popTo('ListingDetail', { listingId: listing.id })),
  };
  const outcomes = {
    already_paid: {
      icon: Check,
      title: 'Already paid',
      message: `Your earlier payment for ${formatSpotList(paidNumbers)} went through. You were charged once.`,
      action: listingAction,
    },
    spots_taken: {
      icon: TimerOff,
      title: 'Some spots were taken',
      message: "You haven't been charged.",
      action: { label: 'Pick spots again', onPress: () => navigation.goBack() },
    },
    listing_closed: {
      icon: Lock,
      title: 'This listing has closed',
      message: "You haven't been charged.",
      action: listingAction,
    },
  };
  const outcome = outcomes[status];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(outcome.title);
  }, [outcome.title]);

  return (
    <ScrollContent>
      <EmptyState {...outcome} />
    </ScrollContent>
  );
};
