import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { LISTING_STEPS, STEP_DETAILS, type ListingStep } from '../../constants/listingForm';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useListingForm } from '../../hooks/useListingForm';
import { useListingSteps, type ListingSteps } from '../../hooks/useListingSteps';
import { useListingSubmission, type ListingSubmission } from '../../hooks/useListingSubmission';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { selectListingForm } from '../../store/listingFormSlice';
import {
  ActionBar,
  Button,
  ErrorNotice,
  Notice,
  Row,
  Screen,
  ScrollContent,
  Text,
  TextButton,
} from '../common';
import { StackHeader } from '../navigation/Header';
import { DetailsStep } from './DetailsStep';
import { PhotosStep } from './PhotosStep';
import { PricingStep } from './PricingStep';
import { ResumedFormNotice } from './ResumedFormNotice';
import { StepIndicator } from './StepIndicator';
import { SummaryStep } from './SummaryStep';

/** The four steps of Create Listing, over the stored form. */
export const ListingEditor = ({ onStartOver }: { onStartOver: () => void }): JSX.Element => {
  const { values, hasChanges, rejectReason } = useAppSelector(selectListingForm);
  const listingForm = useListingForm();
  const uploads = usePhotoUploads();
  const steps = useListingSteps(listingForm);
  const submission = useListingSubmission(listingForm, uploads.photos);
  const { form, errorMessage, openStep } = listingForm;
  const { step } = steps;
  const hasFieldErrors = STEP_DETAILS[step].fieldNames.some(name => name in form.formState.errors);
  const [resumedStep] = useState(hasChanges ? step : null);

  return (
    <Screen
      header={<EditorHeader steps={steps} submission={submission} />}
      offlineMessage="Your work is kept on this phone. Reconnect to upload and submit."
    >
      {/* The key starts each step at the top. */}
      <ScrollContent key={step}>
        {step === resumedStep && <ResumedFormNotice onStartOver={onStartOver} />}
        {rejectReason !== null && (
          <Notice tone="accent" title="What to change" message={rejectReason} />
        )}
        <StepHeading step={step} />
        {step === 'photos' && <PhotosStep {...uploads} />}
        {step === 'details' && <DetailsStep form={form} values={values} />}
        {step === 'pricing' && <PricingStep control={form.control} values={values} />}
        {step === 'review' && (
          <SummaryStep values={values} photos={uploads.photos} onEdit={openStep} />
        )}
      </ScrollContent>
      <ActionBar>
        <ErrorNotice message={errorMessage} />
        {hasFieldErrors && (
          <Text variant="caption" color="danger" align="center">
            Check the highlighted fields.
          </Text>
        )}
        <StepButtons steps={steps} submission={submission} />
      </ActionBar>
    </Screen>
  );
};

interface EditorControlsProps {
  steps: ListingSteps;
  submission: ListingSubmission;
}

const EditorHeader = ({ steps, submission }: EditorControlsProps): JSX.Element => {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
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
      <StepIndicator currentStep={steps.step} onSelect={step => void steps.goToStep(step)} />
    </StackHeader>
  );
};

const StepHeading = ({ step }: { step: ListingStep }): JSX.Element => {
  const { currency } = useCurrentUser();
  return (
    <Row gap={4} align="baseline" justify="space-between" isWrapping>
      <Text role="heading" variant="title2">
        {STEP_DETAILS[step].heading}
      </Text>
      <Text variant="caption" color="textSecondary">
        Step {LISTING_STEPS.indexOf(step) + 1} of {LISTING_STEPS.length}
        {step === 'pricing' && ` · ${currency}`}
      </Text>
    </Row>
  );
};

const StepButtons = ({ steps, submission }: EditorControlsProps): JSX.Element => {
  const { previousStep, nextStep, goToStep } = steps;
  return (
    <Row gap={12} align="stretch">
      {previousStep && (
        <Button
          label="Back"
          variant="outlined"
          style={styles.backButton}
          onPress={() => void goToStep(previousStep)}
        />
      )}
      {nextStep ? (
        <Button
          label={nextStep === 'review' ? 'Review listing' : 'Continue'}
          trailingIcon={ArrowRight}
          isFlexible
          onPress={() => goToStep(nextStep)}
        />
      ) : (
        <Button
          label="Submit for review"
          isFlexible
          requiresConnection
          onPress={submission.submitForReview}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  backButton: { minWidth: '29%' },
});
