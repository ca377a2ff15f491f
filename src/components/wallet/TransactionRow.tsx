import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../config/theme';
import type { WalletTransaction } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatTime } from '../../utils/time';
import { Column, IconCircle, Row, Text, Touchable } from '../common';
import { describeTransaction } from './describeTransaction';

interface TransactionRowProps {
  transaction: WalletTransaction;
  onPress?: () => void;
}

export const TransactionRow = ({ transaction, onPress }: TransactionRowProps): JSX.Element => {
  const { title, icon, tone, detail } = describeTransaction(transaction);
  const isDetailHighlighted = tone === 'danger' || tone === 'accent';
  const detailColor = isDetailHighlighted ? tones[tone].content : 'textSecondary';
  const content = (
    <Row gap={12} style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <Column gap={2} isFlexible>
        <Row justify="space-between" align="flex-start">
          <Text variant="bodyStrong">{title}</Text>
          <TransactionAmount transaction={transaction} />
        </Row>
        <Row justify="space-between" align="flex-start">
          {/* A listing's title is one tap away, but the reason for a failure is shown only here. */}
          <Text
            variant="caption"
            color={detailColor}
            numberOfLines={transaction.listingTitle === null ? undefined : 1}
          >
            {detail}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.trailing}>
            {formatTime(transaction.createdAt)}
          </Text>
        </Row>
      </Column>
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress}>{content}</Touchable>
  ) : (
    <View accessible>{content}</View>
  );
};

/** Has a sign only when it counts toward the balance. */
const TransactionAmount = ({ transaction }: TransactionRowProps): JSX.Element => {
  const { type, status, amountCents } = transaction;
  const isFailed = status === 'failed';
  if (isFailed || (status === 'pending' && type === 'topup')) {
    return (
      <Text
        variant="bodyStrong"
        color="textSecondary"
        isTabular
        style={[styles.trailing, isFailed && styles.failed]}
      >
        {formatCents(Math.abs(amountCents))}
      </Text>
    );
  }
  const isCredit = amountCents > 0;
  return (
    <Text
      variant="bodyStrong"
      color={isCredit ? 'success' : 'text'}
      isTabular
      style={styles.trailing}
    >
      {`${isCredit ? '+' : ''}${formatCents(amountCents)}`}
    </Text>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: 10 },
  trailing: { flexShrink: 0 },
  failed: { textDecorationLine: 'line-through' },
});
