import { Fragment, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from './Divider';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface StatisticRowProps {
  statistics: { label: string; value: string }[];
  align?: 'left' | 'center';
  isOnHero?: boolean;
}

/** Two or three labelled figures side by side. */
export const StatisticRow = ({ statistics, align, isOnHero }: StatisticRowProps): JSX.Element => (
  <Row gap={12} align="stretch">
    {statistics.map(({ label, value }, index) => (
      <Fragment key={label}>
        {index > 0 && <Divider color={isOnHero ? 'heroDivider' : 'border'} />}
        <Column accessible gap={2} justify="space-between" style={styles.statistic}>
          <Text
            variant="caption"
            color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}
            align={align}
          >
            {label}
          </Text>
          <Text variant="title3" color={isOnHero ? 'onHero' : 'text'} align={align}>
            {value}
          </Text>
        </Column>
      </Fragment>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, flexShrink: 1 },
});
