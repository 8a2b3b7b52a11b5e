import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { discardBackup, saveBackup, shareBackup } from '../../features/backup/backupThunks';
import {
  backupTaskChanged,
  selectBackupTask,
  selectIsBackupTaskRunning,
  type BackupTask,
} from '../../features/backup/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../overlay/Sheet';
import { SheetMessage } from '../overlay/SheetMessage';
import { useOverlay } from '../overlay/useOverlay';
import { Spinner } from '../Spinner';
import { describeBackupTask } from './describeBackupTask';

export function BackupSheet(): ReactElement | null {
  const task = useAppSelector(selectBackupTask);
  return task && <TaskSheet task={task} />;
}

function TaskSheet({ task }: { task: BackupTask }): ReactElement {
  const dispatch = useAppDispatch();
  const isRunning = useAppSelector(selectIsBackupTaskRunning);
  const overlay = useOverlay(() => dispatch(backupTaskChanged(null)));

  function closeAndDispatch(thunk: AppThunk): void {
    overlay.closeOverlay(() => void dispatch(thunk));
  }

  // A stray tap must not throw away a backup that took minutes to make.
  function handleCloseRequest(): void {
    if (!isRunning && task.status !== 'backupReady') {
      overlay.closeOverlay();
    }
  }

  function renderActions(): ReactElement {
    if (isRunning) {
      return (
        <View style={styles.spinner}>
          <Spinner label="In progress" />
        </View>
      );
    }
    if (task.status !== 'backupReady') {
      return <Button label="Close" tone="neutral" onPress={handleCloseRequest} />;
    }
    return (
      <>
        <Button
          label="Save to Files"
          icon="files"
          onPress={() => closeAndDispatch(saveBackup(task.archive))}
        />
        <ButtonRow>
          <Button
            label="Discard"
            tone="neutral"
            onPress={() => closeAndDispatch(discardBackup())}
          />
          <Button
            label="Share"
            icon="export"
            tone="primaryTonal"
            onPress={() => closeAndDispatch(shareBackup(task.archive))}
          />
        </ButtonRow>
      </>
    );
  }

  return (
    <Sheet overlay={overlay} footer={renderActions()} onRequestClose={handleCloseRequest}>
      <SheetMessage {...describeBackupTask(task)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { paddingBottom: spacing.xl },
});
