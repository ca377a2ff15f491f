import { cleanupJobs } from './features/cleanup/jobs.js';
import { closingJobs } from './features/closing/jobs.js';
import { deletionJobs } from './features/deletion/jobs.js';
import { drawJobs } from './features/draws/jobs.js';
import { mailJobs } from './features/mail/jobs.js';
import { mediaJobs } from './features/media/jobs.js';
import { orderJobs } from './features/orders/jobs.js';
import { paymentJobs } from './features/payments/jobs.js';
import { payoutJobs } from './features/payouts/jobs.js';
import { searchJobs } from './features/search/jobs.js';
import { watchlistJobs } from './features/watchlist/jobs.js';
import type { Job } from './jobs/scheduler.js';

export const jobs: Job[] = [
  ...cleanupJobs,
  ...closingJobs,
  ...deletionJobs,
  ...drawJobs,
  ...mailJobs,
  ...mediaJobs,
  ...orderJobs,
  ...paymentJobs,
  ...payoutJobs,
  ...searchJobs,
  ...watchlistJobs,
];
