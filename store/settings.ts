import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defaultSettings, settingsSchema, type Settings } from '@/domain/settings';
import { clearSession } from './session/sessionSlice';
import type { AppThunk } from './types';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings,
  reducers: {
    setSettings: (_state, action: PayloadAction<Settings>) => action.payload,
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => defaultSettings),
});

const { setSettings } = settingsSlice.actions;

export const reportSettingsFailure = createAction('settings/reportFailure');

export function getSettingsKey(userId: string): string {
  return `settings:${userId}`;
}

export function loadSettings(userId: string): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const json = await services.keyValueStore.getItem(getSettingsKey(userId));
    dispatch(setSettings(json ? settingsSchema.parse(JSON.parse(json)) : defaultSettings));
  };
}

/** Applies `changes` at once, and resolves to whether they were stored. A failure reverts and reports. */
export function updateSettings(changes: Partial<Settings>): AppThunk<boolean> {
  return async (dispatch, getState, { services }) => {
    const { session, settings: previousSettings } = getState();
    // During a deletion, a write would bring the erased settings back.
    if (!session.current || session.phase === 'deleting') return false;
    const settings = { ...previousSettings, ...changes };
    dispatch(setSettings(settings));
    try {
      await services.keyValueStore.setItem(getSettingsKey(session.current.user.id), JSON.stringify(settings));
      return true;
    } catch (error) {
      services.logError(error);
      if (getState().settings === settings) dispatch(setSettings(previousSettings));
      dispatch(reportSettingsFailure());
      return false;
    }
  };
}
