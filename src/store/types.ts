import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { SerializedDatabase } from '../database/serializedDatabase';
import type { PositionTracker } from '../features/playback/positionTracker';
import type { StoragePaths } from '../features/storage/paths';
import type { Services } from '../services/Services';
import type { rootReducer } from './rootReducer';
import type { StateObserver } from './stateObserver';

export type RootState = ReturnType<typeof rootReducer>;

/** The device's services, plus the objects that exist once per store. */
export interface ThunkServices extends Services {
  database: SerializedDatabase;
  paths: StoragePaths;
  peakExtractionMutex: Mutex;
  positionTracker: PositionTracker;
  stateObserver: StateObserver<RootState>;
  transferMutex: Mutex;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  positionTracker: PositionTracker;
}
