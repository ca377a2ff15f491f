import Ban from 'lucide-react-native/icons/ban';
import Dices from 'lucide-react-native/icons/dices';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Zap from 'lucide-react-native/icons/zap';
import type { ComponentProps, JSX } from 'react';
import { Notice } from '../../common';
import type { ListingSectionProps } from './types';

/** Explains why a listing is not on sale. A drawn listing has `WinnerCard` instead. */
export const ListingStatusNotice = (props: ListingSectionProps): JSX.Element | null => {
  const notice = describePhase(props);
  return notice && <Notice {...notice} />;
};

function describePhase({
  listing,
  phase,
}: ListingSectionProps): ComponentProps<typeof Notice> | null {
  const refundText =
    listing.soldCount > 0 ? 'Every spot was refunded in full.' : 'No spots were sold.';
  switch (phase) {
    case 'draft':
      return {
        icon: Pencil,
        title: 'Not submitted yet',
        message: "Buyers see a listing once it's submitted and approved.",
      };
    case 'pending':
      return {
        icon: Hourglass,
        tone: 'accent',
        title: 'Waiting for review',
        message: 'The countdown starts when a reviewer approves it.',
      };
    case 'rejected':
      return {
        icon: Ban,
        tone: 'danger',
        title: 'Changes needed',
        message: listing.rejectReason ?? 'Edit the listing and submit it again.',
      };
    case 'filled':
      return {
        icon: Dices,
        tone: 'accent',
        title: 'Every spot is sold',
        message:
          'An independent random service is picking the winner. The result will appear here.',
      };
    case 'expired':
      // A cached listing may have filled since it was loaded, so the outcome is not stated.
      return {
        icon: TimerOff,
        title: 'Time is up',
        message: "If it didn't fill in time, every spot is refunded in full.",
      };
    case 'ended_unfilled':
      return { icon: TimerOff, title: 'Time ran out before it filled', message: refundText };
    case 'sold_bin':
      return {
        icon: Zap,
        title:
          listing.orderId !== null && !listing.isSeller
            ? 'You bought this with Buy It Now'
            : 'Sold with Buy It Now',
        message: refundText,
      };
    case 'cancelled':
      return {
        icon: Ban,
        tone: 'danger',
        title: 'This listing was cancelled',
        message:
          listing.cancelReason === null
            ? refundText
            : `Reason: ${listing.cancelReason}\n${refundText}`,
      };
    case 'live':
    case 'drawn':
      return null;
  }
}
