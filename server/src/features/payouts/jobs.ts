import type { Job } from '../../jobs/scheduler.js';
import { SECOND_MS } from '../../utils/time.js';
import { settleNextClosedWallet } from './close-wallet.js';
import { reconcilePayouts } from './reconcile-payouts.js';

export const payoutJobs: Job[] = [
  { processBatch: reconcilePayouts, intervalMs: 2 * SECOND_MS },
  { processBatch: settleNextClosedWallet, intervalMs: 10 * SECOND_MS },
];
