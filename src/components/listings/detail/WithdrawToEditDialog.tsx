import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX } from 'react';
import { useWithdrawListingMutation } from '../../../services/sellingApi';
import { ConfirmDialog, type ConfirmDialogProps } from '../../common';

interface WithdrawToEditDialogProps extends Pick<ConfirmDialogProps, 'isVisible' | 'onClose'> {
  listingId: string;
}

export const WithdrawToEditDialog = ({
  listingId,
  ...dialogProps
}: WithdrawToEditDialogProps): JSX.Element => {
  const navigation = useNavigation();
  const [withdrawListing] = useWithdrawListingMutation();

  const withdrawAndEdit = async (): Promise<void> => {
    await withdrawListing(listingId).unwrap();
    navigation.navigate('CreateListing', { listingId, mode: 'edit' });
  };

  return (
    <ConfirmDialog
      icon={Pencil}
      title="Withdraw it to edit?"
      message="The listing leaves the review queue and becomes a draft. Submit it again when you're done."
      confirmLabel="Withdraw and edit"
      requiresConnection
      onConfirm={withdrawAndEdit}
      {...dialogProps}
    />
  );
};
