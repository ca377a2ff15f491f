import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../config/theme';
import { Row } from './Layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  labelColor?: ColorName;
  valueColor?: ColorName;
}

export const DetailRow = ({
  label,
  value,
  labelColor = 'textSecondary',
  valueColor,
}: DetailRowProps): JSX.Element => (
  <Row accessible gap={12} align="flex-start" justify="space-between">
    <Text color={labelColor} style={styles.label}>
      {label}
    </Text>
    <Text variant="bodyStrong" color={valueColor} align="right">
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: '66%' },
});
