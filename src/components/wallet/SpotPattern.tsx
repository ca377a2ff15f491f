import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';

const COLUMN_COUNT = 4;
const CELL_COUNT = 12;
const GOLD_CELL_INDEX = 6;

/** The grid of spots in the corner of a hero card. */
export const SpotPattern = ({ hasGoldSpot }: { hasGoldSpot: boolean }): JSX.Element => {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.pattern}>
      <Svg width={150} height={130}>
        <G transform="rotate(-12 75 65)">
          {Array.from({ length: CELL_COUNT }, (_, index) => (
            <Rect
              key={index}
              x={24 + (index % COLUMN_COUNT) * 36}
              y={-8 + Math.floor(index / COLUMN_COUNT) * 36}
              width={30}
              height={30}
              rx={index === GOLD_CELL_INDEX ? 15 : 9}
              fill={colors.onHero}
              opacity={0.04 + (index % COLUMN_COUNT) * 0.03}
            />
          ))}
          {hasGoldSpot && <Circle cx={111} cy={43} r={15} fill={colors.accent} />}
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  pattern: { position: 'absolute', top: 0, right: 0 },
});
