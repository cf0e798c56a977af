import type { LanguageModel } from 'ai';
import type { Logger } from 'pino';
import type { AppleTokenClient } from './auth/platform/appleTokenClient.ts';
import type { IdentityVerifier } from './auth/platform/identityVerifier.ts';
import type { Config } from './config.ts';
import type { Database } from './db/connection.ts';
import type { Mailer } from './mail/mailer.ts';

/** A provider's model object. The AI SDK would send a model id string to a hosted gateway. */
export type Model = Exclude<LanguageModel, string>;

/** What an entry point passes to `createApp`. */
export interface Dependencies {
  config: Config;
  database: Database;
  logger: Logger;
  model: Model;
  identityVerifier: IdentityVerifier;
  /** Absent when Sign in with Apple is not configured. */
  appleTokenClient?: AppleTokenClient;
  /** Absent when SMTP is not configured, which disables password reset. */
  mailer?: Mailer;
}
