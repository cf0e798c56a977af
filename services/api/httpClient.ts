import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { createFailure, createSuccess } from '@/domain/result';
import type { Failure, Result } from '@/types/result';
import { zErrorResponse } from './generated/zod.gen';

const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** The schema for a 204 response. */
export const noContentSchema = z.unknown().transform(() => null);

export function createHttpClient(apiUrl: string | undefined): AxiosInstance {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the URL of the server');
  return axios.create({ baseURL: apiUrl, timeout: DEFAULT_TIMEOUT_MS });
}

export interface RequestContext {
  token: string;
  signal?: AbortSignal;
}

export function buildRequestConfig({ token, signal }: RequestContext): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` }, signal };
}

function toFailure(response: AxiosResponse | undefined): Failure {
  const { data: body } = zErrorResponse.safeParse(response?.data);
  // A body in another format comes from a proxy or a captive portal.
  if (!response || !body || response.status >= 500) return { kind: 'connection' };
  switch (body.code) {
    case 'invalid_session':
      return { kind: 'invalidSession' };
    case 'stale_session':
      return { kind: 'staleSession' };
    case 'different_account':
      return { kind: 'differentAccount' };
    case 'invalid_model_output':
      return { kind: 'invalidOutput' };
    case 'rate_limited':
      return {
        kind: 'rateLimited',
        retryAfterSeconds: Number(response.headers['retry-after']) || DEFAULT_RETRY_AFTER_SECONDS,
      };
    default:
      return { kind: 'rejected', ...body };
  }
}

/** Validates the response to `request`. A body that does not match `schema` gives `mismatchFailure`. */
export async function parseResponse<Value>(
  request: Promise<AxiosResponse>,
  schema: z.ZodType<Value>,
  mismatchFailure: Failure = { kind: 'connection' },
): Promise<Result<Value>> {
  try {
    const body = schema.safeParse((await request).data);
    return body.success ? createSuccess(body.data) : createFailure(mismatchFailure);
  } catch (error) {
    if (axios.isCancel(error)) return createFailure({ kind: 'cancelled' });
    if (axios.isAxiosError(error)) return createFailure(toFailure(error.response));
    throw error;
  }
}
