import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type JSX } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, shadows, type ColorName } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Appearance {
  fill: ColorName;
  content: ColorName;
  isOutlined?: boolean;
  isRaised?: boolean;
  isOnHero?: boolean;
}

const APPEARANCES = {
  filled: { fill: 'primary', content: 'onPrimary', isRaised: true },
  outlined: { fill: 'transparent', content: 'primary', isOutlined: true },
  soft: { fill: 'primarySoft', content: 'primary' },
  danger: { fill: 'danger', content: 'onPrimary' },
  dangerOutlined: { fill: 'transparent', content: 'danger', isOutlined: true },
  gold: { fill: 'accent', content: 'onAccent', isOnHero: true },
  onHero: { fill: 'heroFill', content: 'onHero', isOnHero: true },
  onHeroOutlined: { fill: 'transparent', content: 'onHero', isOutlined: true, isOnHero: true },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = { fill: 'surfaceMuted', content: 'textSecondary' };
const DISABLED_HERO_APPEARANCE: Appearance = { fill: 'heroFill', content: 'onHeroSecondary' };

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. */
  onPress: () => unknown;
  /** A smaller line above the label. */
  caption?: string;
  variant?: keyof typeof APPEARANCES;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSmall?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the app is offline. */
  requiresConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = (props: ButtonProps): JSX.Element => {
  const { label, caption, variant = 'filled', icon, trailingIcon, isSmall } = props;
  const colors = useColors();
  const isBlockedOffline = useIsOffline() && props.requiresConnection === true;
  const isDisabled = props.isDisabled === true || isBlockedOffline;
  const appearance = getAppearance(APPEARANCES[variant], isDisabled);
  const { content } = appearance;
  const [isBusy, setIsBusy] = useState(false);
  // A ref as well as state, because a second tap can arrive before the next render.
  const isBusyRef = useRef(false);

  const handlePress = (): void => {
    if (isBusyRef.current) {
      return;
    }
    const result = props.onPress();
    if (result instanceof Promise) {
      isBusyRef.current = true;
      setIsBusy(true);
      void result.finally(() => {
        isBusyRef.current = false;
        setIsBusy(false);
      });
    }
  };

  return (
    <Touchable
      aria-label={caption ? `${caption} ${label}` : label}
      aria-busy={isBusy}
      accessibilityHint={isBlockedOffline ? 'Unavailable while offline' : undefined}
      disabled={isDisabled}
      drawnSize={isSmall ? 44 : 52}
      onPress={handlePress}
      style={[
        styles.button,
        { backgroundColor: colors[appearance.fill], borderColor: colors[content] },
        appearance.isOutlined && styles.outlined,
        appearance.isRaised && styles.raised,
        isSmall && styles.small,
        props.isFlexible && styles.flexible,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} size={18} strokeWidth={2.2} color={content} />}
      <Column gap={0} style={styles.labels}>
        {caption !== undefined && (
          <Text variant="caption" color={content} align="center">
            {caption}
          </Text>
        )}
        <Text variant={isSmall ? 'bodyStrong' : 'headline'} color={content} align="center">
          {label}
        </Text>
      </Column>
      {trailingIcon && <Icon icon={trailingIcon} size={18} strokeWidth={2.2} color={content} />}
    </Touchable>
  );
};

function getAppearance(enabledAppearance: Appearance, isDisabled: boolean): Appearance {
  if (!isDisabled) {
    return enabledAppearance;
  }
  return enabledAppearance.isOnHero ? DISABLED_HERO_APPEARANCE : DISABLED_APPEARANCE;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.button,
  },
  small: { paddingHorizontal: 12, borderRadius: radii.field },
  outlined: { borderWidth: 1.5 },
  raised: { boxShadow: shadows.button },
  flexible: { flex: 1 },
  labels: { flexShrink: 1 },
});
