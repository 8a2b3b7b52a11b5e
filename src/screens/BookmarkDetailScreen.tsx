import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { BookmarkForm } from '../components/bookmark-detail/BookmarkForm';
import { BookmarkStepper } from '../components/bookmark-detail/BookmarkStepper';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { ScreenFooter } from '../components/ScreenFooter';
import { ScreenHeader } from '../components/ScreenHeader';
import { useIsKeyboardVisible } from '../components/useIsKeyboardVisible';
import { useIsShortScreen } from '../components/useIsShortScreen';
import { deleteBookmark } from '../features/bookmarks/deletionThunks';
import { selectBookmark } from '../features/bookmarks/slice';
import { copyBookmark } from '../features/export/thunks';
import { selectOpenAudioFile } from '../features/library/slice';
import { startRecording } from '../features/recording/thunks';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';

export function BookmarkDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookmarkDetail'>): ReactElement {
  const dispatch = useAppDispatch();
  const { bookmarkId } = route.params;
  const bookmark = useAppSelector(state => selectBookmark(state, bookmarkId));
  const durationMs = useAppSelector(state => selectOpenAudioFile(state)?.durationMs);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const isDeleted = bookmark === undefined;

  useEffect(() => {
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (isDeleted || durationMs === undefined) {
    return (
      <Screen>
        <ScreenHeader title="Bookmark" onBack={() => navigation.goBack()} />
      </Screen>
    );
  }
  const stepper = (
    <BookmarkStepper
      bookmarkId={bookmarkId}
      onSelect={nextId => navigation.setParams({ bookmarkId: nextId })}
    />
  );
  return (
    <Screen>
      <ScreenHeader title="Bookmark" onBack={() => navigation.goBack()}>
        {isKeyboardVisible ? (
          <Button label="Done" size="chip" tone="link" onPress={() => Keyboard.dismiss()} />
        ) : (
          <>
            <IconButton
              label="Copy"
              icon="copy"
              onPress={() => void dispatch(copyBookmark(bookmark))}
            />
            <IconButton
              label="Delete Bookmark"
              icon="delete"
              onPress={() => void dispatch(deleteBookmark(bookmarkId))}
            />
          </>
        )}
      </ScreenHeader>
      <BookmarkForm
        key={bookmarkId}
        bookmark={bookmark}
        durationMs={durationMs}
        header={isShortScreen && stepper}
      />
      {!isKeyboardVisible && (
        <ScreenFooter>
          <ButtonRow>
            {!isShortScreen && stepper}
            <Button
              label="Record Memo"
              icon="microphone"
              onPress={() => void dispatch(startRecording(bookmarkId))}
            />
          </ButtonRow>
        </ScreenFooter>
      )}
    </Screen>
  );
}
