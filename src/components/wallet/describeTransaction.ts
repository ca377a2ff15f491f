import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import type { Tone } from '../../config/theme';
import type { PayoutStage, TopupStage, WalletTransaction } from '../../types/api';
import { formatCount } from '../../utils/text';

interface TransactionDescription {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  detail?: string;
}

const TYPE_DESCRIPTIONS: Record<WalletTransaction['type'], TransactionDescription> = {
  topup: { title: 'Funds added', icon: CreditCard, tone: 'success' },
  spot_purchase: { title: 'Spots', icon: LayoutGrid, tone: 'primary' },
  bin_purchase: { title: 'Buy It Now', icon: Zap, tone: 'primary' },
  refund: { title: 'Refund', icon: RotateCcw, tone: 'success' },
  earning: { title: 'Sale earnings', icon: Tag, tone: 'success' },
  payout: { title: 'Withdrawal', icon: ArrowUpRight, tone: 'primary', detail: 'Paid to PayPal' },
  reversal: {
    title: 'Payment reversed',
    icon: Undo2,
    tone: 'danger',
    detail: 'Sent back to your card or PayPal',
  },
};

const PENDING_TOPUP = { title: 'Payment pending', icon: Clock, tone: 'accent' } as const;
const PENDING_PAYOUT = { title: 'Withdrawal pending', icon: Clock, tone: 'accent' } as const;

const STAGE_DESCRIPTIONS: Record<TopupStage | PayoutStage, TransactionDescription> = {
  awaiting_approval: { ...PENDING_TOPUP, detail: 'Not paid yet' },
  capturing: { ...PENDING_TOPUP, detail: 'Confirming' },
  credited: TYPE_DESCRIPTIONS.topup,
  declined: { title: 'Payment declined', icon: CircleAlert, tone: 'danger' },
  cancelled: { title: 'Payment cancelled', icon: X, tone: 'neutral', detail: 'Not charged' },
  expired: { title: 'Payment expired', icon: X, tone: 'neutral', detail: 'Not charged' },
  awaiting_review: { ...PENDING_PAYOUT, detail: 'In review' },
  sending: { ...PENDING_PAYOUT, detail: 'On its way' },
  unclaimed: { ...PENDING_PAYOUT, detail: 'Claim it in PayPal' },
  paid: TYPE_DESCRIPTIONS.payout,
  failed: { title: 'Withdrawal failed', icon: CircleAlert, tone: 'danger' },
  rejected: { title: 'Withdrawal rejected', icon: CircleAlert, tone: 'danger' },
};

export const METHOD_LABELS = { card: 'Card', paypal: 'PayPal' };

export function describeTransaction(transaction: WalletTransaction): TransactionDescription {
  const { type, spotCount, topupMethod, failureMessage, listingTitle } = transaction;
  const stage = transaction.topupStage ?? transaction.payoutStage;
  const description = stage ? STAGE_DESCRIPTIONS[stage] : TYPE_DESCRIPTIONS[type];
  const failurePhrase = failureMessage?.replace(/\.$/, '');
  const methodLabel = topupMethod ? METHOD_LABELS[topupMethod] : undefined;
  return {
    ...description,
    title: spotCount === null ? description.title : formatCount(spotCount, 'spot'),
    detail: description.detail ?? failurePhrase ?? listingTitle ?? methodLabel,
  };
}
