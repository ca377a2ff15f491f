import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Star from 'lucide-react-native/icons/star';
import type { JSX } from 'react';
import { View } from 'react-native';
import { radii, type ColorName, type TextVariant } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { SpotState } from '../../utils/spots';
import { Icon, Text } from '../common';

export const MAX_TILE_SCALE = 1.5;
const MAX_THREE_DIGIT_NUMBER = 999;

const APPEARANCES: Record<
  SpotState,
  { color: ColorName; variant: TextVariant; icon?: LucideIcon }
> = {
  free: { color: 'primary', variant: 'headline' },
  picked: { color: 'onPrimary', variant: 'bodyStrong', icon: Check },
  owned: { color: 'onAccent', variant: 'bodyStrong', icon: Star },
  held: { color: 'textSecondary', variant: 'body', icon: Lock },
  sold: { color: 'textSecondary', variant: 'body' },
};

interface SpotTileProps {
  spotNumber: number;
  state: SpotState;
  size: number;
}

/** Each state has its own shape or glyph, so that colour alone carries no meaning. */
export const SpotTile = ({ spotNumber, state, size }: SpotTileProps): JSX.Element => {
  const styles = useStyles();
  const { color, variant, icon } = APPEARANCES[state];
  return (
    <View style={[styles.tile, styles[state], { minWidth: size, minHeight: size }]}>
      {icon && (
        <Icon icon={icon} size={12} strokeWidth={2.8} color={color} isFilled={state === 'owned'} />
      )}
      <Text
        variant={spotNumber > MAX_THREE_DIGIT_NUMBER ? 'captionStrong' : variant}
        color={color}
        maxFontSizeMultiplier={MAX_TILE_SCALE}
        style={state === 'sold' && styles.soldNumber}
      >
        {spotNumber}
      </Text>
    </View>
  );
};

/** A small tile without a number, for the legend. */
export const SpotSwatch = ({ state, size }: Omit<SpotTileProps, 'spotNumber'>): JSX.Element => {
  const styles = useStyles();
  const { color, icon = Minus } = APPEARANCES[state];
  return (
    <View style={[styles.tile, styles.swatch, styles[state], { width: size, height: size }]}>
      {state !== 'free' && (
        <Icon icon={icon} size={10} strokeWidth={2.8} color={color} isFilled={state === 'owned'} />
      )}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  swatch: { borderRadius: 6 },
  free: { borderWidth: 1.5, borderColor: colors.primary },
  picked: { backgroundColor: colors.primary },
  owned: {
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.progressHigh,
    backgroundColor: colors.accent,
  },
  held: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.borderStrong },
  sold: { backgroundColor: colors.surfaceMuted },
  soldNumber: { textDecorationLine: 'line-through' },
}));
