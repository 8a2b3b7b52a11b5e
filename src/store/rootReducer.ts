import { combineSlices } from '@reduxjs/toolkit';
import { bookmarksSlice } from '../features/bookmarks/slice';
import { importSlice } from '../features/import/slice';
import { librarySlice } from '../features/library/slice';
import { lifecycleSlice } from '../features/lifecycle/slice';
import { markingSlice } from '../features/marking/slice';
import { memosSlice } from '../features/memos/slice';
import { noticesSlice } from '../features/notices/slice';
import { playbackSlice } from '../features/playback/slice';
import { settingsSlice } from '../features/settings/slice';

export const rootReducer = combineSlices(
  bookmarksSlice,
  importSlice,
  librarySlice,
  lifecycleSlice,
  markingSlice,
  memosSlice,
  noticesSlice,
  playbackSlice,
  settingsSlice,
);
