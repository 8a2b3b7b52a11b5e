import { combineSlices } from '@reduxjs/toolkit';
import { backupSlice } from '../features/backup/slice';
import { bookmarksSlice } from '../features/bookmarks/slice';
import { importSlice } from '../features/import/slice';
import { librarySlice } from '../features/library/slice';
import { lifecycleSlice } from '../features/lifecycle/slice';
import { markingSlice } from '../features/marking/slice';
import { memosSlice } from '../features/memos/slice';
import { noticesSlice } from '../features/notices/slice';
import { playbackSlice } from '../features/playback/slice';
import { recordingSlice } from '../features/recording/slice';
import { settingsSlice } from '../features/settings/slice';
import { transcriptionSlice } from '../features/transcription/slice';
import { transferSlice } from '../features/transfer/slice';

export const rootReducer = combineSlices(
  backupSlice,
  bookmarksSlice,
  importSlice,
  librarySlice,
  lifecycleSlice,
  markingSlice,
  memosSlice,
  noticesSlice,
  playbackSlice,
  recordingSlice,
  settingsSlice,
  transcriptionSlice,
  transferSlice,
);
