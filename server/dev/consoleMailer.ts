import type { Mailer, MailMessage } from '../src/mail/mailer.ts';

interface ConsoleMailer extends Mailer {
  getLatestMessage(recipient: string): MailMessage | undefined;
}

/** Prints each message instead of sending it, and keeps the latest one per recipient. */
export function createConsoleMailer(): ConsoleMailer {
  const latestMessageByRecipient = new Map<string, MailMessage>();
  return {
    async sendMessage(message) {
      latestMessageByRecipient.set(message.to, message);
      console.log(`To: ${message.to}\nSubject: ${message.subject}\n\n${message.text}\n`);
    },
    getLatestMessage: (recipient) => latestMessageByRecipient.get(recipient.toLowerCase()),
  };
}
