import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { toApiError } from '../../services/apiError';
import { useApproveListingMutation, useRejectListingMutation } from '../../services/reviewApi';
import type { Listing } from '../../types/api';
import { ActionBar, Button, ErrorNotice, Notice, ReasonDialog, Row } from '../common';
import { DoubleTapGuard } from '../selling/DoubleTapGuard';
import { FeaturedSwitch } from './FeaturedSwitch';

const REJECTION_PRESETS = [
  {
    label: 'Unclear photos',
    reason: 'The photos are unclear. Add sharp photos of every side of the actual item.',
  },
  { label: 'Needs proof', reason: 'Add a photo of the grading label, certificate or receipt.' },
  { label: 'Mismatch', reason: "The title, category or condition doesn't match the photos." },
  { label: 'Overpriced', reason: "The total price is well above the item's market value." },
  {
    label: 'Event too soon',
    reason: 'The listing would end too close to the event. Shorten its duration.',
  },
  { label: 'Not allowed', reason: "This item can't be sold on Spotlot." },
];

interface DecisionBarProps {
  listing: Listing;
  onDecided: () => void;
}

export const DecisionBar = ({ listing, onDecided }: DecisionBarProps): JSX.Element => {
  const showSnackbar = useSnackbar();
  const [approveListing, approval] = useApproveListingMutation();
  const [rejectListing] = useRejectListingMutation();
  const [isFeatured, setIsFeatured] = useState(false);
  const [isRejecting, setIsRejecting] = useState(false);
  // A background refetch can bring a newer revision, which the reviewer has not read.
  const [seenRevision, setSeenRevision] = useState(listing.revision);
  const decision = { listingId: listing.id, revision: seenRevision };

  const sendApproval = async (): Promise<void> => {
    const { error } = await approveListing({ ...decision, featured: isFeatured });
    if (!error) {
      showSnackbar('Approved. The listing is live.');
      onDecided();
    } else if (toApiError(error).code === 'invalid_listing_state') {
      // The listing has left the queue, so its refetch is about to remove this bar.
      showSnackbar(toApiError(error).message, 'error');
      onDecided();
    }
  };

  const sendRejection = async (reason: string): Promise<void> => {
    await rejectListing({ ...decision, reason }).unwrap();
    showSnackbar('Rejected. The seller has your reason.');
    onDecided();
  };

  const acceptNewRevision = (): void => {
    approval.reset();
    setSeenRevision(listing.revision);
  };

  return (
    <ActionBar>
      {listing.revision === seenRevision ? (
        <>
          <FeaturedSwitch value={isFeatured} onChange={setIsFeatured} />
          <ErrorNotice message={approval.error && toApiError(approval.error).message} />
          <DecisionButtons onReject={() => setIsRejecting(true)} onApprove={sendApproval} />
        </>
      ) : (
        <NewRevisionPrompt onAccept={acceptNewRevision} />
      )}
      <ReasonDialog
        isVisible={isRejecting}
        icon={CircleX}
        title="Reject this listing?"
        message="The seller sees your reason and can resubmit."
        confirmLabel="Reject listing"
        presets={REJECTION_PRESETS}
        isDestructive
        onConfirm={sendRejection}
        onClose={() => setIsRejecting(false)}
      />
    </ActionBar>
  );
};

interface DecisionButtonsProps {
  onReject: () => void;
  onApprove: () => Promise<void>;
}

const DecisionButtons = ({ onReject, onApprove }: DecisionButtonsProps): JSX.Element => (
  <Row gap={12} align="stretch">
    <Button
      label="Reject"
      variant="dangerOutlined"
      requiresConnection
      style={styles.rejectButton}
      onPress={onReject}
    />
    <DoubleTapGuard isFlexible>
      <Button label="Approve" icon={Check} requiresConnection onPress={onApprove} />
    </DoubleTapGuard>
  </Row>
);

const NewRevisionPrompt = ({ onAccept }: { onAccept: () => void }): JSX.Element => (
  <>
    <Notice
      tone="accent"
      icon={FilePen}
      message="The seller edited this listing after you opened it. Read it again before deciding."
    />
    <Button label="I've read the new version" variant="outlined" onPress={onAccept} />
  </>
);

const styles = StyleSheet.create({
  rejectButton: { minWidth: '36%' },
});
