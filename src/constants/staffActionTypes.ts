import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import PackageX from 'lucide-react-native/icons/package-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { Tone } from '../config/theme';
import type { StaffActionType } from '../types/api';

interface StaffActionTypeDetails {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  /** What a tap opens. */
  subject: 'listing' | 'order' | 'member';
}

export const STAFF_ACTION_TYPE_DETAILS: Record<StaffActionType, StaffActionTypeDetails> = {
  listing_approved: {
    title: 'Approved a listing',
    icon: BadgeCheck,
    tone: 'success',
    subject: 'listing',
  },
  listing_rejected: {
    title: 'Rejected a listing',
    icon: CircleX,
    tone: 'danger',
    subject: 'listing',
  },
  listing_featured: { title: 'Featured a listing', icon: Star, tone: 'accent', subject: 'listing' },
  listing_unfeatured: {
    title: 'Unfeatured a listing',
    icon: StarOff,
    tone: 'neutral',
    subject: 'listing',
  },
  listing_cancelled: {
    title: 'Cancelled a listing',
    icon: Ban,
    tone: 'danger',
    subject: 'listing',
  },
  draw_retried: { title: 'Retried a draw', icon: RefreshCw, tone: 'primary', subject: 'listing' },
  dispute_dismissed: {
    title: 'Dismissed a dispute',
    icon: Scale,
    tone: 'primary',
    subject: 'order',
  },
  order_cancelled: {
    title: 'Cancelled an order',
    icon: PackageX,
    tone: 'danger',
    subject: 'order',
  },
  payout_released: {
    title: 'Released a payout',
    icon: Banknote,
    tone: 'success',
    subject: 'member',
  },
  payout_rejected: {
    title: 'Rejected a payout',
    icon: Banknote,
    tone: 'danger',
    subject: 'member',
  },
  member_viewed: { title: 'Viewed a member', icon: Eye, tone: 'neutral', subject: 'member' },
  member_suspended: {
    title: 'Suspended a member',
    icon: UserRoundX,
    tone: 'danger',
    subject: 'member',
  },
  member_reinstated: {
    title: 'Reinstated a member',
    icon: UserRoundCheck,
    tone: 'success',
    subject: 'member',
  },
};
