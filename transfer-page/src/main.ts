import { attachCodeForm, renderCodeForm } from './codeForm';
import { attachDropZone } from './dropZone';
import { type ConnectionState, pollConnection } from './pollConnection';
import { Upload } from './Upload';
import { UploadQueue } from './UploadQueue';
import { appendUploadRow } from './uploadRow';

const queue = new UploadQueue();

function applyConnectionState(accessCode: string, state: ConnectionState): void {
  document.documentElement.dataset.connection = state;
  if (state === 'connected') {
    queue.resumeQueue(accessCode);
    return;
  }
  queue.pauseQueue();
  if (state !== 'unreachable' && state !== 'blocked') {
    renderCodeForm(state);
  }
}

function startSession(accessCode: string, state: ConnectionState): void {
  applyConnectionState(accessCode, state);
  if (state === 'connected') {
    history.replaceState(null, '', `/${accessCode}`);
    pollConnection(accessCode, polledState => applyConnectionState(accessCode, polledState));
  }
}

attachCodeForm(startSession);

attachDropZone(files => {
  for (const file of files) {
    const upload = new Upload(file);
    appendUploadRow(upload);
    queue.addUpload(upload);
  }
});

window.addEventListener('beforeunload', event => {
  if (queue.hasUnfinishedUploads()) {
    event.preventDefault();
  }
});

// The server writes the initial state into the document, so that a wrong address counts only once.
startSession(
  location.pathname.split('/')[1] ?? '',
  document.documentElement.dataset.connection as ConnectionState,
);
