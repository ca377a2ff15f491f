import { vi } from 'vitest';
import { grantReviewer } from '../../src/features/accounts/grant-reviewer.js';
import type { Deployment } from '../support/deployment.js';
import { createMember } from './actions/members.js';
import { Cluster, INSTANCE_NAMES } from './cluster.js';
import { queryRows, type Context } from './context.js';
import { expireLeases, hasDueWork } from './due-work.js';
import { History } from './history.js';
import { TRAFFIC_SETTINGS } from './instance-faults.js';
import { SeededRandom } from './seeded-random.js';

const MEMBERS_PER_COUNTRY = 8;
const RECOVERY_TIMEOUT_MS = 120_000;

/** Starts both instances, and signs up a reviewer and the members of both countries. */
export async function createContext(deployment: Deployment): Promise<Context> {
  const { db, paypal, randomOrg } = deployment;
  const history = new History();
  const cluster = new Cluster(deployment, history);
  await Promise.all(INSTANCE_NAMES.map(name => cluster.startInstance(name, TRAFFIC_SETTINGS)));

  const random = new SeededRandom('setup');
  const context = { db, paypal, randomOrg, cluster, history, random, membersById: new Map() };
  const reviewer = await createMember(context, 'US');
  await grantReviewer(db, reviewer.email);
  const countries = ['CA', 'US'].flatMap(country => Array(MEMBERS_PER_COUNTRY).fill(country));
  const activeMembers = await Promise.all(countries.map(country => createMember(context, country)));
  return { ...context, reviewer, activeMembers };
}

/** Kills both instances, then gives the jobs of two new ones one attempt at all unfinished work. */
export async function runRecovery(context: Context): Promise<void> {
  const { cluster } = context;
  await Promise.all(INSTANCE_NAMES.map(name => cluster.stopInstance(name, 'SIGKILL')));

  await expireLeases(context);
  // A day later, abandoned top-ups have expired and paid payouts are checked for a return.
  await queryRows(
    context,
    "update wallet_txns set created_at = created_at - interval '1 day' where status = 'pending'",
  );
  await queryRows(context, "update payouts set reconcile_due_at = now() where stage = 'paid'");

  await Promise.all(INSTANCE_NAMES.map(name => cluster.startInstance(name)));
  await vi.waitUntil(async () => !(await hasDueWork(context)), RECOVERY_TIMEOUT_MS);
  // SIGTERM waits for the rows that are leased and still in progress.
  await Promise.all(INSTANCE_NAMES.map(name => cluster.stopInstance(name, 'SIGTERM')));
}
