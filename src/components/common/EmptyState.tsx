import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Tone } from '../../config/theme';
import { Button, type ButtonProps } from './Button';
import { EmptyIllustration } from './EmptyIllustration';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Text } from './Text';

/** On a shorter screen the illustration would push the action out of view. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export const EmptyState = ({
  icon,
  title,
  message,
  tone = 'gold',
  action,
}: EmptyStateProps): JSX.Element => {
  const isIllustrated = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <Column gap={isIllustrated ? 24 : 16} align="center" justify="center" style={styles.container}>
      {isIllustrated ? (
        <EmptyIllustration icon={icon} tone={tone} />
      ) : (
        <IconCircle icon={icon} tone={tone} size={56} />
      )}
      <Column gap={8} style={styles.text}>
        <Text role="heading" variant="title2" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  text: { maxWidth: 310 },
  action: { minWidth: 200 },
});
