import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors.ts';

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  function rejectBody(): never {
    throw new ApiError('payload_too_large', `The request body exceeds the limit of ${maxBytes} bytes.`);
  }

  // Hono's middleware converts every body to a web stream, which triples the time to read a photo.
  const limitChunkedBody = bodyLimit({ maxSize: maxBytes, onError: rejectBody });

  return (context, next) => {
    // Node reads no more than Content-Length, and rejects a request that also has Transfer-Encoding.
    const contentLength = context.req.header('Content-Length');
    if (contentLength === undefined) return limitChunkedBody(context, next);
    return Number(contentLength) > maxBytes ? rejectBody() : next();
  };
}
