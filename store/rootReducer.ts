import { combineSlices } from '@reduxjs/toolkit';
import { deletionSlice } from './account/deletionSlice';
import { clockSlice } from './clock';
import { databaseApi } from './databaseApi';
import { promptSlice } from './prompt';
import { scanRequestsSlice } from './scans/scanRequestsSlice';
import { sessionSlice } from './session/sessionSlice';
import { settingsSlice } from './settings';

export const rootReducer = combineSlices(
  clockSlice,
  databaseApi,
  deletionSlice,
  promptSlice,
  scanRequestsSlice,
  sessionSlice,
  settingsSlice,
);
