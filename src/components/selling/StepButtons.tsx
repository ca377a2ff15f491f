import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { ListingSteps } from '../../hooks/useListingSteps';
import { Button, Row } from '../common';
import { DoubleTapGuard } from './DoubleTapGuard';

interface StepButtonsProps {
  steps: ListingSteps;
  onSubmit: () => Promise<void>;
}

export const StepButtons = ({ steps, onSubmit }: StepButtonsProps): JSX.Element => {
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
        <DoubleTapGuard isFlexible>
          <Button label="Submit for review" requiresConnection onPress={onSubmit} />
        </DoubleTapGuard>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  backButton: { minWidth: '29%' },
});
