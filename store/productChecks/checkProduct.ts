import { createSuccess } from '@/domain/result';
import { assessLabel } from '@/domain/safety/assessLabel';
import { mergeAssessments } from '@/domain/safety/mergeAssessments';
import { toPartialCheck, type PartialCheck } from '@/domain/safety/partialCheck';
import { createId } from '@/storage/rows';
import { requestAiResult } from '@/store/ai/requestAiResult';
import type { AppThunk } from '@/store/types';
import type { Failure } from '@/types/result';
import type { ProductCheck, ProductLabel } from '@/types/safety';

export type ProductCheckOutcome =
  { ok: true; check: ProductCheck } | { ok: false; failure: Failure; partialCheck: PartialCheck };

/** Asks the model about `label`, and applies the phone's own rules to its answer. Saves nothing. */
export function checkProduct(label: ProductLabel): AppThunk<ProductCheckOutcome> {
  return async (dispatch) => {
    const assessment = assessLabel(label);
    const result = await dispatch(
      requestAiResult({
        sendRequest: (apiClient, context) => apiClient.checkProduct(label, context),
        checkOutput: (modelAnswer) => createSuccess(mergeAssessments(modelAnswer, assessment)),
      }),
    );
    if (!result.ok) return { ...result, partialCheck: toPartialCheck(assessment) };

    const { labelText, productName = null } = label;
    return {
      ok: true,
      check: { ...result.value, id: createId(), productName, labelText, createdAt: Date.now() },
    };
  };
}
