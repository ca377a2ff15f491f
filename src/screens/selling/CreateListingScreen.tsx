import { useLayoutEffect, useState, type JSX } from 'react';
import { Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { ListingEditor } from '../../components/selling/ListingEditor';
import { ListingFormLoader } from '../../components/selling/ListingFormLoader';
import { UnfinishedFormPrompt } from '../../components/selling/UnfinishedFormPrompt';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/types';
import {
  formCleared,
  listingLoaded,
  selectListingForm,
  type ListingFormState,
} from '../../store/listingFormSlice';
import type { Listing } from '../../types/api';
import type { SellingParamList } from './params';

/** `confirming` asks about a different form in progress. `initializing` replaces the stored form. */
type Phase = 'confirming' | 'initializing' | 'editing';

export const CreateListingScreen = ({
  navigation,
  route,
}: StackScreenProps<'CreateListing'>): JSX.Element => {
  const source = route.params;
  const isEditing = source?.mode === 'edit';
  const dispatch = useAppDispatch();
  const storedForm = useAppSelector(selectListingForm);
  const [phase, setPhase] = useState(() => getInitialPhase(storedForm, source));

  useLayoutEffect(() => {
    if (phase === 'initializing' && !source) {
      dispatch(formCleared());
      setPhase('editing');
    }
  }, [dispatch, phase, source]);

  const openListing = (listing: Listing): void => {
    dispatch(listingLoaded({ listing, isEditing }));
    setPhase('editing');
  };

  if (phase === 'editing') {
    return <ListingEditor onStartOver={() => setPhase('initializing')} />;
  }
  return (
    <Screen
      header={
        <StackHeader
          title={isEditing ? 'Edit listing' : 'Create listing'}
          onClose={() => navigation.goBack()}
        />
      }
      offlineMessage="Reconnect to open a saved listing."
    >
      {phase === 'confirming' && (
        <UnfinishedFormPrompt
          listingTitle={storedForm.values.title}
          onResume={() => setPhase('editing')}
          onDiscard={() => setPhase('initializing')}
        />
      )}
      {phase === 'initializing' && source && (
        <ListingFormLoader listingId={source.listingId} onLoad={openListing} />
      )}
    </Screen>
  );
};

function getInitialPhase(
  storedForm: ListingFormState,
  source: SellingParamList['CreateListing'],
): Phase {
  if (!storedForm.hasChanges) {
    return 'initializing';
  }
  const isSameForm = source
    ? source.mode === 'edit' && source.listingId === storedForm.listingId
    : !storedForm.isEditing;
  return isSameForm ? 'editing' : 'confirming';
}
