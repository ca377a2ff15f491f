import type { LucideIcon } from 'lucide-react-native';
import type { JSX, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { GUTTER, radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set it on chips that form one choice. Without it the chip is a plain button. */
  isSelected?: boolean;
  icon?: LucideIcon;
}

export const Chip = ({ label, onPress, isSelected, icon }: ChipProps): JSX.Element => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      drawnSize={36}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
};

/** Scrolls chips from edge to edge inside a parent that has the usual gutter. */
export const ChipScroller = ({ children }: { children: ReactNode }): JSX.Element => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
};

const useStyles = createStylesHook(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 48,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  // The vertical padding keeps the chips' hit areas inside the scroll view.
  scroller: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -6 },
  scrollerContent: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 6 },
}));
