import type { DeferredStatus, UploadStatus } from './uploadStatus';

const STATUS_TIMEOUT_MS = 8_000;

const HTTP_OK = 200;
const HTTP_ACCEPTED = 202;
const HTTP_FORBIDDEN = 403;
const HTTP_UNSUPPORTED_MEDIA_TYPE = 415;
const HTTP_UNPROCESSABLE_CONTENT = 422;
const HTTP_TOO_MANY_REQUESTS = 429;

export type ServerStatus = 'connected' | 'unreachable' | 'codeWrong' | 'blocked';

interface UploadRequest {
  accessCode: string;
  file: File;
  signal: AbortSignal;
  onProgress: (sentFraction: number) => void;
}

export async function fetchServerStatus(accessCode: string): Promise<ServerStatus> {
  try {
    const response = await fetch(`/${accessCode}/status`, {
      signal: AbortSignal.timeout(STATUS_TIMEOUT_MS),
    });
    if (response.status === HTTP_FORBIDDEN) {
      return 'codeWrong';
    }
    if (response.status === HTTP_TOO_MANY_REQUESTS) {
      return 'blocked';
    }
    return response.ok ? 'connected' : 'unreachable';
  } catch {
    return 'unreachable';
  }
}

function createForm(content: Blob, name: string): FormData {
  const form = new FormData();
  form.append('file', content, name);
  return form;
}

function parseResponse(status: number, body: string, accessCode: string): UploadStatus {
  if (status === HTTP_OK) {
    return { kind: 'done' };
  }
  if (status === HTTP_ACCEPTED) {
    return { kind: 'deferred', accessCode, uploadId: body.trim() };
  }
  return {
    kind: 'failed',
    message: body.trim(),
    isRetryable: status !== HTTP_UNSUPPORTED_MEDIA_TYPE,
  };
}

async function checkFile({ accessCode, file, signal }: UploadRequest): Promise<UploadStatus> {
  const response = await fetch(`/${accessCode}/check`, {
    method: 'POST',
    headers: { 'Upload-Length': String(file.size) },
    body: createForm(new Blob([], { type: file.type }), file.name),
    signal,
  });
  return parseResponse(response.status, await response.text(), accessCode);
}

function postFile({ accessCode, file, signal, onProgress }: UploadRequest): Promise<UploadStatus> {
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    // fetch reports no upload progress.
    const request = new XMLHttpRequest();
    request.upload.onprogress = event => onProgress(event.loaded / event.total);
    request.onload = () => resolve(parseResponse(request.status, request.responseText, accessCode));
    request.onerror = () => reject(new Error(`upload of ${file.name} failed`));
    request.onabort = () => reject(new Error(`upload of ${file.name} was aborted`));
    signal.addEventListener('abort', () => request.abort());
    request.open('POST', `/${accessCode}/upload`);
    // Otherwise uploads that wait for an answer on the phone use up the browser's six connections.
    request.setRequestHeader('Prefer', 'respond-async');
    request.send(createForm(file, file.name));
  });
}

/** Rejects if no response arrives. */
export async function uploadFile(request: UploadRequest): Promise<UploadStatus> {
  // A browser can discard a response that arrives while it is still sending the body, so a
  // request without the content asks for the refusal first.
  const checkResult = await checkFile(request);
  return checkResult.kind === 'failed' ? checkResult : postFile(request);
}

/** Resolves with null while there is no result. Rejects if no response arrives. */
export async function fetchUploadResult({
  accessCode,
  uploadId,
}: DeferredStatus): Promise<UploadStatus | null> {
  const response = await fetch(`/${accessCode}/result/${uploadId}`);
  const body = await response.text();
  const hasResult = response.status === HTTP_OK || response.status === HTTP_UNPROCESSABLE_CONTENT;
  return hasResult ? parseResponse(response.status, body, accessCode) : null;
}
