import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLogicalDate } from '@/domain/calendar/logicalDate';
import type { Timestamp } from '@/types/calendar';
import type { RootState } from './types';

/** The time that screens render. It advances each minute and when the app returns to the foreground. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: (): Timestamp => Date.now(),
  reducers: {
    setClock: (_state, action: PayloadAction<Timestamp>) => action.payload,
  },
});

export const { setClock } = clockSlice.actions;

export const selectToday = createSelector(
  [(state: RootState) => state.clock, (state: RootState) => state.settings.dayStartHour],
  (timestamp, dayStartHour) => getLogicalDate(new Date(timestamp), dayStartHour),
);
