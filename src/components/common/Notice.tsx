import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, tones, type Tone } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export const Notice = ({
  title,
  message,
  tone = 'primary',
  icon = Info,
  trailing,
}: NoticeProps): JSX.Element => {
  const colors = useColors();
  const { fill, content } = tones[tone];
  return (
    <Row gap={12} style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color={content} />
      <Column gap={2} isFlexible accessible role={tone === 'danger' ? 'alert' : undefined}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={content}>
            {title}
          </Text>
        )}
        <Text variant={title === undefined ? 'label' : 'caption'} color={content}>
          {message}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: radii.button },
});
