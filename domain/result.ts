import type { Failure, Result } from '@/types/result';

export function createSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function createFailure(failure: Failure): Result<never> {
  return { ok: false, failure };
}
