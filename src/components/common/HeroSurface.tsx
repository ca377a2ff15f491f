import { useId, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radii, shadows } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { Column, type LayoutProps } from './Layout';

/** The teal gradient. Text on it uses `onHero`, `onHeroSecondary` or `accent`. */
export const HeroSurface = ({ style, children, ...props }: LayoutProps): JSX.Element => {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Column style={[styles.surface, { backgroundColor: colors.hero }, style]} {...props}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0.15" y1="0" x2="0.85" y2="1">
              <Stop offset="0" stopColor={colors.hero} />
              <Stop offset="1" stopColor={colors.heroGradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Column>
  );
};

export const HeroCard = ({ style, ...props }: LayoutProps): JSX.Element => (
  <HeroSurface style={[styles.card, style]} {...props} />
);

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  card: { padding: 20, borderRadius: radii.sheet, boxShadow: shadows.heroCard },
});
