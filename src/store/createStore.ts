import {
  configureStore,
  type Reducer,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor, type Storage } from 'redux-persist';
import { api } from '../services/api';
import { createHttpClient } from '../services/httpClient';
import { connectionSlice } from './connectionSlice';
import { listingFormSlice } from './listingFormSlice';
import { offlineCacheSlice } from './offlineCacheSlice';
import { recentSearchesSlice } from './recentSearchesSlice';
import { sessionSlice } from './sessionSlice';

/** Raise it, and add a migration, whenever the shape of a persisted slice changes. */
const STORAGE_VERSION = 1;

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  connection: ReturnType<typeof connectionSlice.reducer>;
  listingForm: ReturnType<typeof listingFormSlice.reducer>;
  offlineCache: ReturnType<typeof offlineCacheSlice.reducer>;
  recentSearches: ReturnType<typeof recentSearchesSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
}

export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(
  apiBaseUrl: string,
  storage: Storage,
): { store: AppStore; persistor: Persistor } {
  function persistSlice<State>(slice: { name: string; reducer: Reducer<State> }): Reducer<State> {
    // No timeout: after one, redux-persist would overwrite the stored state with the initial one.
    const config = { key: slice.name, version: STORAGE_VERSION, storage, timeout: 0 };
    return persistReducer(config, slice.reducer) as Reducer<State>;
  }

  const reducer = {
    api: api.reducer,
    connection: connectionSlice.reducer,
    listingForm: persistSlice(listingFormSlice),
    offlineCache: persistSlice(offlineCacheSlice),
    recentSearches: persistSlice(recentSearchesSlice),
    session: persistSlice(sessionSlice),
  };
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: createHttpClient(apiBaseUrl) },
        // redux-persist's actions and upload requests carry functions.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
  const persistor = persistStore(store, null, () => restoreOfflineCache(store));
  return { store, persistor };
}

function restoreOfflineCache(store: AppStore): void {
  const entries = store
    .getState()
    .offlineCache.entries.filter(entry => entry.endpointName in api.endpoints)
    .map(({ endpointName, arg, json }) => ({
      endpointName,
      arg,
      value: JSON.parse(json) as unknown,
    }));
  // The base `api` has no endpoint types; each service file injects its own.
  store.dispatch(api.util.upsertQueryEntries(entries as never[]));
}
