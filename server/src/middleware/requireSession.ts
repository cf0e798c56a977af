import type { MiddlewareHandler } from 'hono';
import { createSessionFinder, type Session } from '../auth/sessions.ts';
import type { Database } from '../db/connection.ts';
import { ApiError } from '../errors.ts';

declare module 'hono' {
  interface ContextVariableMap {
    /** Set on routes behind `requireSession`. */
    session: Session;
  }
}

export function requireSession(database: Database): MiddlewareHandler {
  const findSession = createSessionFinder(database);
  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await findSession(token));
    if (!session) throw new ApiError('invalid_session', 'Please sign in again.');
    context.set('session', session);
    await next();
  };
}
