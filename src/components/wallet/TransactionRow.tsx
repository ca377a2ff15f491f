import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { tones } from '../../config/theme';
import type { WalletTransaction } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatTime } from '../../utils/time';
import { ListRow, Text } from '../common';
import { describeTransaction } from './describeTransaction';

const NO_BREAK_SPACE = '\u00A0';

interface TransactionRowProps {
  transaction: WalletTransaction;
  onPress?: () => void;
}

export const TransactionRow = ({ transaction, onPress }: TransactionRowProps): JSX.Element => {
  const { title, icon, tone, detail } = describeTransaction(transaction);
  const isDetailHighlighted = tone === 'danger' || tone === 'accent';
  const detailColor = isDetailHighlighted ? tones[tone].content : 'textSecondary';
  return (
    <ListRow
      title={title}
      icon={icon}
      tone={tone}
      subtitle={
        <>
          <Text variant="caption" color={detailColor}>
            {detail}
          </Text>
          {detail !== undefined && ' · '}
          {formatTime(transaction.createdAt).replace(' ', NO_BREAK_SPACE)}
        </>
      }
      trailing={<TransactionAmount transaction={transaction} />}
      onPress={onPress}
    />
  );
};

/** Has a sign only when it counts toward the balance. */
const TransactionAmount = ({ transaction }: TransactionRowProps): JSX.Element => {
  const { type, status, amountCents } = transaction;
  const isFailed = status === 'failed';
  if (isFailed || (status === 'pending' && type === 'topup')) {
    return (
      <Text variant="bodyStrong" color="textSecondary" isTabular style={isFailed && styles.failed}>
        {formatCents(Math.abs(amountCents))}
      </Text>
    );
  }
  const isCredit = amountCents > 0;
  return (
    <Text variant="bodyStrong" color={isCredit ? 'success' : 'text'} isTabular>
      {`${isCredit ? '+' : ''}${formatCents(amountCents)}`}
    </Text>
  );
};

const styles = StyleSheet.create({
  failed: { textDecorationLine: 'line-through' },
});
