import type { Job } from '../../jobs/scheduler.js';
import { SECOND_MS } from '../../utils/time.js';
import { expireListings } from './expire-listings.js';

export const closingJobs: Job[] = [{ processBatch: expireListings, intervalMs: 2 * SECOND_MS }];
