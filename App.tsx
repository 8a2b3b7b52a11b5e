import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { NoticeHost } from './src/components/app/NoticeHost';
import { RenderErrorBoundary } from './src/components/app/RenderErrorBoundary';
import { StartupGate } from './src/components/app/StartupGate';
import { BackupSheet } from './src/components/backup/BackupSheet';
import { ImportDialogs } from './src/components/import/ImportDialogs';
import { OverlayQueue } from './src/components/overlay/OverlayQueue';
import { MemoRecorderSheet } from './src/components/recorder/MemoRecorderSheet';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { AppStore } from './src/store/types';
import { useIsDarkMode } from './src/theme';

interface AppProps {
  store: AppStore;
  /** The safe area for the first frame. If null, rendering waits until it has been measured. */
  initialMetrics: Metrics | null;
}

export function App({ store, initialMetrics }: AppProps): ReactElement {
  const isDark = useIsDarkMode();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <Provider store={store}>
          <RenderErrorBoundary>
            <StartupGate>
              <OverlayQueue>
                <AppNavigator />
                <ImportDialogs />
                <MemoRecorderSheet />
                <BackupSheet />
              </OverlayQueue>
              <NoticeHost />
            </StartupGate>
          </RenderErrorBoundary>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
