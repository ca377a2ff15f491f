import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { radii, tones, type Tone } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export const Badge = ({ label, tone = 'neutral', icon }: BadgeProps): JSX.Element => {
  const colors = useColors();
  const { fill, content } = tones[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size={13} strokeWidth={2.4} color={content} />}
      <Text variant="captionStrong" color={content}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.field,
  },
});
