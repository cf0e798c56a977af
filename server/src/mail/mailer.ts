import { createTransport } from 'nodemailer';
import type { MailConfig } from '../config.ts';

/** nodemailer's defaults are up to 10 minutes, and a delivery in progress delays the process's exit. */
const SMTP_TIMEOUT_MS = 20_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMessage(message: MailMessage): Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: MailConfig): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMessage(message) {
      await transport.sendMail({ from: MAIL_FROM, ...message });
    },
  };
}
