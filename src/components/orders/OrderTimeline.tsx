import type { JSX } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useColors';
import type { Order } from '../../types/api';
import { buildOrderTimeline, type TimelineStep } from '../../utils/orderTimeline';
import { formatMonthDay } from '../../utils/time';
import { Column, Row, StepNode, Text } from '../common';

export const OrderTimeline = ({ order }: { order: Order }): JSX.Element => {
  const steps = buildOrderTimeline(order);
  return (
    <Column role="list" gap={0}>
      {steps.map((step, index) => (
        <TimelineRow key={step.title} step={step} isLast={index === steps.length - 1} />
      ))}
    </Column>
  );
};

const TimelineRow = ({ step, isLast }: { step: TimelineStep; isLast: boolean }): JSX.Element => {
  const styles = useStyles();
  const { title, detail, reachedAt, state } = step;
  const date = reachedAt === null ? null : formatMonthDay(reachedAt);
  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${title}, ${date ?? 'not yet'}. ${detail}`}
      gap={12}
      align="stretch"
    >
      <Column gap={0} align="center">
        <StepNode state={state} />
        {!isLast && <View style={[styles.connector, state === 'complete' && styles.complete]} />}
      </Column>
      <Column gap={0} isFlexible style={[styles.labels, !isLast && styles.spacing]}>
        <Row justify="space-between">
          <Text variant="bodyStrong" color={state === 'upcoming' ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {date}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
};

const useStyles = createStylesHook(colors => ({
  complete: { backgroundColor: colors.primary },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: 3,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  labels: { paddingTop: 2 },
  spacing: { paddingBottom: 12 },
}));
