import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { openAudioFile } from '../../features/playback/loadThunks';
import { useAppDispatch } from '../../store/hooks';

export function useOpenPlayer(): (audioFileId: string, positionMs?: number) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    (audioFileId, positionMs) => {
      Keyboard.dismiss();
      void dispatch(openAudioFile(audioFileId, positionMs));
      navigation.navigate('Player');
    },
    [dispatch, navigation],
  );
}
