import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clearSession } from '@/store/session/sessionSlice';
import type { Failure } from '@/types/result';

interface DeletionState {
  isRunning: boolean;
  failure: Failure | null;
}

const initialState: DeletionState = { isRunning: false, failure: null };

/** The latest attempt to delete the account. It is not persisted, so none is running after a restart. */
export const deletionSlice = createSlice({
  name: 'deletion',
  initialState,
  reducers: {
    startDeletionAttempt: () => ({ isRunning: true, failure: null }),
    failDeletionAttempt: (_state, action: PayloadAction<Failure>) => ({
      isRunning: false,
      failure: action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const { startDeletionAttempt, failDeletionAttempt } = deletionSlice.actions;
