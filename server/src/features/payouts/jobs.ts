import type { Job } from '../../jobs/scheduler.js';

export const payoutJobs: Job[] = [];
