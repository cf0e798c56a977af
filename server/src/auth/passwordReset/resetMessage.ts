import type { MailMessage } from '../../mail/mailer.ts';
import { CODE_LIFETIME_MINUTES } from './resetCodes.ts';

export function buildResetMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Reset your Roomglint password',
    text: [
      `Your Roomglint code is ${code}`,
      `Enter it in the app to choose a new password. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you didn’t ask for a code, you can ignore this e-mail. Your password hasn’t changed.',
    ].join('\n\n'),
  };
}
