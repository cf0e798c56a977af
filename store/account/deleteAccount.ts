import { createFailure, createSuccess } from '@/domain/result';
import { sendAuthenticatedRequest } from '@/store/session/sendAuthenticatedRequest';
import { clearSession, setSession } from '@/store/session/sessionSlice';
import { deleteStoredSession, writeStoredSession } from '@/store/session/storedSession';
import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';
import type { DeletionStage, Session } from '@/types/session';
import { failDeletionAttempt, startDeletionAttempt } from './deletionSlice';
import { eraseAccountData } from './eraseAccountData';

function requireFreshSession(): AppThunk<Result<null>> {
  return sendAuthenticatedRequest(async (apiClient, context) => {
    const account = await apiClient.getAccount(context);
    if (!account.ok) return account;
    return account.value.isSessionFresh ? createSuccess(null) : createFailure({ kind: 'staleSession' });
  });
}

function saveDeletionStage(session: Session, deletionStage: DeletionStage): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const current = { ...session, deletionStage };
    await writeStoredSession(services.keyValueStore, current);
    dispatch(setSession({ phase: 'deleting', current }));
  };
}

function deleteFromPhone(): AppThunk<Result<null>> {
  return async (dispatch, getState, { services }) => {
    const session = getState().session.current;
    if (!session) return createFailure({ kind: 'cancelled' });
    if (session.deletionStage === 'dataErased') return createSuccess(null);
    try {
      await dispatch(saveDeletionStage(session, 'started'));
      await dispatch(eraseAccountData(session.user.id));
      await dispatch(saveDeletionStage(session, 'dataErased'));
      return createSuccess(null);
    } catch (error) {
      services.logError(error);
      return createFailure({ kind: 'storage' });
    }
  };
}

function deleteFromServer({ isRetry }: { isRetry: boolean }): AppThunk<Result<null>> {
  return sendAuthenticatedRequest(async (apiClient, context) => {
    const result = await apiClient.deleteAccount(context);
    // The session was deleted with the account, by an earlier request whose response was lost.
    const wasDeleted = isRetry && !result.ok && result.failure.kind === 'invalidSession';
    return wasDeleted ? createSuccess(null) : result;
  });
}

/** Runs the steps of a deletion that remain, and then signs out. */
export function finishDeletion(): AppThunk<Result<null>> {
  return async (dispatch, getState, { services }) => {
    const { deletion, session } = getState();
    if (deletion.isRunning) return createFailure({ kind: 'cancelled' });
    const isRetry = session.current?.deletionStage === 'dataErased';
    dispatch(startDeletionAttempt());

    const phoneResult = await dispatch(deleteFromPhone());
    const result = phoneResult.ok ? await dispatch(deleteFromServer({ isRetry })) : phoneResult;
    if (result.ok) {
      await deleteStoredSession(services.keyValueStore).catch(services.logError);
      dispatch(clearSession());
    } else {
      dispatch(failDeletionAttempt(result.failure));
    }
    return result;
  };
}

/** Erases nothing until the server has confirmed that the session is fresh. */
export function deleteAccount(): AppThunk<Result<null>> {
  return async (dispatch) => {
    const sessionResult = await dispatch(requireFreshSession());
    return sessionResult.ok ? dispatch(finishDeletion()) : sessionResult;
  };
}
