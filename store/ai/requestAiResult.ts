import { createFailure } from '@/domain/result';
import {
  sendAuthenticatedRequest,
  type AuthenticatedRequest,
} from '@/store/session/sendAuthenticatedRequest';
import type { AppThunk } from '@/store/types';
import type { Failure, Result } from '@/types/result';
import { requestAiConsent } from './requestAiConsent';

/** Each kind has its own count. Other failures are not retried automatically. */
const maxRetryCountByFailure: Partial<Record<Failure['kind'], number>> = {
  invalidOutput: 1,
  unsafeOutput: 2,
};

interface AiRequest<Output, Value> {
  sendRequest: AuthenticatedRequest<Output>;
  /** Applies the phone's own rules to schema-valid model output. */
  checkOutput: (output: Output) => Result<Value>;
}

/** The request path of every AI feature: consent, request, validation and retry. */
export function requestAiResult<Output, Value>({
  sendRequest,
  checkOutput,
}: AiRequest<Output, Value>): AppThunk<Result<Value>> {
  return async (dispatch) => {
    if (!(await dispatch(requestAiConsent()))) return createFailure({ kind: 'cancelled' });

    const remainingRetryCounts = { ...maxRetryCountByFailure };
    while (true) {
      const response = await dispatch(sendAuthenticatedRequest(sendRequest));
      const result = response.ok ? checkOutput(response.value) : response;
      if (result.ok) return result;
      const remainingRetryCount = remainingRetryCounts[result.failure.kind] ?? 0;
      if (remainingRetryCount === 0) return result;
      remainingRetryCounts[result.failure.kind] = remainingRetryCount - 1;
    }
  };
}
