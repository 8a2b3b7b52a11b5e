import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { ImportProgressCard } from '../components/import/ImportProgressCard';
import { ImportSheet } from '../components/import/ImportSheet';
import { useImportNavigation } from '../components/import/useImportNavigation';
import { EmptyLibrary } from '../components/library/EmptyLibrary';
import { FileActionDialog } from '../components/library/FileActionDialog';
import { ImportButton } from '../components/library/ImportButton';
import { LibraryList } from '../components/library/LibraryList';
import type { FileAction } from '../components/library/LibraryRow';
import { MiniPlayer } from '../components/library/MiniPlayer';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SearchField } from '../components/search/SearchField';
import { SearchResults } from '../components/search/SearchResults';
import { useIsKeyboardVisible } from '../components/useIsKeyboardVisible';
import { selectImportProgress } from '../features/import/slice';
import { selectLibraryEntries } from '../features/library/slice';
import type { ScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const hasFiles = useAppSelector(state => selectLibraryEntries(state).length > 0);
  const importProgress = useAppSelector(selectImportProgress);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [query, setQuery] = useState('');
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [fileAction, setFileAction] = useState<FileAction | null>(null);
  const isSearching = query.trim() !== '';
  useImportNavigation();

  // An empty library has no search field, and a hidden query would filter the next import.
  if (!hasFiles && query !== '') {
    setQuery('');
  }

  return (
    <Screen>
      <ScreenHeader title="Library">
        <IconButton
          label="Settings"
          icon="settings"
          iconSize={24}
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      {hasFiles && <SearchField query={query} onChangeQuery={setQuery} />}
      {importProgress && <ImportProgressCard {...importProgress} />}
      {!hasFiles && !importProgress && <EmptyLibrary onImport={() => setIsChoosingSource(true)} />}
      {hasFiles && (
        <View style={styles.list}>
          {isSearching ? (
            <SearchResults query={query.trim()} onAction={setFileAction} />
          ) : (
            <LibraryList onAction={setFileAction} />
          )}
          {!isSearching && !isKeyboardVisible && (
            <ImportButton onPress={() => setIsChoosingSource(true)} />
          )}
        </View>
      )}
      {!isKeyboardVisible && <MiniPlayer />}

      {isChoosingSource && <ImportSheet onClosed={() => setIsChoosingSource(false)} />}
      {fileAction && <FileActionDialog action={fileAction} onClosed={() => setFileAction(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
