import type { LanguageModel } from 'ai';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './db/connection.ts';

/** A provider's model object. The AI SDK would send a model id string to a hosted gateway. */
export type Model = Exclude<LanguageModel, string>;

/** What an entry point passes to `createApp`. */
export interface Dependencies {
  config: Config;
  database: Database;
  logger: Logger;
  model: Model;
}
