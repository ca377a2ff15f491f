import { useState, type JSX } from 'react';
import { LISTING_STEPS, STEP_DETAILS, type ListingStep } from '../../constants/listingForm';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useListingForm } from '../../hooks/useListingForm';
import { useListingSteps } from '../../hooks/useListingSteps';
import { useListingSubmission } from '../../hooks/useListingSubmission';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { selectListingForm } from '../../store/listingFormSlice';
import { SuspensionNotice } from '../account/SuspensionNotice';
import { ActionBar, ErrorNotice, Notice, Row, Screen, ScrollContent, Text } from '../common';
import { DetailsStep } from './DetailsStep';
import { ListingEditorHeader } from './ListingEditorHeader';
import { PhotosStep } from './PhotosStep';
import { PricingStep } from './PricingStep';
import { ResumedFormNotice } from './ResumedFormNotice';
import { StepButtons } from './StepButtons';
import { SummaryStep } from './SummaryStep';

/** The four steps of Create Listing, over the stored form. */
export const ListingEditor = ({ onStartOver }: { onStartOver: () => void }): JSX.Element => {
  const { values, hasChanges, rejectReason } = useAppSelector(selectListingForm);
  const { suspensionReason } = useCurrentUser();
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
      header={<ListingEditorHeader steps={steps} submission={submission} />}
      offlineMessage="Keep going. Reconnect to submit."
    >
      {/* The key starts each step at the top. */}
      <ScrollContent key={step}>
        {suspensionReason !== null && <SuspensionNotice reason={suspensionReason} />}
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
        <StepButtons steps={steps} onSubmit={submission.submitForReview} />
      </ActionBar>
    </Screen>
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
