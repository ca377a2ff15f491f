import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type JSX } from 'react';
import { GUTTER } from '../../config/theme';
import { useCheckout, type CheckoutData } from '../../hooks/useCheckout';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { ActionBar, Column, ErrorNotice, Notice, OfflineBanner, ScrollContent } from '../common';
import { HoldStrip } from '../spots/HoldStrip';
import { CheckoutAction } from './CheckoutAction';
import { CheckoutOutcome } from './CheckoutOutcome';
import { CheckoutSpotsCard } from './CheckoutSpotsCard';
import { CheckoutSummaryCard } from './CheckoutSummaryCard';
import { CheckoutWalletCard } from './CheckoutWalletCard';

export const CheckoutContent = (props: CheckoutData): JSX.Element => {
  const { listing, wallet, spotNumbers } = props;
  const checkout = useCheckout(props);
  const { status, totalCents, shortfallCents, heldUntil } = checkout;
  const isHeld = status === 'ready' || status === 'insufficient_funds' || status === 'submitted';
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  if (status === 'already_paid' || status === 'spots_taken' || status === 'listing_closed') {
    return <CheckoutOutcome status={status} {...props} />;
  }
  return (
    <>
      {isHeld && (
        <HoldStrip
          message={`Holding ${formatCount(spotNumbers.length, 'spot')} for you`}
          heldUntil={heldUntil}
        />
      )}
      {status === 'hold_expired' && <HoldStrip tone="danger" message="Your hold expired" />}
      <Column isFlexible onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
        <ScrollContent onContentSizeChange={(_width, height) => setContentHeight(height)}>
          <OfflineBanner message="Reconnect to pay." />
          <CheckoutSpotsCard {...props} />
          <CheckoutSummaryCard
            listing={listing}
            pickedCount={spotNumbers.length}
            totalCents={totalCents}
          />
          {/* The balance may or may not include an unconfirmed payment. */}
          {status !== 'unconfirmed' && (
            <CheckoutWalletCard
              balanceCents={wallet.balanceCents}
              shortfallCents={shortfallCents}
            />
          )}
          <Notice
            icon={ShieldCheck}
            title="Refunded if it doesn't fill"
            message={`Your ${formatCents(totalCents)} goes back to your wallet if time runs out or someone uses Buy It Now.`}
          />
        </ScrollContent>
      </Column>
      <ActionBar>
        {status !== 'unconfirmed' && <ErrorNotice message={checkout.errorMessage} />}
        <CheckoutAction
          checkout={checkout}
          isRefundNoticeVisible={contentHeight - GUTTER <= viewportHeight}
        />
      </ActionBar>
    </>
  );
};
