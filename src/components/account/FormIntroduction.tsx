import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconCircle, Row, Text } from '../common';

export interface FormIntroductionProps {
  icon: LucideIcon;
  heading: string;
  message: string;
}

export const FormIntroduction = ({
  icon,
  heading,
  message,
}: FormIntroductionProps): JSX.Element => (
  <Row gap={12} align="flex-start" style={styles.row}>
    <IconCircle icon={icon} tone="hero" size={48} />
    <Column gap={2} isFlexible>
      <Text role="heading" variant="title3">
        {heading}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  </Row>
);

const styles = StyleSheet.create({
  row: { marginVertical: 4 },
});
