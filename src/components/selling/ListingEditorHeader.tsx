import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ListingSteps } from '../../hooks/useListingSteps';
import type { ListingSubmission } from '../../hooks/useListingSubmission';
import { selectListingForm } from '../../store/listingFormSlice';
import { TextButton } from '../common';
import { StackHeader } from '../navigation/Header';
import { StepIndicator } from './StepIndicator';

interface ListingEditorHeaderProps {
  steps: ListingSteps;
  submission: ListingSubmission;
}

export const ListingEditorHeader = ({
  steps,
  submission,
}: ListingEditorHeaderProps): JSX.Element => {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isEditing, hasChanges } = useAppSelector(selectListingForm);

  const closeEditor = (): void => {
    if (hasChanges && !submission.isSaving) {
      showSnackbar('Kept on this phone. Tap Sell to continue.');
    }
    navigation.goBack();
  };

  return (
    <StackHeader
      title={isEditing ? 'Edit listing' : 'Create listing'}
      onClose={closeEditor}
      trailing={
        <TextButton
          label="Save draft"
          isDisabled={isOffline || submission.isSaving}
          onPress={() => void submission.saveAsDraft()}
        />
      }
    >
      {/* With the keyboard open, a small phone needs this height for the focused field. */}
      {!isKeyboardVisible && (
        <StepIndicator currentStep={steps.step} onSelect={step => void steps.goToStep(step)} />
      )}
    </StackHeader>
  );
};
