import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dices from 'lucide-react-native/icons/dices';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Trophy from 'lucide-react-native/icons/trophy';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Tone } from '../config/theme';
import type { NotificationKind } from '../types/api';

interface NotificationKindDetails {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  /** What a tap opens. */
  subject: 'listing' | 'myListings' | 'result' | 'order' | 'wallet' | 'profile';
}

export const NOTIFICATION_KIND_DETAILS: Record<NotificationKind, NotificationKindDetails> = {
  spots_purchased: { title: 'Spots confirmed', icon: Ticket, tone: 'primary', subject: 'listing' },
  listing_filled: {
    title: 'Listing filled',
    icon: Hourglass,
    tone: 'accent',
    subject: 'listing',
  },
  draw_won: { title: 'Your spot was picked', icon: Trophy, tone: 'gold', subject: 'result' },
  draw_lost: { title: 'The result is in', icon: Dices, tone: 'neutral', subject: 'result' },
  refund_issued: { title: 'Refunded in full', icon: RotateCcw, tone: 'success', subject: 'wallet' },
  listing_approved: {
    title: 'Your listing is live',
    icon: BadgeCheck,
    tone: 'success',
    subject: 'listing',
  },
  listing_rejected: {
    title: 'Your listing needs changes',
    icon: PencilLine,
    tone: 'danger',
    subject: 'myListings',
  },
  listing_sold: { title: 'Your item sold', icon: Tag, tone: 'success', subject: 'order' },
  listing_ended: {
    title: "Your listing didn't fill",
    icon: TimerOff,
    tone: 'neutral',
    subject: 'listing',
  },
  listing_cancelled: { title: 'Listing cancelled', icon: Ban, tone: 'danger', subject: 'listing' },
  watchlist_almost_full: { title: 'Almost full', icon: Flame, tone: 'accent', subject: 'listing' },
  watchlist_ending_soon: { title: 'Ending soon', icon: Timer, tone: 'accent', subject: 'listing' },
  order_placed: { title: 'Order placed', icon: ShoppingBag, tone: 'primary', subject: 'order' },
  order_shipped: { title: 'Shipping update', icon: Truck, tone: 'primary', subject: 'order' },
  order_delivered: {
    title: 'Order delivered',
    icon: PackageCheck,
    tone: 'success',
    subject: 'order',
  },
  order_cancelled: { title: 'Order cancelled', icon: PackageX, tone: 'danger', subject: 'order' },
  address_reminder: {
    title: 'Delivery details needed',
    icon: MapPin,
    tone: 'accent',
    subject: 'order',
  },
  address_provided: {
    title: 'Delivery details received',
    icon: MapPin,
    tone: 'primary',
    subject: 'order',
  },
  shipping_reminder: { title: 'Time to ship', icon: Package, tone: 'accent', subject: 'order' },
  dispute_opened: { title: 'Problem reported', icon: Flag, tone: 'danger', subject: 'order' },
  dispute_resolved: { title: 'Report reviewed', icon: Scale, tone: 'primary', subject: 'order' },
  rating_received: { title: 'New rating', icon: Star, tone: 'accent', subject: 'order' },
  earnings_released: { title: 'Earnings ready', icon: Wallet, tone: 'success', subject: 'wallet' },
  payout_paid: { title: 'Withdrawal paid', icon: ArrowUpRight, tone: 'success', subject: 'wallet' },
  payout_failed: {
    title: 'Withdrawal failed',
    icon: CircleAlert,
    tone: 'danger',
    subject: 'wallet',
  },
  topup_reversed: {
    title: 'Payment reversed',
    icon: CreditCard,
    tone: 'danger',
    subject: 'wallet',
  },
  account_suspended: {
    title: 'Account suspended',
    icon: ShieldAlert,
    tone: 'danger',
    subject: 'profile',
  },
  account_reinstated: {
    title: 'Account reinstated',
    icon: ShieldCheck,
    tone: 'success',
    subject: 'profile',
  },
};
