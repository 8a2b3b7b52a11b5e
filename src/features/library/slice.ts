import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import { bookmarkAdded, bookmarkRemoved } from '../bookmarks/slice';
import { selectIsUnplayable, selectOpenAudioFileId } from '../playback/slice';
import type { AudioFile, LibraryEntry } from './model';

interface LibraryState {
  /** The most recently opened or imported first. */
  entries: LibraryEntry[];
}

type AudioFileChange = Pick<AudioFile, 'id' | 'title'> | Pick<AudioFile, 'id' | 'lastPositionMs'>;

const initialState: LibraryState = { entries: [] };

function findEntry(state: LibraryState, audioFileId: string): LibraryEntry | undefined {
  return state.entries.find(entry => entry.audioFile.id === audioFileId);
}

function addToBookmarkCount(state: LibraryState, audioFileId: string, difference: number): void {
  const entry = findEntry(state, audioFileId);
  if (entry) {
    entry.bookmarkCount += difference;
  }
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoaded(state, action: PayloadAction<LibraryEntry[]>) {
      state.entries = action.payload;
    },
    audioFileAdded(state, action: PayloadAction<AudioFile>) {
      state.entries.unshift({ audioFile: action.payload, bookmarkCount: 0 });
    },
    audioFileChanged(state, action: PayloadAction<AudioFileChange>) {
      const entry = findEntry(state, action.payload.id);
      if (entry) {
        Object.assign(entry.audioFile, action.payload);
      }
    },
    lastOpenedAtChanged(state, action: PayloadAction<Pick<AudioFile, 'id' | 'lastOpenedAt'>>) {
      const entry = findEntry(state, action.payload.id);
      if (entry) {
        entry.audioFile.lastOpenedAt = action.payload.lastOpenedAt;
        state.entries = [entry, ...state.entries.filter(otherEntry => otherEntry !== entry)];
      }
    },
    audioFileRemoved(state, action: PayloadAction<string>) {
      state.entries = state.entries.filter(entry => entry.audioFile.id !== action.payload);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(bookmarkAdded, (state, action) => {
        addToBookmarkCount(state, action.payload.audioFileId, 1);
      })
      .addCase(bookmarkRemoved, (state, action) => {
        addToBookmarkCount(state, action.payload.audioFileId, -1);
      });
  },
});

export const {
  libraryLoaded,
  audioFileAdded,
  audioFileChanged,
  lastOpenedAtChanged,
  audioFileRemoved,
} = librarySlice.actions;

export function selectLibraryEntries(state: RootState): LibraryEntry[] {
  return state.library.entries;
}

export function selectAudioFile(state: RootState, audioFileId: string): AudioFile | undefined {
  return findEntry(state.library, audioFileId)?.audioFile;
}

export function selectOpenAudioFile(state: RootState): AudioFile | undefined {
  const audioFileId = selectOpenAudioFileId(state);
  return audioFileId === null ? undefined : selectAudioFile(state, audioFileId);
}

export function selectPlayableAudioFile(state: RootState): AudioFile | undefined {
  return selectIsUnplayable(state) ? undefined : selectOpenAudioFile(state);
}
