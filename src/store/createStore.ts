import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { createSerializedDatabase } from '../database/serializedDatabase';
import { attachBookmarkListeners } from '../features/bookmarks/listeners';
import { attachImportListeners } from '../features/import/listeners';
import { attachLifecycleListeners } from '../features/lifecycle/listeners';
import { attachPlaybackListeners } from '../features/playback/listeners';
import { createPositionTracker } from '../features/playback/positionTracker';
import { createStoragePaths } from '../features/storage/paths';
import type { Services } from '../services/Services';
import { rootReducer } from './rootReducer';
import { createStateObserver } from './stateObserver';
import type { AppStore, ThunkServices } from './types';

export function createStore(services: Services): AppStore {
  const thunkServices: ThunkServices = {
    ...services,
    database: createSerializedDatabase(services.database),
    paths: createStoragePaths(services.fileStorage, services.secureRandom.generateUuid()),
    peakExtractionMutex: new Mutex(),
    positionTracker: createPositionTracker(),
    stateObserver: createStateObserver(() => store),
  };

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkServices },
        // Both development checks walk the whole state, thousands of bookmarks, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  // Attached here, not in a component, because Android unmounts App while playback continues.
  attachLifecycleListeners(store.dispatch, thunkServices);
  attachPlaybackListeners(store.dispatch, thunkServices);
  attachBookmarkListeners(store.dispatch, thunkServices);
  attachImportListeners(store.dispatch, thunkServices);

  return { ...store, positionTracker: thunkServices.positionTracker };
}
