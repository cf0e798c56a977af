import { writeFileSync } from 'node:fs';
import { drizzle } from 'drizzle-orm/node-postgres';
import { DEFAULT_DATABASE_URL } from '../dev/databaseUrl.ts';
import { fakeIdentityVerifier } from '../dev/fakeIdentityVerifier.ts';
import { createFakeModel } from '../dev/fakeModel/createFakeModel.ts';
import { createApp } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { createLogger } from '../src/logger.ts';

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
