import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { Tone } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';

/** A four-pointed star of radius 1. */
export const SPARKLE_PATH = 'M0-1Q.14-.14 1 0Q.14.14 0 1Q-.14.14-1 0Q-.14-.14 0-1';

/** A 3×3 grid without its centre, where the icon goes. */
const CELL_INDEXES = [0, 1, 2, 3, 5, 6, 7, 8];

export const EmptyIllustration = ({
  icon,
  tone,
}: {
  icon: LucideIcon;
  tone: Tone;
}): JSX.Element => {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={220} height={184}>
        <Circle cx={110} cy={92} r={90} fill={colors.surface} />
        <G transform="rotate(-8 110 92)" stroke={colors.borderStrong} strokeWidth={1.5}>
          {CELL_INDEXES.map(index => (
            <Rect
              key={index}
              x={47 + (index % 3) * 44}
              y={29 + Math.floor(index / 3) * 44}
              width={38}
              height={38}
              rx={11}
              fill={index % 2 === 0 ? 'none' : colors.primarySoft}
              strokeDasharray={index % 2 === 0 ? '4 4.3' : undefined}
            />
          ))}
        </G>
        <Path d={SPARKLE_PATH} transform="translate(200 30) scale(10)" fill={colors.accent} />
        <Path d={SPARKLE_PATH} transform="translate(16 140) scale(7)" fill={colors.primary} />
        <Path d={SPARKLE_PATH} transform="translate(208 132) scale(4)" fill={colors.primary} />
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <IconCircle icon={icon} tone={tone} size={42} />
      </Column>
    </View>
  );
};
