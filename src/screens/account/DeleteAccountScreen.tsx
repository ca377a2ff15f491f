import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type JSX } from 'react';
import { DeletionBlockers } from '../../components/account/DeletionBlockers';
import { DeletionEffects, describeClosingBalance } from '../../components/account/DeletionEffects';
import { DeletionOptions } from '../../components/account/DeletionOptions';
import {
  ActionBar,
  Button,
  CardsSkeleton,
  ConfirmDialog,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/types';
import { useDeleteAccountMutation, useGetDeletionPreviewQuery } from '../../services/accountApi';
import { endSession } from '../../services/api';
import type { ActivityTabParams } from '../activity/params';

export const DeleteAccountScreen = ({
  navigation,
}: StackScreenProps<'DeleteAccount'>): JSX.Element => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const previewQuery = useGetDeletionPreviewQuery();
  const [requestDeletion] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteAccount = async (): Promise<void> => {
    try {
      await requestDeletion().unwrap();
    } catch (error) {
      // A listing may have sold since the preview loaded.
      void previewQuery.refetch();
      throw error;
    }
    endSession(dispatch);
    showSnackbar('Your account has been deleted.');
  };

  const openActivity = (section: ActivityTabParams['section']): void =>
    navigation.popTo('Tabs', { screen: 'Activity', params: { section } });

  return (
    <Screen
      header={<StackHeader title="Data deletion" />}
      offlineMessage="Reconnect to delete your account."
    >
      <QueryView query={previewQuery} skeleton={<CardsSkeleton heights={[64, 300, 120]} />}>
        {preview => (
          <>
            <ScrollContent onRefresh={previewQuery.refetch}>
              {preview.canDelete ? (
                <Notice
                  tone="danger"
                  icon={TriangleAlert}
                  title="This can't be undone"
                  message="Your account closes as soon as you confirm."
                />
              ) : (
                <DeletionBlockers preview={preview} onOpenActivity={openActivity} />
              )}
              <DeletionEffects preview={preview} />
              <DeletionOptions hasBalance={preview.balanceCents > 0} />
            </ScrollContent>
            <ActionBar>
              <Button
                label="Delete my account"
                variant="danger"
                icon={Trash2}
                isDisabled={!preview.canDelete}
                requiresConnection
                onPress={() => setIsConfirming(true)}
              />
            </ActionBar>
            <ConfirmDialog
              isVisible={isConfirming}
              icon={Trash2}
              title="Delete your account?"
              message={`${describeClosingBalance(preview)} Erased data can't be restored.`}
              confirmLabel="Delete forever"
              cancelLabel="Keep my account"
              isDestructive
              requiresConnection
              onConfirm={deleteAccount}
              onClose={() => setIsConfirming(false)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
};
