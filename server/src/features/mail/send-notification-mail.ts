import { and, eq, isNotNull } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.js';
import { notifications } from '../../db/schema/notifications.js';
import type { Dependencies } from '../../dependencies.js';
import { processDueRows } from '../../jobs/process-due-rows.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../utils/time.js';
import { EMAIL_SUBJECTS } from '../notifications/create-notifications.js';

const RETRY_DELAY_MS = 10 * MINUTE_MS;
const RETRY_PERIOD_MS = DAY_MS;

export function sendDueNotificationMail(dependencies: Dependencies): Promise<number> {
  return processDueRows(dependencies, {
    dueAtColumn: notifications.emailDueAt,
    retryDelayMs: RETRY_DELAY_MS,
    processRow: notificationId => sendNotificationMail(dependencies, notificationId),
  });
}

async function sendNotificationMail(
  { db, clock, mailer, logger, config }: Dependencies,
  notificationId: string,
): Promise<void> {
  const isUnsent = and(eq(notifications.id, notificationId), isNotNull(notifications.emailDueAt));
  const [row] = await db
    .select({ notification: notifications, to: users.email, isEmailEnabled: users.isEmailEnabled })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(isUnsent);
  if (!row) {
    return;
  }

  const { notification, to, isEmailEnabled } = row;
  const subject = EMAIL_SUBJECTS[notification.kind];
  if (to && subject && isEmailEnabled) {
    const text = formatMailText(notification.body, config.SUPPORT_EMAIL);
    try {
      await mailer.sendMail({ to, subject, text });
    } catch (error) {
      if (clock.getCurrentTime() < addMilliseconds(notification.createdAt, RETRY_PERIOD_MS)) {
        throw error;
      }
      logger.error({ err: error, notificationId }, 'Mail discarded after its last attempt');
    }
  }
  await db.update(notifications).set({ emailDueAt: null }).where(isUnsent);
}

function formatMailText(body: string, supportEmail: string): string {
  return [
    body,
    'Open the Spotlot app to see the details.',
    `You can turn these emails off in your profile. Questions? Write to ${supportEmail}.`,
  ].join('\n\n');
}
