import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BoundAddress } from '../../services/TransferServer';
import type { RootState } from '../../store/types';
import { DEFAULT_PORT, type TransferState, type Upload } from './model';

interface TransferSession extends BoundAddress {
  state: TransferState;
  /** Lasts from the user's start to their stop, through any rebinding. */
  accessCode: string;
  /** When the session ends, if the app stays in the background. */
  backgroundDeadlineMs: number | null;
  uploads: Upload[];
}

const initialState: TransferSession = {
  state: 'stopped',
  address: '',
  port: DEFAULT_PORT,
  accessCode: '',
  backgroundDeadlineMs: null,
  uploads: [],
};

export const transferSlice = createSlice({
  name: 'transfer',
  initialState,
  reducers: {
    sessionStarted({ uploads }, action: PayloadAction<string>) {
      const unfinishedUploads = uploads.filter(upload => upload.state === 'importing');
      return {
        ...initialState,
        state: 'starting',
        accessCode: action.payload,
        uploads: unfinishedUploads,
      };
    },
    serverBound(session, action: PayloadAction<BoundAddress>) {
      return { ...session, ...action.payload, state: 'running' };
    },
    transferStateChanged(session, action: PayloadAction<Exclude<TransferState, 'running'>>) {
      session.state = action.payload;
    },
    backgroundDeadlineChanged(session, action: PayloadAction<number | null>) {
      session.backgroundDeadlineMs = action.payload;
    },
    uploadChanged(session, { payload: upload }: PayloadAction<Upload>) {
      const index = session.uploads.findIndex(({ uploadId }) => uploadId === upload.uploadId);
      if (index === -1) {
        session.uploads.unshift(upload);
      } else {
        session.uploads[index] = upload;
      }
    },
  },
});

export const {
  sessionStarted,
  serverBound,
  transferStateChanged,
  backgroundDeadlineChanged,
  uploadChanged,
} = transferSlice.actions;

export function selectTransferSession(state: RootState): TransferSession {
  return state.transfer;
}

export function selectIsTransferActive(state: RootState): boolean {
  return state.transfer.state !== 'stopped' && state.transfer.state !== 'error';
}

export function selectUploads(state: RootState): Upload[] {
  return state.transfer.uploads;
}

export function selectReceivingCount(state: RootState): number {
  return state.transfer.uploads.filter(upload => upload.state === 'receiving').length;
}
