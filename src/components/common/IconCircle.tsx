import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { radii, tones, type Tone } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { Icon } from './Icon';
import { Column } from './Layout';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export const IconCircle = ({ icon, tone = 'primary', size = 40 }: IconCircleProps): JSX.Element => {
  const colors = useColors();
  const { fill, content } = tones[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.full, backgroundColor: colors[fill] }}
    >
      <Icon icon={icon} size={Math.max(16, size / 2)} color={content} />
    </Column>
  );
};
