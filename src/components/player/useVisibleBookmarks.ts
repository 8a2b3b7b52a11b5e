import { useIsFocused } from '@react-navigation/native';
import type { Bookmark } from '../../features/bookmarks/model';
import { selectBookmarks } from '../../features/bookmarks/slice';
import { useAppSelector } from '../../store/hooks';

/** Keeps the last value under another screen, so that typing there does not redraw Player. */
export function useVisibleBookmarks(): Bookmark[] {
  const isFocused = useIsFocused();
  return useAppSelector(selectBookmarks, (previous, next) => !isFocused || previous === next);
}
