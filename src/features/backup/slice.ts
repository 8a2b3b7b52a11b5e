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
  /** Not a task status, because a task shows a sheet, which would conflict with the iOS picker. */
  isSaving: boolean;
}

const initialState: BackupState = { task: null, isSaving: false };

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupTaskChanged(state, action: PayloadAction<BackupTask | null>) {
      state.task = action.payload;
    },
    isSavingChanged(state, action: PayloadAction<boolean>) {
      state.isSaving = action.payload;
    },
  },
});

export const { backupTaskChanged, isSavingChanged } = backupSlice.actions;

export function selectBackupTask(state: RootState): BackupTask | null {
  return state.backup.task;
}

export function selectIsBackupTaskRunning(state: RootState): boolean {
  const status = state.backup.task?.status;
  return status === 'backingUp' || status === 'restoring';
}

/** Android copies the archive after its picker has closed, while the app is on screen. */
export function selectIsSavingBackup(state: RootState): boolean {
  return state.backup.isSaving;
}
