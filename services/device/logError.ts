/** Logs the innermost cause only, because the message of a Drizzle error holds the user's records. */
export function logError(error: unknown): void {
  if (error instanceof Error && error.cause) logError(error.cause);
  else console.error(error);
}
