import { expect, it } from 'vitest';
import { auditLedger } from '../../src/features/wallet/audit-ledger.js';
import { createDrawnListing } from '../support/listings.js';
import { db } from '../support/test-server.js';

it('reports nothing after a completed sale', async () => {
  await createDrawnListing();

  expect(await auditLedger(db)).toEqual([]);
});

it.each([
  ['update wallets set balance_cents = 1', /^balanceCents of wallet .*: expected 0, actual 1$/],
  [
    'update wallets set pending_earnings_cents = 0',
    /^pendingEarningsCents .*: expected 4350, actual 0$/,
  ],
  [
    'update wallets set unwithdrawn_earnings_cents = 1',
    /^unwithdrawnEarningsCents .*: expected 0, actual 1$/,
  ],
  ['update orders set platform_revenue_cents = 649', /currency USD: expected 5000, actual 4999$/],
  ['update listings set sold_count = 9', /^soldCount .*: expected 10, actual 9$/],
  ['update listings set spot_price_cents = 501', /^spot payments.*: expected 5010, actual 5000$/],
])('detects the corruption "%s"', async (statement, expectedPattern) => {
  await createDrawnListing();

  await db.$client.query(statement);

  expect(await auditLedger(db)).toContainEqual(expect.stringMatching(expectedPattern));
});
