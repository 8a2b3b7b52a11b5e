import type { AppThunk } from '../../store/types';
import { reportFailure } from '../notices/thunks';
import type { Settings } from './model';
import { queryStoredSettings, upsertSetting } from './repository';
import { settingsChanged } from './slice';

export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { database, transcriber }) => {
    const storedSettings = await queryStoredSettings(database);
    dispatch(
      settingsChanged({ transcriptLocale: transcriber.getDeviceLocale(), ...storedSettings }),
    );
  };
}

export function changeSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): AppThunk {
  return async (dispatch, _getState, { database }) => {
    try {
      await upsertSetting(database, name, value);
      dispatch(settingsChanged({ [name]: value }));
    } catch (error) {
      dispatch(
        reportFailure("The setting wasn't saved. Free up some storage and try again.", error),
      );
    }
  };
}

export function openSystemSettings(): AppThunk {
  return async (dispatch, _getState, { permissions }) => {
    try {
      await permissions.openSystemSettings();
    } catch (error) {
      dispatch(reportFailure("Settings didn't open. Open it from your home screen.", error));
    }
  };
}
