import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Dices from 'lucide-react-native/icons/dices';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { JSX } from 'react';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Column, Icon, Row, Text } from '../common';

const POINTS = [
  { icon: Dices, label: 'Independent\nselection' },
  { icon: BadgeCheck, label: 'Results you\ncan verify' },
  { icon: RotateCcw, label: "Refunded if it\ndoesn't fill" },
];

export const TrustPoints = (): JSX.Element => {
  const styles = useStyles();
  return (
    <Row gap={4} align="flex-start" style={styles.panel}>
      {POINTS.map(({ icon, label }) => (
        <Column key={label} gap={6} align="center" isFlexible>
          <Icon icon={icon} size={22} color="primary" />
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
};

const useStyles = createStylesHook(colors => ({
  panel: {
    marginVertical: 'auto',
    paddingVertical: 16,
    paddingHorizontal: 4,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
