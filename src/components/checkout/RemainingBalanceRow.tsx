import type { JSX } from 'react';
import { formatCents } from '../../utils/money';
import { DetailRow } from '../common';

/** `shortfallCents` is the price minus the balance, so it is negative when money remains. */
export const RemainingBalanceRow = ({ shortfallCents }: { shortfallCents: number }): JSX.Element =>
  shortfallCents > 0 ? (
    <DetailRow label="You still need" value={formatCents(shortfallCents)} valueColor="danger" />
  ) : (
    <DetailRow label="Balance after purchase" value={formatCents(-shortfallCents)} />
  );
