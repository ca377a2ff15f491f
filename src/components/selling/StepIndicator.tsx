import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { View } from 'react-native';
import { radii } from '../../config/theme';
import { LISTING_STEPS, STEP_DETAILS, type ListingStep } from '../../constants/listingForm';
import { createStylesHook } from '../../hooks/useColors';
import { Icon, Row, Text, Touchable } from '../common';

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
              <View
                style={[
                  styles.node,
                  index <= currentIndex && styles.reachedNode,
                  isComplete && styles.filled,
                ]}
              >
                {isComplete && <Icon icon={Check} size={14} strokeWidth={3} color="onPrimary" />}
                {isCurrent && <View style={[styles.dot, styles.filled]} />}
              </View>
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
  node: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  reachedNode: { borderWidth: 2, borderColor: colors.primary },
  dot: { width: 12, height: 12, borderRadius: radii.full },
  filled: { backgroundColor: colors.primary },
  hidden: { opacity: 0 },
}));
