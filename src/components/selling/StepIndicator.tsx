import type { JSX } from 'react';
import { View } from 'react-native';
import { LISTING_STEPS, STEP_DETAILS, type ListingStep } from '../../constants/listingForm';
import { createStylesHook } from '../../hooks/useColors';
import { Row, StepNode, Text, Touchable } from '../common';

interface StepIndicatorProps {
  currentStep: ListingStep;
  onSelect: (step: ListingStep) => void;
}

export const StepIndicator = ({ currentStep, onSelect }: StepIndicatorProps): JSX.Element => {
  const styles = useStyles();
  const currentIndex = LISTING_STEPS.indexOf(currentStep);

  /** Half of the line that leads to the step at `index`. */
  const renderConnector = (index: number): JSX.Element => (
    <View
      style={[
        styles.connector,
        index <= currentIndex && styles.filled,
        (index === 0 || index === LISTING_STEPS.length) && styles.hidden,
      ]}
    />
  );

  return (
    <Row role="tablist" gap={0} align="flex-start" style={styles.steps}>
      {LISTING_STEPS.map((step, index) => {
        const { label } = STEP_DETAILS[step];
        const isCurrent = index === currentIndex;
        const isComplete = index < currentIndex;
        const inactiveState = isComplete ? 'complete' : 'upcoming';
        const inactiveColor = isComplete ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={step}
            role="tab"
            aria-label={`Step ${index + 1}: ${label}`}
            aria-selected={isCurrent}
            drawnSize={44}
            onPress={() => onSelect(step)}
            style={styles.step}
          >
            <Row gap={4}>
              {renderConnector(index)}
              <StepNode state={isCurrent ? 'current' : inactiveState} />
              {renderConnector(index + 1)}
            </Row>
            <Text
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'primary' : inactiveColor}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = createStylesHook(colors => ({
  steps: { paddingTop: 6 },
  step: { flex: 1, gap: 4 },
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary },
  hidden: { opacity: 0 },
}));
