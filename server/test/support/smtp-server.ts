import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const USERNAME = 'spotlot';
const PASSWORD = 'smtp-test-password';

/** A real SMTP server on loopback that requires a login and keeps what it receives. */
export class SmtpServer {
  readonly messages: (ParsedMail & { recipients: string[] })[] = [];
  fault?: 'reject_recipient' | 'stall_response';
  private readonly server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, callback) => {
      const isValid = username === USERNAME && password === PASSWORD;
      callback(isValid ? null : new Error('Invalid login'), { user: username });
    },
    onRcptTo: ({ address }, _session, callback) => {
      if (this.fault !== 'stall_response') {
        callback(this.fault ? new Error(`No mailbox for ${address}`) : null);
      }
    },
    onData: (stream, { envelope }, callback) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(mail => {
        this.messages.push({ ...mail, recipients });
        callback();
      }, callback);
    },
  });

  static async start(): Promise<SmtpServer> {
    const smtp = new SmtpServer();
    await once(smtp.server.listen(0, '127.0.0.1'), 'listening');
    // A client that is killed resets its connection, which must not end the test process.
    smtp.server.on('error', () => undefined);
    return smtp;
  }

  /** The environment variables that direct the mailer to this server. */
  get settings(): Record<string, string> {
    const { port } = this.server.server.address() as AddressInfo;
    return {
      SMTP_URL: `smtp://${USERNAME}:${PASSWORD}@127.0.0.1:${port}`,
      MAIL_FROM: 'no-reply@spotlot.example',
    };
  }

  stop(): Promise<void> {
    return new Promise(resolve => this.server.close(() => resolve()));
  }
}
