import type { MiddlewareHandler } from 'hono';
import { findSession, type Session } from '../auth/sessions.ts';
import type { Database } from '../db/connection.ts';
import { ApiError } from '../errors.ts';

declare module 'hono' {
  interface ContextVariableMap {
    /** Set on routes behind `requireSession`. */
    session: Session;
  }
}

export function requireSession(database: Database): MiddlewareHandler {
  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await findSession(database, token));
    if (!session) throw new ApiError('invalid_session', 'Please sign in again.');
    context.set('session', session);
    await next();
  };
}
