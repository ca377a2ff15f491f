import { z } from 'zod';
import {
  listUnconfirmedTransactions,
  type UnconfirmedTransaction,
} from '../features/manual-settlement/list-unconfirmed.js';
import { settleUnconfirmedTransaction } from '../features/manual-settlement/settle-unconfirmed.js';
import { systemClock } from '../providers/clock.js';
import { formatCents } from '../utils/format.js';
import { runCommand } from './run-command.js';

const argumentsSchema = z.tuple([z.guid(), z.enum(['done', 'failed'])]);

await runCommand(async db => {
  const now = systemClock.getCurrentTime();
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length === 0) {
    const transactions = await listUnconfirmedTransactions(db, now);
    return transactions.map(formatTransaction).join('\n') || 'No transaction is unconfirmed.';
  }

  const parsedArguments = argumentsSchema.safeParse(commandArguments).data;
  if (!parsedArguments) {
    throw new Error('Usage: npm run settle-transaction [-- ID done|failed]');
  }
  const [transactionId, outcome] = parsedArguments;
  const transaction = await settleUnconfirmedTransaction(db, { transactionId, outcome, now });
  return `Settled as ${outcome}: ${formatTransaction(transaction)}`;
});

function formatTransaction(transaction: UnconfirmedTransaction): string {
  const { id, type, amountCents, currency, startedAt } = transaction;
  return `${id}  ${type}  ${formatCents(Math.abs(amountCents))} ${currency}  since ${startedAt.toISOString()}`;
}
