import { rmSync, statfsSync } from 'node:fs';

import {
  beginUpload,
  fetchText,
  formatPartHead,
  formatUploadHead,
  MULTIPART_TYPE,
  openConnection,
  sendRawRequest,
  uploadFiles,
} from '../../test/transfer-server/httpClient';
import { setUpTestServers } from '../../test/transfer-server/setUpTestServers';
import type { TestServer } from '../../test/transfer-server/TestServer';

// Its low 32 bits are zero, so a size that is truncated to 32 bits would fit.
const PEBIBYTE = 2 ** 50;

const startServer = setUpTestServers();

function getTwoThirdsOfFreeBytes(server: TestServer) {
  const { bavail, bsize } = statfsSync(server.directory);
  return Math.round((bavail * bsize * 2) / 3);
}

describe('files', () => {
  test.each(['Agenda.pdf', 'talk.mp3.exe', 'mp3'])('refuses %s before its content', async name => {
    const server = await startServer();

    const { response } = await beginUpload(server, name, 1_000);

    expect(await response).toEqual({ status: 415, body: "This isn't an audio file\n" });
  });

  test.each([
    ['notAudio', 'Agenda.pdf', 1_000],
    ['insufficientStorage', 'book.m4b', PEBIBYTE],
  ])('reports %s with one event and stores nothing', async (reason, name, sizeBytes) => {
    const server = await startServer();

    await beginUpload(server, name, sizeBytes);

    await server.waitForEvent('uploadFailed');
    expect(server.events).toEqual([{ type: 'uploadFailed', uploadId: '1', name, reason }]);
    expect(server.listFiles()).toEqual([]);
  });

  test('leaves reservedBytes unused', async () => {
    const server = await startServer({ reservedBytes: PEBIBYTE });

    const response = await uploadFiles(server.url, new File(['audio'], 'talk.mp3'));

    expect(response).toEqual({
      status: 507,
      body: 'Not enough space on your phone. Free some up and retry.\n',
    });
  });

  test('counts an upload in progress against the free space', async () => {
    const server = await startServer();
    await beginUpload(server, 'first.m4b', getTwoThirdsOfFreeBytes(server));
    await server.waitForEvent('uploadProgress');

    const { response } = await beginUpload(server, 'second.m4b', getTwoThirdsOfFreeBytes(server));

    expect(await response).toMatchObject({ status: 507 });
  });

  test('releases the space of a failed upload', async () => {
    const server = await startServer();
    const { socket } = await beginUpload(server, 'first.m4b', getTwoThirdsOfFreeBytes(server));
    socket.end();
    await server.waitForEvent('uploadFailed');

    await beginUpload(server, 'second.m4b', getTwoThirdsOfFreeBytes(server));

    expect(await server.waitForEvent('uploadProgress', 1)).toMatchObject({ name: 'second.m4b' });
  });

  test('reports writeFailed when the temporary directory is missing', async () => {
    const server = await startServer();
    rmSync(server.directory, { recursive: true });

    await uploadFiles(server.url, new File(['audio'], 'talk.mp3'));

    expect(await server.waitForEvent('uploadFailed')).toMatchObject({ reason: 'writeFailed' });
  });

  test('deletes a file whose body has no closing delimiter', async () => {
    const server = await startServer();

    await fetchText(`${server.url}/upload`, {
      method: 'POST',
      headers: { 'Content-Type': MULTIPART_TYPE },
      body: formatPartHead('talk.mp3') + 'a'.repeat(1_000),
    });

    expect(await server.waitForEvent('uploadFailed')).toMatchObject({ reason: 'malformedRequest' });
    expect(server.listFiles()).toEqual([]);
  });

  test.each([
    ['book.m4b', '1000', 200],
    ['Agenda.pdf', '1000', 415],
    ['book.m4b', '18446744073709551615', 507],
    ['book.m4b', 'large', 400],
  ])('answers a check of %s with Upload-Length %s with %i', async (name, length, status) => {
    const server = await startServer();
    const body = new FormData();
    body.append('file', new File([], name));

    const response = await fetchText(`${server.url}/check`, {
      method: 'POST',
      headers: { 'Upload-Length': length },
      body,
    });

    expect(response.status).toBe(status);
    expect(server.listFiles()).toEqual([]);
  });
});

describe('requests', () => {
  test.each([
    ['no Content-Length', 411, {}],
    ['a chunked body', 411, { 'Content-Length': 10, 'Transfer-Encoding': 'chunked' }],
    ['a negative Content-Length', 400, { 'Content-Length': -1 }],
    ['a Content-Length beyond 64 bits', 400, { 'Content-Length': '18446744073709551616' }],
    ['two Content-Length fields', 400, { 'Content-Length': 10, 'content-length': 20 }],
    ['a space in a field name', 400, { 'Content-Length ': 10 }],
    ['a line feed in a field value', 400, { Accept: 'a\nb' }],
    ['an empty body', 400, { 'Content-Length': 0 }],
    ['a body that is not multipart', 400, { 'Content-Length': 10, 'Content-Type': 'audio/mpeg' }],
    ['more than 16 KiB of headers', 431, { Cookie: 'a'.repeat(16 * 1024) }],
  ])('refuses %s with %i', async (_description, status, headers) => {
    const server = await startServer();

    const response = await sendRawRequest(server, formatUploadHead(server, headers));

    expect(response).toMatchObject({ status });
  });

  test('accepts 15 KiB of headers', async () => {
    const server = await startServer();

    const response = await fetchText(server.url, { headers: { Cookie: 'a'.repeat(15 * 1024) } });

    expect(response.status).toBe(200);
  });

  test.each(['', 'GET', 'GET /', 'GET ? HTTP/1.1', 'GET / HTTP/2'])(
    'refuses the request line "%s"',
    async requestLine => {
      const server = await startServer();

      const response = await sendRawRequest(server, `${requestLine}\r\n\r\n`);

      expect(response).toMatchObject({ status: 400 });
    },
  );

  test.each([
    [15, 200],
    [16, 503],
  ])('with %i connections open, answers the next with %i', async (connectionCount, status) => {
    const server = await startServer();
    await Promise.all(Array.from({ length: connectionCount }, () => openConnection(server)));

    const response = await fetchText(`${server.url}/status`);

    expect(response.status).toBe(status);
  });
});
