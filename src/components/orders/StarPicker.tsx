import Star from 'lucide-react-native/icons/star';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../utils/text';
import { Column, Icon, Row, Text, Touchable } from '../common';

const RATING_LABELS = ['Very poor', 'Poor', 'Okay', 'Good', 'Excellent'];

interface StarPickerProps {
  /** 0 until a rating is chosen. */
  value: number;
  error?: string;
  onChange: (stars: number) => void;
}

export const StarPicker = ({ value, error, onChange }: StarPickerProps): JSX.Element => (
  <Column gap={4} align="center">
    <Row role="radiogroup" aria-label="Rating" gap={2}>
      {RATING_LABELS.map((label, index) => (
        <Touchable
          key={label}
          role="radio"
          aria-label={formatCount(index + 1, 'star')}
          aria-checked={index + 1 === value}
          onPress={() => onChange(index + 1)}
          style={styles.star}
        >
          <Icon
            icon={Star}
            size={38}
            strokeWidth={1.5}
            color={index < value ? 'progressHigh' : 'borderStrong'}
            isFilled={index < value}
          />
        </Touchable>
      ))}
    </Row>
    {error === undefined ? (
      <Text variant="bodyStrong" color={value === 0 ? 'textSecondary' : 'text'}>
        {RATING_LABELS[value - 1] ?? 'Tap a star'}
      </Text>
    ) : (
      <Text role="alert" aria-live="polite" variant="bodyStrong" color="danger">
        {error}
      </Text>
    )}
  </Column>
);

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
});
