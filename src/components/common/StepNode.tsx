import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { View } from 'react-native';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Icon } from './Icon';

interface StepNodeProps {
  state: 'complete' | 'current' | 'upcoming' | 'cancelled';
}

/** The circle that marks one step of a wizard or timeline. */
export const StepNode = ({ state }: StepNodeProps): JSX.Element => {
  const styles = useStyles();
  return (
    <View style={[styles.node, styles[state]]}>
      {state === 'complete' && <Icon icon={Check} size={14} strokeWidth={3} color="onPrimary" />}
      {state === 'cancelled' && <Icon icon={X} size={14} strokeWidth={3} color="onPrimary" />}
      {state === 'current' && <View style={styles.dot} />}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  node: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  complete: { backgroundColor: colors.primary },
  current: { borderWidth: 2, borderColor: colors.primary },
  upcoming: { borderWidth: 1.5, borderColor: colors.borderStrong },
  cancelled: { backgroundColor: colors.danger },
  dot: { width: 12, height: 12, borderRadius: radii.full, backgroundColor: colors.primary },
}));
