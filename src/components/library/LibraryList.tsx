import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectLibraryEntries } from '../../features/library/slice';
import { useAppSelector } from '../../store/hooks';
import { LibraryRow, type FileAction } from './LibraryRow';

export function LibraryList({
  onAction,
}: {
  onAction: (action: FileAction) => void;
}): ReactElement {
  const entries = useAppSelector(selectLibraryEntries);
  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.audioFile.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <LibraryRow entry={item} onAction={onAction} />}
    />
  );
}

const styles = StyleSheet.create({
  // Lets the last row scroll clear of the floating Import button and the home bar.
  content: { paddingBottom: 112 },
});
