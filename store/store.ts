import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { Services } from '@/services/services';
import { createAccountStorageManager } from './accountStorage';
import { databaseApi } from './databaseApi';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkExtra } from './types';

type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const extraArgument: ThunkExtra = { services, ...createAccountStorageManager(services) };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Immer freezes the state, and the two checks would traverse the whole query cache on each action.
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
        .prepend(createListenerMiddleware({ onError: services.logError }).middleware)
        .concat(databaseApi.middleware),
  });
}
