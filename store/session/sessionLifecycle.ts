import { setClock } from '@/store/clock';
import { databaseApi } from '@/store/databaseApi';
import { cancelReminders } from '@/store/reminders/cancelReminders';
import { loadSettings } from '@/store/settings';
import type { AppThunk } from '@/store/types';
import type { Session } from '@/types/session';
import { clearSession, replaceSession, setSession } from './sessionSlice';
import { deleteStoredSession, readStoredSession, writeStoredSession } from './storedSession';

/** Opens the account's settings and database. A failure erases nothing and can be retried. */
export function openAccount(session: Session): AppThunk {
  return async (dispatch, _getState, { services, openAccountStorage }) => {
    try {
      await Promise.all([dispatch(loadSettings(session.user.id)), openAccountStorage(session.user.id)]);
      dispatch(databaseApi.util.resetApiState());
      dispatch(setClock(Date.now()));
      dispatch(setSession({ phase: 'signedIn', current: session }));
    } catch (error) {
      services.logError(error);
      dispatch(setSession({ phase: 'storageFailed', current: session }));
    }
  };
}

/** Cancels the account's requests and closes its database. */
export function closeAccount(): AppThunk {
  return (_dispatch, _getState, { services, closeAccountStorage }) =>
    closeAccountStorage().catch(services.logError);
}

/** Runs at launch. It makes no request, so the app opens offline. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const session = await readStoredSession(services.keyValueStore).catch(services.logError);
    if (!session) dispatch(clearSession());
    // Opening the account would create its erased database again.
    else if (session.deletionStage) dispatch(setSession({ phase: 'deleting', current: session }));
    else await dispatch(openAccount(session));
  };
}

/** Signs in with a session that the server has just issued. */
export function startSession(session: Session): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await writeStoredSession(services.keyValueStore, session).catch(services.logError);
    await dispatch(openAccount(session));
  };
}

/** Gives `session` a new token, and revokes the old one. The account stays open. */
export function renewSession(session: Session, token: string): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const renewedSession = { ...session, token };
    dispatch(replaceSession(renewedSession));
    try {
      await writeStoredSession(services.keyValueStore, renewedSession);
      void services.apiClient.logOut({ token: session.token });
    } catch (error) {
      services.logError(error);
    }
  };
}

/** Keeps the account's data on the phone. It does not wait for the server, so it works offline. */
export function signOut(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const session = getState().session.current;
    if (!session) return;
    await deleteStoredSession(services.keyValueStore).catch(services.logError);
    dispatch(clearSession());
    await Promise.all([dispatch(closeAccount()), dispatch(cancelReminders())]);
    void services.apiClient.logOut({ token: session.token });
  };
}
