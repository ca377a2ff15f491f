import type { JSX } from 'react';
import { radii } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { Column } from './Layout';
import { Text } from './Text';

interface AvatarProps {
  handle: string | null;
  isLarge?: boolean;
}

export const Avatar = ({ handle, isLarge }: AvatarProps): JSX.Element => {
  const colors = useColors();
  const size = isLarge ? 64 : 40;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.full, backgroundColor: colors.hero }}
    >
      <Text variant={isLarge ? 'title2' : 'label'} color="onHero" maxFontSizeMultiplier={1}>
        {handle?.slice(0, 2).toUpperCase() ?? '?'}
      </Text>
    </Column>
  );
};
