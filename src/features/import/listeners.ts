import type { AppDispatch, ThunkServices } from '../../store/types';
import { importIncomingFiles } from './thunks';

export function attachImportListeners(
  dispatch: AppDispatch,
  { incomingFiles }: ThunkServices,
): void {
  incomingFiles.subscribe(() => void dispatch(importIncomingFiles()));
}
