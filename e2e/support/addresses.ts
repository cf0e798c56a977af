import { DEFAULT_DATABASE_URL, replaceDatabaseName } from '@/server/dev/databaseUrl';

/** Set E2E_PORT to run a second suite on the same machine. */
export const API_PORT = Number(process.env.E2E_PORT ?? 3100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const DATABASE_URL = replaceDatabaseName(
  process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
  `roomglint_e2e_${API_PORT}`,
);
