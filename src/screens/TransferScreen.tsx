import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { Callout } from '../components/Callout';
import { Footnote } from '../components/Footnote';
import { ConfirmDialog } from '../components/overlay/ConfirmDialog';
import { Screen } from '../components/Screen';
import { ScreenFooter } from '../components/ScreenFooter';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollBody } from '../components/ScrollBody';
import { SectionHeading } from '../components/SectionHeading';
import { AddressCard } from '../components/transfer/AddressCard';
import { UploadRow } from '../components/transfer/UploadRow';
import { startTransfer, stopTransfer } from '../features/transfer/serverThunks';
import {
  selectIsTransferActive,
  selectReceivingCount,
  selectTransferSession,
} from '../features/transfer/slice';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { formatCount } from '../utils/formatCount';

export function TransferScreen({ navigation }: ScreenProps<'Transfer'>): ReactElement {
  const dispatch = useAppDispatch();
  const { state, uploads } = useAppSelector(selectTransferSession);
  const isActive = useAppSelector(selectIsTransferActive);
  const receivingCount = useAppSelector(selectReceivingCount);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const isRunning = state === 'running';

  useEffect(() => {
    void dispatch(startTransfer());
    return () => void dispatch(stopTransfer());
  }, [dispatch]);

  usePreventRemove(receivingCount > 0, ({ data }) => setLeaveAction(data.action));

  return (
    <Screen>
      <ScreenHeader title="Wi-Fi Transfer" onBack={() => navigation.goBack()} />
      <ScrollBody>
        <AddressCard />
        {(isRunning || uploads.length > 0) && <SectionHeading title="Incoming files" />}
        {isRunning && uploads.length === 0 && (
          <Callout
            icon="audio"
            tone="surface"
            message="No files yet. Your computer must be on the same Wi-Fi as this phone."
          />
        )}
        {uploads.map(upload => (
          <UploadRow key={upload.uploadId} upload={upload} />
        ))}
      </ScrollBody>
      <ScreenFooter>
        {isRunning && <Footnote text="Keep this screen open until your files arrive" />}
        {isRunning && (
          <Button
            label="Stop"
            icon="stop"
            tone="neutral"
            onPress={() => void dispatch(stopTransfer())}
          />
        )}
        {!isActive && (
          <Button label="Start again" icon="wifi" onPress={() => void dispatch(startTransfer())} />
        )}
      </ScreenFooter>

      {leaveAction && (
        <ConfirmDialog
          title="Stop the transfer?"
          message={`Leaving stops the transfer, with ${formatCount(receivingCount, 'file')} still arriving. Files already added stay in your library.`}
          confirmLabel="Stop and leave"
          onConfirm={() => navigation.dispatch(leaveAction)}
          onClosed={() => setLeaveAction(null)}
        />
      )}
    </Screen>
  );
}
