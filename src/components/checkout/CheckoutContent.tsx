import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { useCheckout, type CheckoutData } from '../../hooks/useCheckout';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { Notice, ScrollContent } from '../common';
import { HoldStrip } from '../spots/HoldStrip';
import { CheckoutAction } from './CheckoutAction';
import { CheckoutSpotsCard } from './CheckoutSpotsCard';
import { CheckoutSummaryCard } from './CheckoutSummaryCard';
import { CheckoutWalletCard } from './CheckoutWalletCard';

export const CheckoutContent = (props: CheckoutData): JSX.Element => {
  const { listing, wallet, spotNumbers } = props;
  const checkout = useCheckout(props);
  const { status, totalCents, shortfallCents, heldUntil } = checkout;
  const isHeld = status === 'ready' || status === 'insufficient_funds' || status === 'submitted';

  return (
    <>
      {isHeld && (
        <HoldStrip
          message={`Holding ${formatCount(spotNumbers.length, 'spot')} for you`}
          heldUntil={heldUntil}
        />
      )}
      {status === 'hold_expired' && <HoldStrip tone="danger" message="Your hold expired" />}
      <ScrollContent>
        <CheckoutSpotsCard {...props} />
        <CheckoutSummaryCard
          listing={listing}
          pickedCount={spotNumbers.length}
          totalCents={totalCents}
        />
        {/* The balance may or may not include an unconfirmed payment. */}
        {status !== 'unconfirmed' && (
          <CheckoutWalletCard balanceCents={wallet.balanceCents} shortfallCents={shortfallCents} />
        )}
        <Notice
          icon={ShieldCheck}
          title="Refunded if it doesn't fill"
          message={`Your ${formatCents(totalCents)} goes back to your wallet if time runs out or someone uses Buy It Now.`}
        />
      </ScrollContent>
      <CheckoutAction listingId={listing.id} checkout={checkout} />
    </>
  );
};
