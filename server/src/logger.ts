import { pino, type DestinationStream, type Logger } from 'pino';

/** Error properties that never hold request data. Drizzle's `query` has placeholders for its values. */
const LOGGED_ERROR_PROPERTIES = new Set([
  'code',
  'statusCode',
  'responseCode',
  'syscall',
  'query',
  'table',
  'column',
  'constraint',
]);

/** Returns the stack without the message, which can span lines that look like frames. */
function getStackFrames({ stack = '', message }: Error): string[] {
  const messageIndex = stack.indexOf(message);
  if (messageIndex === -1) return [];
  return stack
    .slice(messageIndex + message.length)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line.startsWith('at '));
}

/**
 * Omits the message and all unlisted properties. An AI SDK error holds the request's photo, a Drizzle error
 * the query parameters, and an SMTP error the recipient.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { name: typeof error };
  const properties = Object.entries(error).filter(([name]) => LOGGED_ERROR_PROPERTIES.has(name));
  return {
    name: error.name === 'Error' ? error.constructor.name : error.name,
    ...Object.fromEntries(properties),
    stackFrames: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates the JSON logger. Pass an exception under the `error` key, which is redacted. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
