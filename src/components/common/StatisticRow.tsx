import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { Column } from './Layout';
import { Text } from './Text';

const COLUMN_GAP = 12;
const DIVIDER_WIDTH = 1;

interface StatisticRowProps {
  statistics: { label: string; value: string; valueColor?: ColorName }[];
  align?: 'left' | 'center';
  isOnHero?: boolean;
}

/** Two or three labelled figures side by side. A figure that does not fit moves to the next line. */
export const StatisticRow = ({ statistics, align, isOnHero }: StatisticRowProps): JSX.Element => {
  const borderColor = useColors()[isOnHero ? 'heroDivider' : 'border'];
  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        {statistics.map(({ label, value, valueColor }) => (
          <Column key={label} accessible gap={2} style={[styles.statistic, { borderColor }]}>
            <Text
              variant="caption"
              color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}
              align={align}
            >
              {label}
            </Text>
            <Text
              variant="title3"
              color={valueColor ?? (isOnHero ? 'onHero' : 'text')}
              align={align}
            >
              {value}
            </Text>
          </Column>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // The negative margin moves the first divider of each line out of the frame.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: 8,
    marginLeft: -(COLUMN_GAP + DIVIDER_WIDTH),
  },
  statistic: { flexGrow: 1, paddingLeft: COLUMN_GAP, borderLeftWidth: DIVIDER_WIDTH },
});
