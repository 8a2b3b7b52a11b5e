import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';

export interface Notice {
  kind: 'info' | 'error';
  message: string;
}

interface NoticesState {
  /** Stays here until a screen shows it, so a failure in the background is not missed. */
  pendingNotice: Notice | null;
}

const initialState: NoticesState = { pendingNotice: null };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticePosted(state, action: PayloadAction<Notice>) {
      // A confirmation must not replace a failure that the user has not seen yet.
      if (action.payload.kind === 'error' || state.pendingNotice?.kind !== 'error') {
        state.pendingNotice = action.payload;
      }
    },
    noticeShown(state) {
      state.pendingNotice = null;
    },
  },
});

export const { noticePosted, noticeShown } = noticesSlice.actions;

export function selectPendingNotice(state: RootState): Notice | null {
  return state.notices.pendingNotice;
}
