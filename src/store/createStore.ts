import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { createSerializedDatabase } from '../database/serializedDatabase';
import { createPositionTracker } from '../features/playback/positionTracker';
import { createStoragePaths } from '../features/storage/paths';
import type { Services } from '../services/Services';
import { attachListeners } from './attachListeners';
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
    transferMutex: new Mutex(),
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

  attachListeners(store.dispatch, thunkServices);
  return { ...store, positionTracker: thunkServices.positionTracker };
}
