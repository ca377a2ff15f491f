import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import type { Tone } from '../../config/theme';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  tone = 'neutral',
  size = 40,
}: IconButtonProps): JSX.Element => (
  <Touchable aria-label={label} drawnSize={size} onPress={onPress}>
    <IconCircle icon={icon} tone={tone} size={size} />
  </Touchable>
);
