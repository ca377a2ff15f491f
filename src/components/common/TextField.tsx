import type { LucideIcon } from 'lucide-react-native';
import { useContext, useRef, useState, type JSX, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  type StyleProp,
  type TextInputProps,
  type View,
  type ViewStyle,
} from 'react-native';
import { radii, shadows, typography } from '../../config/theme';
import { createStylesHook, useColors } from '../../hooks/useColors';
import { Field, type FieldProps } from './Field';
import { FieldFocusContext } from './FormScrollView';
import { Icon } from './Icon';
import { Row } from './Layout';
import { MAX_BODY_SCALE } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

export const TextField = ({
  label,
  isLabelHidden,
  hint,
  error,
  isFlexible,
  icon,
  leading,
  trailing,
  frameStyle,
  ...inputProps
}: TextFieldProps): JSX.Element => {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FieldFocusContext);

  return (
    <Field ref={fieldRef} {...{ label, isLabelHidden, hint, error, isFlexible }}>
      <Row
        style={[
          styles.frame,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          frameStyle,
        ]}
      >
        {icon ? <Icon icon={icon} size={18} color="textSecondary" /> : leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_BODY_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          // The default would close the keyboard before the next field takes the focus.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            setFocusedField?.(fieldRef.current);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            setFocusedField?.(null);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputProps.style]}
        />
        {trailing}
      </Row>
    </Field>
  );
};

const useStyles = createStylesHook(colors => ({
  frame: {
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}, ${shadows.focusRing}`,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 180,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
}));
