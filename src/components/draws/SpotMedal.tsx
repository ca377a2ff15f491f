import { useId, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { radii, shadows } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { Text } from '../common';

const MEDAL_SIZE = 88;
const MAX_TWO_DIGIT_NUMBER = 99;

/** Decorative: the gold disc with the winning spot, or a question mark while there is none. */
export const SpotMedal = ({ spotNumber }: { spotNumber: number | null }): JSX.Element => {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.medal}>
      <Svg viewBox="-44 -44 88 88" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0.15" y1="0" x2="0.85" y2="1">
            <Stop offset="0" stopColor={colors.accentLight} />
            <Stop offset="0.6" stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        <Circle r="44" fill={colors.accent} />
        <Circle
          r="39.5"
          fill={`url(#${gradientId})`}
          stroke={colors.onAccent}
          strokeOpacity={0.25}
        />
      </Svg>
      <Text variant="overline" color="onAccent" maxFontSizeMultiplier={1}>
        Spot
      </Text>
      <Text
        variant={(spotNumber ?? 0) > MAX_TWO_DIGIT_NUMBER ? 'title1' : 'display'}
        color="onAccent"
        maxFontSizeMultiplier={1}
      >
        {spotNumber ?? '?'}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    borderRadius: radii.full,
    boxShadow: shadows.artwork,
  },
});
