import { writeFileSync } from 'node:fs';
import { drizzle } from 'drizzle-orm/node-postgres';
import { createApp } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { createLogger } from '../src/logger.ts';
import { DEFAULT_DATABASE_URL } from './databaseUrl.ts';
import { fakeIdentityVerifier } from './fakeIdentityVerifier.ts';
import { createFakeModel } from './fakeModel/createFakeModel.ts';

// No request is handled, so the pool never connects.
const app = createApp({
  config: parseConfig({ DATABASE_URL: DEFAULT_DATABASE_URL }),
  database: drizzle(DEFAULT_DATABASE_URL),
  logger: createLogger('silent'),
  model: createFakeModel(),
  identityVerifier: fakeIdentityVerifier,
});

const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Roomglint API', version: '1.0.0' },
});
writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
