import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { positiveIntegerSchema } from '../config.js';
import { SECOND_MS } from '../utils/time.js';
import type { Mailer } from './mailer.js';

export const smtpSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMTP_TIMEOUT_MS: positiveIntegerSchema.default(20 * SECOND_MS),
  MAIL_FROM: z.email(),
});

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpMailer(settings: z.output<typeof smtpSettingsSchema>): Mailer {
  const { SMTP_URL, SMTP_TIMEOUT_MS, MAIL_FROM } = settings;
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      const message = {
        from: { name: 'Spotlot', address: MAIL_FROM },
        // A string would be parsed as a list of recipients.
        to: { name: '', address: to },
        subject,
        text,
        headers: { 'Auto-Submitted': 'auto-generated' },
      };
      await transport.sendMail(message).catch(({ code, command, responseCode }: SmtpError) => {
        // The original message quotes the server's reply, which often names the recipient.
        throw new Error(
          `SMTP ${command} failed with ${code}, reply code ${responseCode ?? 'none'}`,
        );
      });
    },
  };
}
