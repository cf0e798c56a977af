import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  name: string;
  code?: unknown;
  statusCode?: unknown;
  cause?: SerializedError;
}

/**
 * Keeps identifiers only. An AI SDK error holds the request's photo, and a Drizzle error holds the query
 * parameters, in its message and stack too.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.name === 'Error' ? error.constructor.name : error.name,
    code: 'code' in error ? error.code : undefined,
    statusCode: 'statusCode' in error ? error.statusCode : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates the JSON logger. Pass an exception under the `error` key, which is redacted. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
