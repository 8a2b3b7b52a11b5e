import { fetchServerStatus, type ServerStatus } from './serverApi';

const POLL_INTERVAL_MS = 2_000;

export type ConnectionState = ServerStatus | 'codeMissing' | 'codeExpired';

/** Reports each poll's result. Ends when `accessCode` is refused: repeats would block this client. */
export function pollConnection(
  accessCode: string,
  onResult: (state: ConnectionState) => void,
): void {
  setTimeout(() => {
    void fetchServerStatus(accessCode).then(status => {
      onResult(status === 'codeWrong' ? 'codeExpired' : status);
      if (status === 'connected' || status === 'unreachable') {
        pollConnection(accessCode, onResult);
      }
    });
  }, POLL_INTERVAL_MS);
}
