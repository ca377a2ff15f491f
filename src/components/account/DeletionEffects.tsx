import Ban from 'lucide-react-native/icons/ban';
import Eraser from 'lucide-react-native/icons/eraser';
import FileCheck from 'lucide-react-native/icons/file-check';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { JSX } from 'react';
import type { DeletionPreview } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { ListGroup, ListRow } from '../common';

export const DeletionEffects = ({ preview }: { preview: DeletionPreview }): JSX.Element => (
  <ListGroup title="What deleting does">
    <ListRow
      icon={Eraser}
      tone="danger"
      title="Erases your personal data"
      subtitle="Email, password, date of birth, handle, addresses, devices, notifications, drafts, photos and comments."
    />
    {preview.liveListingCount > 0 && (
      <ListRow
        icon={Tag}
        tone="danger"
        title={`Cancels ${formatCount(preview.liveListingCount, 'live listing')}`}
        subtitle="Everyone who bought a spot is refunded in full."
      />
    )}
    <ListRow
      icon={Wallet}
      tone="gold"
      title="Closes your wallet"
      subtitle={describeClosingBalance(preview)}
    />
    <ListRow
      icon={FileCheck}
      title="Keeps anonymous records"
      subtitle="Payments, spots and results stay without your name, so past certificates still verify."
    />
    {preview.blocksSignup && (
      <ListRow
        icon={Ban}
        tone="neutral"
        title="Keeps your restriction"
        subtitle="This email can't sign up again while your break, suspension or negative balance lasts."
      />
    )}
  </ListGroup>
);

export function describeClosingBalance({ balanceCents, payoutEmail }: DeletionPreview): string {
  return balanceCents > 0
    ? `Your ${formatCents(balanceCents)} goes by PayPal to ${payoutEmail} after a staff check.`
    : `Your balance is ${formatCents(balanceCents)}, so there is nothing to pay out.`;
}
