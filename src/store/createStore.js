import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { adaptersSlice } from './adaptersSlice';
import { commandFileSlice } from './commandFileSlice';
import { customItemsSlice } from './customItemsSlice';
import { dashboardsSlice } from './dashboardsSlice';
import { settingsSlice } from './settingsSlice';
import { vehiclesSlice } from './vehiclesSlice';

const rootReducer = combineSlices(
  settingsSlice,
  adaptersSlice,
  vehiclesSlice,
  dashboardsSlice,
  commandFileSlice,
  customItemsSlice,
);

/** Creates the store from `storage`. Rejects if the stored state cannot be read. */
export async function createStore(storage) {
  const persistConfig = {
    key: 'root',
    version: 1,
    storage,
    timeout: 0,
    stateReconciler: autoMergeLevel2,
  };
  // After a failed read redux-persist would overwrite the stored state with defaults.
  const storedState = await getStoredState(persistConfig);
  const store = configureStore({
    reducer: persistReducer(
      { ...persistConfig, getStoredState: async () => storedState },
      rootReducer,
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  await new Promise((resolve) => persistStore(store, null, resolve));
  return store;
}
