import { createFailure } from '@/domain/result';
import {
  sendAuthenticatedRequest,
  type AuthenticatedRequest,
} from '@/store/session/sendAuthenticatedRequest';
import type { AppThunk } from '@/store/types';
import type { Failure, Result } from '@/types/result';
import { requestAiConsent } from './requestAiConsent';

/** Other failures are not retried automatically. */
const maxRetryCountByFailure: Partial<Record<Failure['kind'], number>> = { invalidOutput: 1 };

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

    for (let retryCount = 0; ; retryCount += 1) {
      const response = await dispatch(sendAuthenticatedRequest(sendRequest));
      const result = response.ok ? checkOutput(response.value) : response;
      if (result.ok || retryCount >= (maxRetryCountByFailure[result.failure.kind] ?? 0)) return result;
    }
  };
}
