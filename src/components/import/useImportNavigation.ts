import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  audioFileToOpenChanged,
  selectAudioFileIdToOpen,
  selectImportProgress,
} from '../../features/import/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useOpenPlayer } from '../library/useOpenPlayer';
import { useOverlayMutex } from '../overlay/OverlayQueue';

/** For Library: returns to it when files are shared in, and opens Player for a single file. */
export function useImportNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openPlayer = useOpenPlayer();
  const overlayMutex = useOverlayMutex();
  const isImporting = useAppSelector(state => selectImportProgress(state) !== undefined);
  const audioFileId = useAppSelector(selectAudioFileIdToOpen);

  useEffect(() => {
    if (isImporting && !navigation.isFocused()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [isImporting, navigation]);

  useEffect(() => {
    if (audioFileId !== null) {
      dispatch(audioFileToOpenChanged(null));
      // Android would hide an open dialog under Player without closing it.
      void overlayMutex.waitForUnlock().then(() => {
        // A user who went elsewhere during a long copy is not interrupted.
        if (navigation.isFocused()) {
          openPlayer(audioFileId);
        }
      });
    }
  }, [audioFileId, dispatch, navigation, openPlayer, overlayMutex]);
}
