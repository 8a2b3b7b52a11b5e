import { describeStatus } from './describeStatus';
import { getElement } from './getElement';
import type { Upload } from './Upload';
import { isUnfinished, type UploadStatus } from './uploadStatus';

const ICON_NAMES: Record<UploadStatus['kind'], string> = {
  queued: 'clock',
  uploading: 'waveform',
  importing: 'waveform',
  deferred: 'phone',
  done: 'check',
  cancelled: 'close',
  failed: 'alert',
};

function getPercentage(status: UploadStatus): number | null {
  if (status.kind === 'uploading') {
    return Math.floor(status.sentFraction * 100);
  }
  return status.kind === 'importing' ? 100 : null;
}

function getAction(status: UploadStatus): 'Cancel' | 'Retry' | null {
  if (status.kind === 'queued' || status.kind === 'uploading') {
    return 'Cancel';
  }
  const isRetryable =
    status.kind === 'cancelled' || (status.kind === 'failed' && status.isRetryable);
  return isRetryable ? 'Retry' : null;
}

function renderRow(row: HTMLLIElement, { file, status }: Upload): void {
  row.dataset.status = status.kind;
  getElement('use', SVGUseElement, row).setAttribute('href', `#icon-${ICON_NAMES[status.kind]}`);
  getElement('.row-detail', HTMLElement, row).textContent = describeStatus(status, file.size);

  const percentage = getPercentage(status);
  getElement('.row-percentage', HTMLElement, row).textContent =
    percentage === null ? '' : `${percentage}%`;
  const progress = getElement('progress', HTMLProgressElement, row);
  progress.hidden = percentage === null;
  progress.value = percentage ?? 0;

  // One button serves both actions, so that it keeps the keyboard focus when the action changes.
  const action = getAction(status);
  const button = getElement('button', HTMLButtonElement, row);
  button.hidden = action === null;
  if (action !== null && button.textContent !== action) {
    button.textContent = action;
    button.setAttribute('aria-label', `${action} ${file.name}`);
    button.classList.toggle('tonal', action === 'Retry');
  }
}

function announceResult({ file, status }: Upload): void {
  getElement('#announcement', HTMLElement).textContent =
    `${file.name}: ${describeStatus(status, file.size)}`;
}

export function appendUploadRow(upload: Upload): void {
  const template = getElement('#upload-row', HTMLTemplateElement);
  const row = getElement('li', HTMLLIElement, document.importNode(template.content, true));

  const name = getElement('.row-name', HTMLElement, row);
  name.textContent = upload.file.name;
  name.title = upload.file.name;
  getElement('progress', HTMLProgressElement, row).setAttribute('aria-label', upload.file.name);

  getElement('button', HTMLButtonElement, row).addEventListener('click', () => {
    if (getAction(upload.status) === 'Cancel') {
      upload.cancelUpload();
    } else {
      upload.retryUpload();
    }
  });
  upload.addEventListener('change', () => {
    renderRow(row, upload);
    if (!isUnfinished(upload.status)) {
      announceResult(upload);
    }
  });

  renderRow(row, upload);
  getElement('#upload-list', HTMLElement).append(row);
}
