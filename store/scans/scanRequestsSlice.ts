import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { startRestore } from '@/store/backup/startRestore';
import { clearSession } from '@/store/session/sessionSlice';
import type { Result } from '@/types/result';

/** A successful result holds the id of the new checklist. */
type ScanRequest = { isRunning: true; result?: undefined } | { isRunning: false; result: Result<string> };

const initialState: Record<string, ScanRequest> = {};

/** The latest request per scan id. It is not persisted, so no scan is still running after a restart. */
export const scanRequestsSlice = createSlice({
  name: 'scanRequests',
  initialState,
  reducers: {
    startScanRequest(state, { payload: scanId }: PayloadAction<string>) {
      state[scanId] = { isRunning: true };
    },
    finishScanRequest(state, { payload }: PayloadAction<{ scanId: string; result: Result<string> }>) {
      state[payload.scanId] = { isRunning: false, result: payload.result };
    },
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(clearSession, startRestore), () => initialState),
});

export const { startScanRequest, finishScanRequest } = scanRequestsSlice.actions;
