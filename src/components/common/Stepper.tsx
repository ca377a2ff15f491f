import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { parseInteger } from '../../utils/text';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface StepperProps extends TextFieldProps {
  /** The number as typed. Read it with `parseInteger`. */
  value: string;
  onChangeText: (text: string) => void;
  min: number;
  max: number;
  step?: number;
}

/** A whole-number field that accepts typing, with buttons that stay within `min` and `max`. */
export const Stepper = ({ min, max, step = 1, ...props }: StepperProps): JSX.Element => {
  const styles = useStyles();
  const currentValue = parseInteger(props.value) ?? 0;

  const renderButton = (verb: string, icon: LucideIcon, change: number): JSX.Element => {
    const nextValue = Math.min(max, Math.max(min, currentValue + change));
    const isDisabled = nextValue === currentValue;
    return (
      <Touchable
        aria-label={`${verb} ${props.label}`}
        disabled={isDisabled}
        drawnSize={36}
        onPress={() => props.onChangeText(String(nextValue))}
        style={styles.button}
      >
        <Icon
          icon={icon}
          size={18}
          strokeWidth={2.4}
          color={isDisabled ? 'borderStrong' : 'primary'}
        />
      </Touchable>
    );
  };

  return (
    <TextField
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      leading={renderButton('Decrease', Minus, -step)}
      trailing={renderButton('Increase', Plus, step)}
      frameStyle={styles.frame}
      style={styles.input}
      {...props}
    />
  );
};

const useStyles = createStylesHook(colors => ({
  frame: { gap: 0, paddingHorizontal: 6 },
  input: { textAlign: 'center' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.stepper,
    backgroundColor: colors.primarySoft,
  },
}));
