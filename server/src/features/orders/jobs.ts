import type { Job } from '../../jobs/scheduler.js';

export const orderJobs: Job[] = [];
