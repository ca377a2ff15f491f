import { afterEach, beforeEach, expect, it } from 'vitest';
import { parseSettings } from '../../src/config.js';
import { createSmtpMailer, smtpSettingsSchema } from '../../src/providers/smtp-mailer.js';
import { SmtpServer } from '../support/smtp-server.js';

let server: SmtpServer;

beforeEach(async () => {
  server = await SmtpServer.start();
});

afterEach(() => server.stop());

function sendMail(messageOverrides = {}, settingOverrides = {}) {
  const settings = parseSettings(smtpSettingsSchema, { ...server.settings, ...settingOverrides });
  const message = { to: 'sam@example.com', subject: 'Hello', text: 'Body', ...messageOverrides };
  return createSmtpMailer(settings).sendMail(message);
}

it('delivers a message from the configured sender', async () => {
  await sendMail();

  expect(server.messages).toMatchObject([
    {
      from: { value: [{ name: 'Spotlot', address: 'no-reply@spotlot.example' }] },
      recipients: ['sam@example.com'],
      subject: 'Hello',
      text: 'Body\n',
    },
  ]);
});

it.each(['<b>=SUM(A1)</b>', 'Pokémon à Montréal 🏒', 'First\n.\nRCPT TO:<eve@example.com>'])(
  'delivers %j as literal plain text',
  async text => {
    await sendMail({ text: `${text}\n` });

    expect(server.messages).toMatchObject([{ text: `${text}\n`, html: false }]);
  },
);

it('does not turn a line break in the subject into a header', async () => {
  await sendMail({ subject: 'Hello\r\nReply-To: eve@example.com' });

  expect(server.messages[0].subject).toBe('Hello Reply-To: eve@example.com');
});

it('reports a rejected recipient without their address', async () => {
  server.fault = 'reject_recipient';

  await expect(sendMail()).rejects.toMatchObject({
    message: 'SMTP RCPT TO failed with EENVELOPE, reply code 550',
  });
});

it('fails when the login is refused', async () => {
  const url = new URL(server.settings.SMTP_URL);
  url.password = 'wrong-password';

  await expect(sendMail({}, { SMTP_URL: url.href })).rejects.toThrow('EAUTH');
});

it('sends nothing in clear text when the URL requires TLS', async () => {
  const SMTP_URL = `${server.settings.SMTP_URL}?requireTLS=true`;

  await expect(sendMail({}, { SMTP_URL })).rejects.toThrow('ETLS');
});

it('times out when the server stops answering', async () => {
  server.fault = 'stall_response';

  await expect(sendMail({}, { SMTP_TIMEOUT_MS: '300' })).rejects.toThrow('ETIMEDOUT');
});
