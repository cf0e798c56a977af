import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '@/services/services';
import type { AccountStorageManager } from './accountStorage';
import type { rootReducer } from './rootReducer';

export interface ThunkExtra extends AccountStorageManager {
  services: Services;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

/** An asynchronous thunk that resolves to `Value`. */
export type AppThunk<Value = void> = ThunkAction<Promise<Value>, RootState, ThunkExtra, UnknownAction>;
