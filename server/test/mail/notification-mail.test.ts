import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { parseSettings } from '../../src/config.js';
import { runTransaction } from '../../src/db/database.js';
import { users } from '../../src/db/schema/accounts.js';
import { sendDueNotificationMail } from '../../src/features/mail/send-notification-mail.js';
import { createNotifications } from '../../src/features/notifications/create-notifications.js';
import { createSmtpMailer, smtpSettingsSchema } from '../../src/providers/smtp-mailer.js';
import { buyItNow, createDrawnListing, createLiveListing } from '../support/listings.js';
import { SmtpServer } from '../support/smtp-server.js';
import { clock, db, dependencies } from '../support/test-server.js';
import { createUser } from '../support/users.js';

let smtp: SmtpServer;

beforeEach(async () => {
  smtp = await SmtpServer.start();
  dependencies.mailer = createSmtpMailer(parseSettings(smtpSettingsSchema, smtp.settings));
});

afterEach(() => smtp.stop());

async function createNotifiedUser(kind = 'order_shipped') {
  const user = await createUser();
  await runTransaction(db, tx =>
    createNotifications(tx, [{ userId: user.id, kind, body: 'Text' }], clock.getCurrentTime()),
  );
  return user;
}

async function runJobDuringOutage() {
  smtp.fault = 'reject_recipient';
  await sendDueNotificationMail(dependencies);
  smtp.fault = undefined;
}

const listMessagesTo = user => smtp.messages.filter(mail => mail.recipients.includes(user.email));

it('mails the winner, with the title as literal text', async () => {
  const { buyer } = await createDrawnListing({ title: '<b>=SUM(A1)</b>' });

  await sendDueNotificationMail(dependencies);

  expect(listMessagesTo(buyer)).toMatchObject([
    {
      subject: 'You won on Spotlot',
      text: expect.stringContaining('You won "<b>=SUM(A1)</b>" with spot 1!'),
      html: false,
    },
  ]);
});

it.each([
  ['listing_sold', 'Your item sold'],
  ['refund_issued', 'Your refund is in your wallet'],
  ['listing_approved', 'Your listing is live'],
  ['listing_rejected', 'Your listing needs changes'],
  ['order_shipped', 'Your order has shipped'],
])('mails a %s notification with the subject "%s"', async (kind, subject) => {
  const user = await createNotifiedUser(kind);

  await sendDueNotificationMail(dependencies);

  expect(listMessagesTo(user)).toMatchObject([{ subject }]);
});

it('does not mail a spot confirmation', async () => {
  await createNotifiedUser('spots_purchased');

  await sendDueNotificationMail(dependencies);

  expect(smtp.messages).toEqual([]);
});

it.each([
  ['turned emails off', { isEmailEnabled: false }],
  ['had their email erased', { email: null }],
])('does not mail a member who %s', async (_description, changes) => {
  const user = await createNotifiedUser();
  await db.update(users).set(changes).where(eq(users.id, user.id));

  await sendDueNotificationMail(dependencies);

  expect(smtp.messages).toEqual([]);
});

it('mails a notification once', async () => {
  await createNotifiedUser();
  await sendDueNotificationMail(dependencies);

  clock.advanceHours(1);
  await sendDueNotificationMail(dependencies);

  expect(smtp.messages).toHaveLength(1);
});

it('completes a purchase during a mail outage', async () => {
  const listing = await createLiveListing();
  const buyer = await createUser({ balanceCents: 6_000 });

  smtp.fault = 'reject_recipient';

  await buyItNow(buyer, listing).expect(200);
});

it.each([
  [9, 0],
  [10, 1],
])(
  '%i minutes after a failed attempt, has sent %i messages',
  async (minuteCount, expectedCount) => {
    await createNotifiedUser();
    await runJobDuringOutage();

    clock.advanceMinutes(minuteCount);
    await sendDueNotificationMail(dependencies);

    expect(smtp.messages).toHaveLength(expectedCount);
  },
);

it.each([
  ['retries', '2027-01-11T11:59:59Z', 1],
  ['discards', '2027-01-11T12:00:00Z', 0],
])('%s mail from noon on January 10 that fails at %s', async (_outcome, time, expectedCount) => {
  await createNotifiedUser();
  clock.setTime(time);
  await runJobDuringOutage();

  clock.advanceMinutes(10);
  await sendDueNotificationMail(dependencies);

  expect(smtp.messages).toHaveLength(expectedCount);
});
