import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** What a screen reader says, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  color?: ColorName;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
}

export const TextButton = (props: TextButtonProps): JSX.Element => {
  const { label, onPress, accessibilityLabel, icon, trailingIcon, isDisabled } = props;
  const color = isDisabled ? 'textSecondary' : (props.color ?? 'primary');
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      drawnSize={28}
      onPress={onPress}
      style={styles.button}
    >
      {icon && <Icon icon={icon} size={16} strokeWidth={2.2} color={color} />}
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} strokeWidth={2.2} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});
