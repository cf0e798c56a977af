import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { deletionSlice } from './account/deletionSlice';
import { startRestore } from './backup/startRestore';
import { clockSlice } from './clock';
import { databaseApi } from './databaseApi';
import { promptSlice } from './prompt';
import { scanRequestsSlice } from './scans/scanRequestsSlice';
import { sessionSlice } from './session/sessionSlice';
import { settingsSlice } from './settings';

const combinedReducer = combineSlices(
  clockSlice,
  databaseApi,
  deletionSlice,
  promptSlice,
  scanRequestsSlice,
  sessionSlice,
  settingsSlice,
);

/** A restore replaces every scan, so it resets the scan requests to their initial state. */
export const rootReducer: Reducer<ReturnType<typeof combinedReducer>> = (state, action) =>
  combinedReducer(startRestore.match(action) ? { ...state, scanRequests: undefined } : state, action);
