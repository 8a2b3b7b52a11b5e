import { useEffect, useState, type ReactElement } from 'react';
import type { RecordingSession } from '../../features/recording/model';
import { recordingSessionChanged, selectRecordingSession } from '../../features/recording/slice';
import {
  discardRecording,
  saveStoppedRecording,
  stopAndSaveRecording,
} from '../../features/recording/thunks';
import { openSystemSettings } from '../../features/settings/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AnnouncedText } from '../AnnouncedText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../overlay/Sheet';
import { SheetMessage } from '../overlay/SheetMessage';
import { useOverlay } from '../overlay/useOverlay';
import { RECORDER_MESSAGES } from './recorderMessages';
import { RecordingDisplay } from './RecordingDisplay';

export function MemoRecorderSheet(): ReactElement | null {
  const session = useAppSelector(selectRecordingSession);
  return session && session.status !== 'requestingPermission' ? (
    <SessionSheet session={session} />
  ) : null;
}

function SessionSheet({ session }: { session: RecordingSession }): ReactElement {
  const dispatch = useAppDispatch();
  const overlay = useOverlay(() => dispatch(recordingSessionChanged(null)));
  const { closeOverlay } = overlay;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { status } = session;
  const message = RECORDER_MESSAGES[status];
  const hasUnsavedRecording = status === 'recording' || status === 'saveFailed';

  useEffect(() => {
    if (status === 'finished') {
      closeOverlay();
    }
  }, [closeOverlay, status]);

  // The scrim and the back button never close the sheet over an unsaved recording.
  function handleCloseRequest(): void {
    if (hasUnsavedRecording) {
      setIsConfirmingDiscard(false);
    } else if (message) {
      closeOverlay();
    }
  }

  function renderActions(): ReactElement {
    if (hasUnsavedRecording && isConfirmingDiscard) {
      return (
        <>
          <AnnouncedText role="alert" text="Discard this recording?" variant="control" isCentered />
          <ButtonRow>
            <Button label="Cancel" tone="neutral" onPress={() => setIsConfirmingDiscard(false)} />
            <Button
              label="Discard"
              tone="error"
              onPress={() => void dispatch(discardRecording())}
            />
          </ButtonRow>
        </>
      );
    }
    if (message && !hasUnsavedRecording) {
      return (
        <ButtonRow>
          <Button label="Close" tone="neutral" onPress={() => closeOverlay()} />
          {status === 'permissionDenied' && (
            <Button
              label="Open Settings"
              onPress={() => closeOverlay(() => void dispatch(openSystemSettings()))}
            />
          )}
        </ButtonRow>
      );
    }
    return (
      <ButtonRow>
        <Button
          label="Discard"
          tone="neutral"
          disabled={!hasUnsavedRecording}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        {status === 'saveFailed' ? (
          <Button
            label="Try again"
            icon="retry"
            onPress={() => void dispatch(saveStoppedRecording())}
          />
        ) : (
          <Button
            label="Stop & Save"
            icon="stop"
            disabled={!hasUnsavedRecording}
            onPress={() => void dispatch(stopAndSaveRecording('finished'))}
          />
        )}
      </ButtonRow>
    );
  }

  return (
    <Sheet
      overlay={overlay}
      footer={renderActions()}
      // On iOS a scroll gesture pauses the recorder's progress, which looks like an interruption.
      isScrollEnabled={status !== 'recording'}
      onRequestClose={handleCloseRequest}
    >
      {message ? <SheetMessage {...message} /> : <RecordingDisplay {...session} />}
    </Sheet>
  );
}
