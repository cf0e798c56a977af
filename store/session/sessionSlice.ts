import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '@/types/session';

interface SessionState {
  phase: 'starting' | 'signedOut' | 'storageFailed' | 'signedIn' | 'deleting';
  current: Session | null;
}

const initialState: SessionState = { phase: 'starting', current: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSession: (_state, action: PayloadAction<SessionState>) => action.payload,
    replaceSession(state, action: PayloadAction<Session>) {
      state.current = action.payload;
    },
    /** Every slice that holds account data resets on this action. */
    clearSession: (): SessionState => ({ phase: 'signedOut', current: null }),
  },
});

export const { setSession, replaceSession, clearSession } = sessionSlice.actions;
