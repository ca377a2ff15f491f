import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../config/theme';
import { useColors } from '../../hooks/useColors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = ({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
  isFilled,
}: IconProps): JSX.Element => {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        strokeWidth={strokeWidth}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
};
