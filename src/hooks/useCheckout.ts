import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSnackbar } from '../contexts/SnackbarContext';
import { toApiError, type ApiError } from '../services/apiError';
import { usePurchaseSpotsMutation } from '../services/purchasesApi';
import { useHoldSpotsMutation } from '../services/spotsApi';
import type { Listing, Purchase, SpotGrid, Wallet } from '../types/api';
import { formatSpotList } from '../utils/spots';
import { useActiveHolds } from './useActiveHolds';
import { useHoldQueue } from './useHoldQueue';
import { useListingPhase } from './useListingPhase';
import { useWalletPayment } from './useWalletPayment';

export type CheckoutStatus =
  | 'ready'
  | 'submitted'
  | 'unconfirmed'
  | 'already_paid'
  | 'spots_taken'
  | 'listing_closed'
  | 'hold_expired'
  | 'insufficient_funds';

export interface CheckoutData {
  listing: Listing;
  grid: SpotGrid;
  wallet: Wallet;
  spotNumbers: number[];
}

export interface Checkout {
  status: CheckoutStatus;
  totalCents: number;
  shortfallCents: number;
  /** The earliest expiry among the holds on `spotNumbers`. */
  heldUntil?: string;
  errorMessage?: string;
  confirmPurchase: () => Promise<void>;
  renewHolds: () => Promise<void>;
}

export function useCheckout({ listing, grid, wallet, spotNumbers }: CheckoutData): Checkout {
  const listingId = listing.id;
  const [purchaseSpots] = usePurchaseSpotsMutation();
  const [holdSpots] = useHoldSpotsMutation();
  const { enqueueRequest } = useHoldQueue(listingId);
  const { paymentStatus, submitPayment } = useWalletPayment(() =>
    purchaseSpots({ listingId, spotNumbers }),
  );
  const closeCheckout = useCloseCheckout(listingId);
  const phase = useListingPhase(grid.listingState, listing.endsAt);
  const holds = useActiveHolds(grid.activeHolds).filter(hold => spotNumbers.includes(hold.number));
  const [error, setError] = useState<ApiError | null>(null);
  const totalCents = listing.spotPriceCents * spotNumbers.length;
  const shortfallCents = totalCents - wallet.balanceCents;

  const getStatus = (): CheckoutStatus => {
    // First, because a payment that went through also ends the holds and lowers the balance.
    if (paymentStatus !== 'unpaid') {
      return paymentStatus;
    }
    // A payment sent from an earlier Checkout or another device can complete at any time.
    if (spotNumbers.some(spotNumber => grid.ownedNumbers.includes(spotNumber))) {
      return 'already_paid';
    }
    if (error?.code === 'spots_taken') {
      return 'spots_taken';
    }
    if (phase !== 'live') {
      return 'listing_closed';
    }
    if (holds.length < spotNumbers.length) {
      return 'hold_expired';
    }
    return shortfallCents > 0 ? 'insufficient_funds' : 'ready';
  };

  const trackError = (request: Promise<void>): Promise<void> => {
    setError(null);
    return request.catch((requestError: unknown) => setError(toApiError(requestError)));
  };

  return {
    status: getStatus(),
    totalCents,
    shortfallCents,
    heldUntil: holds[0]?.heldUntil,
    errorMessage: error?.message,
    confirmPurchase: () => trackError(submitPayment().then(closeCheckout)),
    renewHolds: () => trackError(enqueueRequest(() => holdSpots({ listingId, spotNumbers }))),
  };
}

/** Removes Checkout and the Spot Picker from the stack, so that Back cannot return to them. */
function useCloseCheckout(listingId: string): (purchase: Purchase) => void {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  return ({ spotNumbers, listingState }) => {
    // False if the member left Checkout while the request was in flight.
    const isOnCheckout = navigation.isFocused();
    if (isOnCheckout) {
      navigation.dispatch(StackActions.popTo('ListingDetail', { listingId }));
    }
    if (isOnCheckout && listingState === 'filled') {
      navigation.navigate('DrawResult', { listingId });
    } else {
      showSnackbar(`You bought ${formatSpotList(spotNumbers)}. Good luck!`);
    }
  };
}
