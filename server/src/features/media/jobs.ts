import type { Job } from '../../jobs/scheduler.js';
import { MINUTE_MS } from '../../utils/time.js';
import { deleteUnusedPhotos } from './delete-photos.js';

export const mediaJobs: Job[] = [{ processBatch: deleteUnusedPhotos, intervalMs: MINUTE_MS }];
