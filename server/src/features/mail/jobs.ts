import type { Job } from '../../jobs/scheduler.js';
import { SECOND_MS } from '../../utils/time.js';
import { sendDueNotificationMail } from './send-notification-mail.js';

export const mailJobs: Job[] = [
  { processBatch: sendDueNotificationMail, intervalMs: 5 * SECOND_MS },
];
