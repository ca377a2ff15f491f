import { setTimeout } from 'node:timers/promises';
import { INSTANCE_NAMES } from './cluster.js';
import type { Context } from './context.js';

/** Counted in operations, so that a slow machine does not spend the whole run restarting. */
const OPERATIONS_PER_KILL = 400;
const OPERATIONS_BEFORE_FIRST_KILL = 100;

/** An unanswered request would otherwise occupy a client for 10 seconds. */
export const TRAFFIC_SETTINGS = { PAYPAL_TIMEOUT_MS: '1000' };

/** Kills and restarts an instance when a kill is due, and otherwise terminates its connections. */
export async function injectInstanceFault({ cluster, history, random }: Context): Promise<void> {
  await setTimeout(random.generateInteger(1_000, 5_000));
  const name = random.selectItem(INSTANCE_NAMES);
  const killCount = history.faultCounts['SIGKILL with requests in flight'];
  const killThreshold = OPERATIONS_BEFORE_FIRST_KILL + killCount * OPERATIONS_PER_KILL;
  // The probability leaves some terminations even on a machine where a kill is always due.
  if (history.moneyOperationCount >= killThreshold && random.generateBoolean(0.7)) {
    await cluster.stopInstance(name, 'SIGKILL');
    await cluster.startInstance(name, TRAFFIC_SETTINGS);
  } else {
    await cluster.terminateConnections(name);
  }
}
