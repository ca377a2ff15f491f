import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { OwnListing } from '../../types/api';

/** These change the listing on the server, after a confirmation. */
export type ConfirmedSellerAction = 'submit' | 'withdraw' | 'cancel' | 'delete';
export type SellerAction = ConfirmedSellerAction | 'edit' | 'viewOrder' | 'relist' | 'duplicate';

interface SellerActionDetails {
  label: string;
  description: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isAvailable: (listing: OwnListing) => boolean;
}

/** In the order of the options sheet. */
export const SELLER_ACTIONS: Record<SellerAction, SellerActionDetails> = {
  edit: {
    label: 'Edit listing',
    description: 'Change the photos, details or price',
    icon: Pencil,
    isAvailable: listing => listing.canEdit,
  },
  submit: {
    label: 'Submit for review',
    description: 'Send it to our reviewers as it is',
    icon: Send,
    isAvailable: listing => listing.canEdit,
  },
  withdraw: {
    label: 'Withdraw',
    description: 'Take it out of review to make changes',
    icon: Undo2,
    isAvailable: listing => listing.canWithdraw,
  },
  viewOrder: {
    label: 'View order',
    description: 'Shipping, tracking and earnings',
    icon: Package,
    isAvailable: listing => listing.orderId !== null,
  },
  relist: {
    label: 'Relist',
    description: 'List it again with the same photos and details',
    icon: RefreshCw,
    isAvailable: isClosedUnsold,
  },
  duplicate: {
    label: 'Duplicate',
    description: 'Start a new listing from this one',
    icon: Copy,
    isAvailable: listing => !isClosedUnsold(listing),
  },
  cancel: {
    label: 'Cancel listing',
    description: 'Possible until the first spot is sold',
    icon: Ban,
    isDestructive: true,
    isAvailable: listing => listing.canCancel,
  },
  delete: {
    label: 'Delete',
    description: 'Remove it from My Listings',
    icon: Trash,
    isDestructive: true,
    isAvailable: listing => listing.canEdit,
  },
};

const MAIN_ACTIONS: SellerAction[] = ['edit', 'viewOrder', 'relist'];

export function listSellerActions(listing: OwnListing): SellerAction[] {
  const actions = Object.keys(SELLER_ACTIONS) as SellerAction[];
  return actions.filter(action => SELLER_ACTIONS[action].isAvailable(listing));
}

/** Returns the action that the listing's card offers as a button. */
export function getMainSellerAction(listing: OwnListing): SellerAction | undefined {
  return MAIN_ACTIONS.find(action => SELLER_ACTIONS[action].isAvailable(listing));
}

function isClosedUnsold({ state }: OwnListing): boolean {
  return state === 'ended_unfilled' || state === 'cancelled';
}
