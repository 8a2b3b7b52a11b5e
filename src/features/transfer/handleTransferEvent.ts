import type { TransferEvent } from '../../services/TransferServer';
import type { AppThunk } from '../../store/types';
import { importAudioFile } from '../import/importAudioFile';
import { IMPORT_FAILURE_MESSAGES } from '../import/model';
import { SKIPPED_MESSAGE, UPLOAD_FAILURE_MESSAGES } from './model';
import { handleSocketLoss, stopTransfer } from './serverThunks';
import { selectUploads, uploadChanged } from './slice';

type EventOfType<Type extends TransferEvent['type']> = Extract<TransferEvent, { type: Type }>;

export function handleTransferEvent(event: TransferEvent): AppThunk {
  return async dispatch => {
    switch (event.type) {
      case 'uploadProgress':
        dispatch(recordProgress(event));
        break;
      case 'uploadDone':
        await dispatch(importUpload(event));
        break;
      case 'uploadFailed': {
        const { uploadId, name, reason } = event;
        dispatch(
          uploadChanged({
            uploadId,
            name,
            state: 'failed',
            message: UPLOAD_FAILURE_MESSAGES[reason],
          }),
        );
        break;
      }
      case 'serverStopped':
        await dispatch(event.reason === 'stopTimeout' ? stopTransfer() : handleSocketLoss());
        break;
    }
  };
}

function recordProgress(event: EventOfType<'uploadProgress'>): AppThunk<void> {
  return (dispatch, getState) => {
    const { uploadId, name, bytesReceived, bytesTotal } = event;
    const previous = selectUploads(getState()).find(upload => upload.uploadId === uploadId);
    const updatedAtMs = Date.now();
    const startedAtMs = previous?.state === 'receiving' ? previous.startedAtMs : updatedAtMs;
    dispatch(
      uploadChanged({
        uploadId,
        name,
        state: 'receiving',
        bytesReceived,
        bytesTotal,
        startedAtMs,
        updatedAtMs,
      }),
    );
  };
}

function importUpload({
  uploadId,
  name,
  path,
  mimeType,
  sizeBytes,
}: EventOfType<'uploadDone'>): AppThunk {
  return async (dispatch, _getState, { transferServer }) => {
    dispatch(uploadChanged({ uploadId, name, state: 'importing' }));
    const outcome = await dispatch(
      importAudioFile({ location: { kind: 'localCopy', path }, name, mimeType, sizeBytes }, 'wifi'),
    );
    if (outcome.status === 'imported') {
      dispatch(uploadChanged({ uploadId, name, state: 'done' }));
      transferServer.completeUpload(uploadId, null);
    } else if (outcome.status === 'skipped') {
      dispatch(uploadChanged({ uploadId, name, state: 'skipped' }));
      transferServer.completeUpload(uploadId, SKIPPED_MESSAGE);
    } else {
      const message = IMPORT_FAILURE_MESSAGES[outcome.reason];
      dispatch(uploadChanged({ uploadId, name, state: 'failed', message }));
      transferServer.completeUpload(uploadId, message);
    }
  };
}
