import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useListingActions, type ListingDialogName } from '../../../hooks/useListingActions';
import { ActionBar, Button, Row } from '../../common';
import { BuyItNowDialog } from './BuyItNowDialog';
import type { ListingSectionProps } from './types';
import { WithdrawToEditDialog } from './WithdrawToEditDialog';

export const ListingActionBar = ({ listing, phase }: ListingSectionProps): JSX.Element => {
  const [dialogName, setDialogName] = useState<ListingDialogName | null>(null);
  const { primary, secondary } = useListingActions(listing, phase, setDialogName);
  const closeDialog = (): void => setDialogName(null);

  // The dialogs stay mounted in every phase, because their own requests change the phase.
  return (
    <>
      <ActionBar>
        <Row gap={12} align="stretch">
          {secondary && <Button variant="outlined" style={styles.secondaryButton} {...secondary} />}
          <Button isFlexible {...primary} />
        </Row>
      </ActionBar>
      <BuyItNowDialog
        listing={listing}
        isVisible={dialogName === 'buyItNow'}
        onClose={closeDialog}
      />
      <WithdrawToEditDialog
        listingId={listing.id}
        isVisible={dialogName === 'withdraw'}
        onClose={closeDialog}
      />
    </>
  );
};

const styles = StyleSheet.create({
  secondaryButton: { minWidth: '39%', maxWidth: '52%' },
});
