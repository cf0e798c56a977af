export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/roomglint';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}
