import type { JSX } from 'react';
import { View } from 'react-native';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { Option } from '../../types/option';
import { CountBadge } from './CountBadge';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly (Option<Value> & { badgeCount?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): JSX.Element => {
  const styles = useStyles();
  return (
    <Row role="tablist" gap={0} align="stretch" style={styles.track}>
      {options.map(({ value: optionValue, label, badgeCount = 0 }) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} to check` : label}
            aria-selected={isSelected}
            drawnSize={36}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <View style={styles.label}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = createStylesHook(colors => ({
  track: { padding: 4, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: radii.full },
  label: { alignSelf: 'center', maxWidth: '100%' },
  badge: { top: -13, right: -13 },
  selected: { backgroundColor: colors.primary },
}));
