import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, type Bookmark } from '../../features/bookmarks/model';
import { editBookmark, saveEditedBookmarks } from '../../features/bookmarks/thunks';
import { stopMemo } from '../../features/memos/thunks';
import { releasePlayedRange } from '../../features/playback/transportThunks';
import { useAppDispatch } from '../../store/hooks';
import { spacing, typography } from '../../theme';
import { MemoList } from '../memos/MemoList';
import { TextField } from '../TextField';
import { TimesCard } from './TimesCard';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

// The label and padding around the note's text, which must also fit above the keyboard.
const NOTE_FRAME_HEIGHT = 72;
const MINIMUM_NOTE_HEIGHT = 66;

interface BookmarkFormProps {
  bookmark: Bookmark;
  durationMs: number;
  /** Scrolls with the form, above it. */
  header: ReactNode;
}

export function BookmarkForm({ bookmark, durationMs, header }: BookmarkFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { viewportHeight, onViewportLayout, onFieldLayout, onFieldFocusChange } =
    useFocusedFieldScroll(scrollRef);

  useEffect(
    () => () => {
      void dispatch(saveEditedBookmarks());
      void dispatch(stopMemo());
      dispatch(releasePlayedRange());
    },
    [dispatch],
  );

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onLayout={onViewportLayout}
    >
      {header}
      <TimesCard bookmark={bookmark} durationMs={durationMs} />
      <View onLayout={event => onFieldLayout('title', event)}>
        <TextField
          label="Title"
          placeholder="Untitled"
          value={bookmark.title}
          maxLength={MAX_TITLE_LENGTH}
          backgroundColor="surface"
          returnKeyType="done"
          style={bookmark.title !== '' && styles.title}
          onChangeText={title => void dispatch(editBookmark(bookmark.id, { title }))}
          onFocusChange={isFocused => onFieldFocusChange('title', isFocused)}
        />
      </View>
      <View onLayout={event => onFieldLayout('note', event)}>
        <TextField
          multiline
          label="Note"
          placeholder="What matters here?"
          value={bookmark.note}
          maxLength={MAX_NOTE_LENGTH}
          backgroundColor="surface"
          style={[
            styles.note,
            {
              maxHeight: Math.max(viewportHeight - NOTE_FRAME_HEIGHT, MINIMUM_NOTE_HEIGHT),
            },
          ]}
          onChangeText={note => void dispatch(editBookmark(bookmark.id, { note }))}
          onFocusChange={isFocused => onFieldFocusChange('note', isFocused)}
        />
      </View>
      <MemoList bookmarkId={bookmark.id} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  title: { fontFamily: typography.bodyStrong.style.fontFamily },
  note: { minHeight: MINIMUM_NOTE_HEIGHT, lineHeight: typography.body.style.lineHeight },
});
