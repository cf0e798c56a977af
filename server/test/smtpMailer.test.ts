import { describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../src/mail/mailer.ts';
import { credentials } from './support/apiClient.ts';
import { startMockSmtpServer } from './support/mockSmtpServer.ts';
import { startTestServer } from './support/testServer.ts';

const MAIL_FROM = 'Roomglint <no-reply@example.com>';

async function requestResetThroughSmtp(smtpOptions = {}) {
  const { url, receivedMessages } = await startMockSmtpServer(smtpOptions);
  const server = await startTestServer({ mailer: createSmtpMailer({ SMTP_URL: url, MAIL_FROM }) });
  await server.signUp();
  return { server, receivedMessages, response: await server.requestPasswordReset() };
}

describe('SMTP mailer', () => {
  it('sends from MAIL_FROM to the account’s address', async () => {
    const { receivedMessages } = await requestResetThroughSmtp();

    await expect
      .poll(() => receivedMessages)
      .toEqual([{ recipients: [credentials.email], source: expect.stringContaining(`From: ${MAIL_FROM}`) }]);
  });

  it('delivers a code that resets the password', async () => {
    const { server, receivedMessages } = await requestResetThroughSmtp();
    await expect.poll(() => receivedMessages).toHaveLength(1);

    const [, code] = receivedMessages[0].source.match(/code is (\d{6})/);

    expect((await server.confirmPasswordReset(code)).status).toBe(200);
  });

  it('answers 204 when the SMTP server rejects the recipient', async () => {
    const { response } = await requestResetThroughSmtp({ isRecipientRejected: true });

    expect(response.status).toBe(204);
  });

  it('logs a rejection without the address that it echoes', async () => {
    const { server } = await requestResetThroughSmtp({ isRecipientRejected: true });

    await expect.poll(() => server.logLines.join()).toContain('"responseCode":550');
    expect(server.logLines.join()).not.toContain(credentials.email);
  });
});
