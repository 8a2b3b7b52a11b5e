import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  beginUpload,
  CLOSING_DELIMITER,
  fetchText,
  formatPartHead,
  formatUploadHead,
  MULTIPART_TYPE,
  openConnection,
  uploadFiles,
} from '../../test/transfer-server/httpClient';
import { setUpTestServers } from '../../test/transfer-server/setUpTestServers';

const startServer = setUpTestServers();

test('stores content that is larger than the read buffer', async () => {
  const server = await startServer();
  const content = randomBytes(3_000_000);

  await uploadFiles(server.url, new File([content], 'book.m4b'));

  const event = await server.waitForEvent('uploadDone');
  expect(readFileSync(event.path).equals(content)).toBe(true);
});

test('reports the name, type and size of a completed upload', async () => {
  const server = await startServer();

  await uploadFiles(server.url, new File(['audio'], 'talk.mp3', { type: 'audio/mpeg' }));

  expect(server.getEvents('uploadDone')).toMatchObject([
    { uploadId: '1', name: 'talk.mp3', mimeType: 'audio/mpeg', sizeBytes: 5 },
  ]);
});

test.each([
  'Интервью №3.mp3',
  '会議の録音.m4a',
  'مقابلة 🎧.wav',
  'She said "no"; twice.mp3',
  "100% Rock 'n' Roll %20.mp3",
  'AC\\DC.mp3',
  '<img src=x>.mp3',
])('keeps the name %s intact', async name => {
  const server = await startServer();

  await uploadFiles(server.url, new File(['audio'], name));

  expect(server.getEvents('uploadDone')).toMatchObject([{ name }]);
});

test('stores an upload under a generated name in the temporary directory', async () => {
  const server = await startServer();

  await uploadFiles(server.url, new File(['audio'], 'album/talk.mp3'));

  const event = await server.waitForEvent('uploadDone');
  expect(path.relative(server.directory, event.path)).toMatch(/^upload-\w{6}$/);
});

test.each([
  ['BOOK.M4B', 'application/octet-stream'],
  ['book.m4b', 'video/mp4'],
  ['recording', 'audio/x-unknown'],
])('accepts %s of type %s', async (name, type) => {
  const server = await startServer();

  const response = await uploadFiles(server.url, new File(['audio'], name, { type }));

  expect(response).toEqual({ status: 200, body: 'Added to Library\n' });
});

test('responds with the error message of completeUpload', async () => {
  const server = await startServer();
  server.completesUploads = false;
  const response = uploadFiles(server.url, new File(['text'], 'notes.mp3'));
  const { uploadId } = await server.waitForEvent('uploadDone');

  server.completeUpload(uploadId, "This file can't be played");

  expect(await response).toEqual({ status: 422, body: "This file can't be played\n" });
});

test('completes an upload while an earlier one waits for completeUpload', async () => {
  const server = await startServer();
  server.completesUploads = false;
  const { socket } = await beginUpload(server, 'duplicate.mp3', 0);
  socket.write(CLOSING_DELIMITER);
  await server.waitForEvent('uploadDone');
  server.completesUploads = true;

  const response = await uploadFiles(server.url, new File(['audio'], 'talk.mp3'));

  expect(response.status).toBe(200);
});

test('with Prefer: respond-async, responds to a slow import with the uploadId', async () => {
  const server = await startServer();
  server.completesUploads = false;
  const body = new FormData();
  body.append('file', new File(['audio'], 'talk.mp3'));

  const response = await fetchText(`${server.url}/upload`, {
    method: 'POST',
    headers: { Prefer: 'respond-async' },
    body,
  });

  expect(response).toEqual({ status: 202, body: '1\n' });
});

test('serves a result that was set while the server was stopped', async () => {
  const server = await startServer();
  await server.stop();
  server.completeUpload('1', 'Skipped');
  await server.start();

  const response = await fetchText(`${server.url}/result/1`);

  expect(response).toEqual({ status: 422, body: 'Skipped\n' });
});

test('responds with one line for each file of a request, up to the first failure', async () => {
  const server = await startServer();
  const files = ['1.mp3', '2.mp3', 'cover.jpg', '3.mp3'].map(name => new File(['data'], name));

  const response = await uploadFiles(server.url, ...files);

  expect(response).toEqual({
    status: 415,
    body: "Added to Library\nAdded to Library\nThis isn't an audio file\n",
  });
});

test('keeps the line of an added file when the next part is malformed', async () => {
  const server = await startServer();
  const malformedPart = '\r\n--boundary\r\nnot a header\r\n\r\n';

  const response = await fetchText(`${server.url}/upload`, {
    method: 'POST',
    headers: { 'Content-Type': MULTIPART_TYPE },
    body: `${formatPartHead('talk.mp3')}audio${malformedPart}${CLOSING_DELIMITER}`,
  });

  expect(response).toEqual({
    status: 400,
    body: "Added to Library\nYour phone couldn't read this upload. Use the transfer page or curl -F.\n",
  });
});

test('reports the total size before any content arrives', async () => {
  const server = await startServer();

  await beginUpload(server, 'talk.mp3', 1_000);

  expect(await server.waitForEvent('uploadProgress')).toEqual({
    type: 'uploadProgress',
    uploadId: '1',
    name: 'talk.mp3',
    bytesReceived: 0,
    bytesTotal: 1_000,
  });
});

test('combines many reads into one progress event', async () => {
  const server = await startServer();
  const { socket } = await beginUpload(server, 'talk.mp3', 1_000_000);
  socket.setNoDelay();

  const sendTimer = setInterval(() => socket.write('a'), 5);
  const event = await server.waitForEvent('uploadProgress', 2);
  clearInterval(sendTimer);

  expect(event.bytesReceived).toBeGreaterThan(5);
});

test('answers Expect: 100-continue before the body is sent', async () => {
  const server = await startServer();
  const { socket } = await openConnection(server);

  socket.write(formatUploadHead(server, { 'Content-Length': 1_000, Expect: '100-Continue' }));

  expect(await once(socket, 'data')).toEqual(['HTTP/1.1 100 Continue\r\n\r\n']);
});

test('does not reuse an uploadId after a restart', async () => {
  const server = await startServer();
  await uploadFiles(server.url, new File(['audio'], 'talk.mp3'));
  await server.stop();
  await server.start();

  await uploadFiles(server.url, new File(['audio'], 'talk.mp3'));

  expect(server.getEvents('uploadDone').map(event => event.uploadId)).toEqual(['1', '2']);
});
