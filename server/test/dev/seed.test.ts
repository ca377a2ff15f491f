import { expect, it } from 'vitest';
import { seedSampleData } from '../../dev/seed/seed-sample-data.js';
import { AdjustableClock } from '../../dev/stand-ins/adjustable-clock.js';
import { LocalRandomSource } from '../../dev/stand-ins/local-random-source.js';
import { generateSigningKey } from '../../dev/stand-ins/signing-key.js';
import { expectBalancedLedger } from '../support/races.js';
import { db, dependencies } from '../support/test-server.js';

it('seeds every lasting listing, order and payout state with a balanced ledger', async () => {
  const clock = new AdjustableClock();
  const randomSource = new LocalRandomSource(
    generateSigningKey(),
    clock,
    dependencies.config.PUBLIC_URL,
  );

  await seedSampleData({ ...dependencies, clock, randomSource });

  const { rows } = await db.$client.query(`select
    array(select distinct state::text from listings order by 1) as "listingStates",
    array(select distinct status::text from orders order by 1) as "orderStatuses",
    array(select status::text from wallet_txns where type = 'payout' order by 1) as "payoutStatuses",
    (select count(*)::integer from disputes where resolved_at is null) as "openDisputeCount"`);
  expect(rows[0]).toEqual({
    listingStates: [
      'cancelled',
      'draft',
      'drawn',
      'ended_unfilled',
      'live',
      'pending',
      'rejected',
      'sold_bin',
    ],
    orderStatuses: ['awaiting_shipment', 'cancelled', 'delivered', 'shipped'],
    payoutStatuses: ['done', 'failed', 'pending'],
    openDisputeCount: 1,
  });
  await expectBalancedLedger();
});
