import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import type { BackupArchive, BackupFailureReason, RestoreCounts } from './model';

export type BackupTask =
  | { status: 'backingUp' | 'restoring' }
  | { status: 'backupReady'; archive: BackupArchive }
  | { status: 'restored'; counts: RestoreCounts }
  | { status: 'backupFailed' | 'restoreFailed'; reason: BackupFailureReason };

interface BackupState {
  task: BackupTask | null;
}

const initialState: BackupState = { task: null };

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupTaskChanged(state, action: PayloadAction<BackupTask | null>) {
      state.task = action.payload;
    },
  },
});

export const { backupTaskChanged } = backupSlice.actions;

export function selectBackupTask(state: RootState): BackupTask | null {
  return state.backup.task;
}

export function selectIsBackupTaskRunning(state: RootState): boolean {
  const status = state.backup.task?.status;
  return status === 'backingUp' || status === 'restoring';
}
