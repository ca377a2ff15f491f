import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { fonts, type ColorName } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { Row } from './Layout';
import { Text } from './Text';

export const Logo = ({ color }: { color?: ColorName }): JSX.Element => {
  const colors = useColors();
  return (
    <Row style={styles.logo}>
      <Svg aria-hidden width={32} height={32} style={styles.mark}>
        <Rect width={32} height={32} rx={9} fill={colors.hero} />
        <Rect
          x={0.5}
          y={0.5}
          width={31}
          height={31}
          rx={8.5}
          fill="none"
          stroke={colors.heroTrack}
        />
        <G fill={colors.onHero}>
          <Rect x={7} y={7} width={8} height={8} rx={2.4} />
          <Rect x={7} y={17} width={8} height={8} rx={2.4} />
          <Rect x={17} y={17} width={8} height={8} rx={2.4} />
        </G>
        <Circle cx={21} cy={11} r={4.6} fill={colors.accent} />
      </Svg>
      <Text
        role="heading"
        variant="title2"
        color={color}
        maxFontSizeMultiplier={1}
        style={styles.name}
      >
        Spotlot
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  // Where the name does not fit, it wraps out of view instead of being truncated.
  logo: { flexShrink: 1, flexWrap: 'wrap', height: 32, overflow: 'hidden' },
  mark: { flexShrink: 0 },
  name: { fontFamily: fonts.extraBold },
});
