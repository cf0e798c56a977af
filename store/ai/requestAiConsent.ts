import { showPrompt } from '@/store/prompt';
import { updateSettings } from '@/store/settings';
import type { AppThunk } from '@/store/types';

/** Resolves to whether the user allows AI processing, and asks when they have not yet allowed it. */
export function requestAiConsent(): AppThunk<boolean> {
  return async (dispatch, getState) => {
    if (getState().settings.hasAiConsent) return true;
    const hasAiConsent = await dispatch(showPrompt('aiConsent'));
    if (hasAiConsent) await dispatch(updateSettings({ hasAiConsent }));
    return hasAiConsent;
  };
}
