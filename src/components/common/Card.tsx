import type { JSX } from 'react';
import { GUTTER, radii, shadows } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Column, type LayoutProps } from './Layout';

export const Card = ({ style, ...props }: LayoutProps): JSX.Element => {
  const styles = useStyles();
  return <Column style={[styles.card, style]} {...props} />;
};

const useStyles = createStylesHook(colors => ({
  card: {
    padding: GUTTER,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
