import { expect } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { lockListing } from '../../src/features/listings/find-listing.js';
import { auditLedger } from '../../src/features/wallet/audit-ledger.js';
import { lockWallet } from '../../src/features/wallet/lock-wallets.js';
import { db } from './test-server.js';

/**
 * Proves that `operations` overlap: it holds a lock that all of them need, starts each in order,
 * and releases the lock only once PostgreSQL reports every one of them waiting.
 */
export async function raceOnLock(acquireLock, operations) {
  const results = [];
  await runTransaction(db, async tx => {
    await acquireLock(tx);
    for (const startOperation of operations) {
      results.push(Promise.resolve(startOperation()));
      await expect
        .poll(countBlockedSessions, { timeout: 30_000, interval: 10 })
        .toBe(results.length);
    }
  });
  return Promise.all(results);
}

export function raceOnListing(listing, operations) {
  return raceOnLock(tx => lockListing(tx, listing.id, 'exclusive'), operations);
}

export function raceOnWallet(user, operations) {
  return raceOnLock(tx => lockWallet(tx, user.id), operations);
}

export async function expectBalancedLedger() {
  expect(await auditLedger(db)).toEqual([]);
}

export async function countBlockedSessions() {
  const { rowCount } = await db.$client.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

export function getStatuses(responses) {
  return responses.map(response => response.status);
}
