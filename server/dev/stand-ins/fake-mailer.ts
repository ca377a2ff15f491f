import type { Mailer, MailMessage } from '../../src/providers/mailer.js';

export class FakeMailer implements Mailer {
  readonly sentMessages: MailMessage[] = [];

  sendMail(message: MailMessage): Promise<void> {
    this.sentMessages.push(message);
    return Promise.resolve();
  }
}
