import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import { DEFAULT_SETTINGS, type Settings } from './model';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;

export function selectSettings(state: RootState): Settings {
  return state.settings;
}
