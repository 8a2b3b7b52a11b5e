import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectStartupStatus } from '../../features/lifecycle/slice';
import { startApp } from '../../features/lifecycle/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Screen } from '../Screen';
import { Spinner } from '../Spinner';
import { FailureScreen } from './FailureScreen';

/** Renders `children` once the library is open. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectStartupStatus);

  if (status === 'failed') {
    return (
      <FailureScreen
        title="Your library couldn't be opened"
        message="Nothing has been deleted. Check that this phone has free storage and the latest Hearmark, then try again."
        onRetry={() => void dispatch(startApp())}
      />
    );
  }
  if (status === 'starting') {
    return (
      <Screen>
        <View style={styles.starting}>
          <AppText variant="headline">Hearmark</AppText>
          <Spinner label="Opening your library" />
        </View>
      </Screen>
    );
  }
  return children;
}

const styles = StyleSheet.create({
  starting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
