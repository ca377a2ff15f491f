import type { Job } from '../../jobs/scheduler.js';

export const mediaJobs: Job[] = [];
