import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

const account = { username: 'mailer', password: 'p@ss/word' };

/** Starts an SMTP server on loopback that requires a login, and returns its URL with the credentials. */
export async function startMockSmtpServer({ isRecipientRejected = false } = {}) {
  const receivedMessages: { recipients: string[]; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      const isValid = username === account.username && password === account.password;
      callback(isValid ? null : new Error('Invalid username or password'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      callback(isRecipientRejected ? new Error(`Unknown mailbox ${address}`) : null);
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      text(stream).then((source) => {
        receivedMessages.push({ recipients, source });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  const { port } = listener.address() as AddressInfo;
  const url = `smtp://${account.username}:${encodeURIComponent(account.password)}@127.0.0.1:${port}`;
  return { url, receivedMessages };
}
