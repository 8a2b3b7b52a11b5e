const STATUS_TIMEOUT_MS = 8_000;

const HTTP_FORBIDDEN = 403;
const HTTP_UNSUPPORTED_MEDIA_TYPE = 415;
const HTTP_TOO_MANY_REQUESTS = 429;

export type ServerStatus = 'connected' | 'unreachable' | 'codeWrong' | 'blocked';

/** The server's reason for not adding a file, in the user's words. */
export interface Refusal {
  message: string;
  isRetryable: boolean;
}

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

function parseRefusal(status: number, body: string): Refusal | null {
  if (status === 200) {
    return null;
  }
  return { message: body.trim(), isRetryable: status !== HTTP_UNSUPPORTED_MEDIA_TYPE };
}

async function checkFile({ accessCode, file, signal }: UploadRequest): Promise<Refusal | null> {
  const response = await fetch(`/${accessCode}/check`, {
    method: 'POST',
    headers: { 'Upload-Length': String(file.size) },
    body: createForm(new Blob([], { type: file.type }), file.name),
    signal,
  });
  return parseRefusal(response.status, await response.text());
}

function postFile({
  accessCode,
  file,
  signal,
  onProgress,
}: UploadRequest): Promise<Refusal | null> {
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    // fetch reports no upload progress.
    const request = new XMLHttpRequest();
    request.upload.onprogress = event => onProgress(event.loaded / event.total);
    request.onload = () => resolve(parseRefusal(request.status, request.responseText));
    request.onerror = () => reject(new Error(`upload of ${file.name} failed`));
    request.onabort = () => reject(new Error(`upload of ${file.name} was aborted`));
    signal.addEventListener('abort', () => request.abort());
    request.open('POST', `/${accessCode}/upload`);
    request.send(createForm(file, file.name));
  });
}

/** Resolves with null once the phone has added the file. Rejects if no response arrives. */
export async function uploadFile(request: UploadRequest): Promise<Refusal | null> {
  // A browser can discard a response that arrives while it is still sending the body, so a
  // request without the content asks for the refusal first.
  return (await checkFile(request)) ?? postFile(request);
}
