import { useState, type JSX } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, shadows } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Column, Field, Row, Text } from '../common';

const CODE_LENGTH = 6;
const LABEL = `${CODE_LENGTH}-digit code`;

interface CodeFieldProps {
  control: Control<{ code: string }>;
  /** Runs when the last digit has been typed or pasted. */
  onComplete: () => void;
}

export const CodeField = ({ control, onComplete }: CodeFieldProps): JSX.Element => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'code',
    rules: { validate: code => code.length === CODE_LENGTH || `Enter the ${LABEL}.` },
  });

  const changeCode = (text: string): void => {
    const digits = text.replace(/\D/g, '');
    // The caret is hidden, so digits added to a complete code start a new one.
    const startIndex =
      field.value.length === CODE_LENGTH && digits.length > CODE_LENGTH ? CODE_LENGTH : 0;
    const code = digits.slice(startIndex, startIndex + CODE_LENGTH);
    if (code === field.value) {
      return;
    }
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      onComplete();
    }
  };

  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <Column
              key={index}
              align="center"
              justify="center"
              isFlexible
              style={[
                styles.cell,
                fieldState.invalid && styles.invalidCell,
                isFocused && index === field.value.length && styles.focusedCell,
              ]}
            >
              <Text variant="title2">{field.value[index]}</Text>
            </Column>
          ))}
        </Row>
        {/* One input covers the cells, so paste, autofill and screen readers treat the code as a whole. */}
        <TextInput
          ref={field.ref}
          aria-label={LABEL}
          accessibilityHint={fieldState.error?.message}
          autoFocus
          caretHidden
          keyboardType="number-pad"
          autoComplete="one-time-code"
          value={field.value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
};

const useStyles = createStylesHook(colors => ({
  cell: {
    minHeight: 56,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  focusedCell: { borderWidth: 2, borderColor: colors.primary, boxShadow: shadows.focusRing },
  invalidCell: { borderWidth: 2, borderColor: colors.danger },
  // Not 0: iOS sends no touches to a fully transparent view.
  input: { opacity: 0.02, color: colors.transparent },
}));
