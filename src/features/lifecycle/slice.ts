import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LifecycleState } from '../../services/AppLifecycle';
import type { RootState } from '../../store/types';

type StartupStatus = 'starting' | 'ready' | 'failed';

interface AppLifecycleState {
  startupStatus: StartupStatus;
  isInForeground: boolean;
}

const initialState: AppLifecycleState = { startupStatus: 'starting', isInForeground: true };

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState,
  reducers: {
    startupStatusChanged(state, action: PayloadAction<StartupStatus>) {
      state.startupStatus = action.payload;
    },
    lifecycleStateChanged(state, action: PayloadAction<LifecycleState>) {
      state.isInForeground = action.payload === 'foreground';
    },
  },
});

export const { startupStatusChanged, lifecycleStateChanged } = lifecycleSlice.actions;

export function selectStartupStatus(state: RootState): StartupStatus {
  return state.lifecycle.startupStatus;
}

export function selectIsAppReady(state: RootState): boolean {
  return state.lifecycle.startupStatus === 'ready';
}

export function selectIsInForeground(state: RootState): boolean {
  return state.lifecycle.isInForeground;
}
