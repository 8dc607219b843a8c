import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { PERSIST, persistReducer, persistStore } from 'redux-persist';
import type { KeyValueStorage } from '../device';
import { authSlice } from './authSlice';
import { preferencesSlice } from './preferencesSlice';
import { siteLinkSlice } from './siteLinkSlice';

const rootReducer = combineSlices(authSlice, preferencesSlice, siteLinkSlice);

export const useStoreSelector =
  useSelector.withTypes<ReturnType<typeof rootReducer>>();

/** Creates the store of client state, and resolves once its saved state is restored. */
export async function openReduxStore(keyValueStorage: KeyValueStorage) {
  const appStore = await keyValueStorage.openStore('app');
  const storage = {
    getItem: async (key: string) => appStore.getItem(key),
    setItem: async (key: string, value: string) => appStore.setItem(key, value),
    removeItem: async (key: string) => appStore.removeItem(key),
  };
  const store = configureStore({
    reducer: persistReducer(
      { key: 'state', version: 1, storage, timeout: 0 },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        serializableCheck: { ignoredActions: [PERSIST] },
      }),
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  return store;
}
