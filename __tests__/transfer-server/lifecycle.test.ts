import {
  beginUpload,
  CLOSING_DELIMITER,
  fetchText,
  openConnection,
  sendRawRequest,
} from '../../test/transfer-server/httpClient';
import { setUpTestServers } from '../../test/transfer-server/setUpTestServers';
import type { TestServer } from '../../test/transfer-server/TestServer';

const startServer = setUpTestServers();

async function sendHalfOfUpload(server: TestServer) {
  const connection = await beginUpload(server, 'book.m4b', 2_000);
  connection.socket.write('a'.repeat(1_000));
  await server.waitForEvent('uploadProgress');
  return connection;
}

async function sendUnconfirmedUpload(server: TestServer) {
  server.completesUploads = false;
  const connection = await beginUpload(server, 'book.m4b', 5);
  connection.socket.write(`audio${CLOSING_DELIMITER}`);
  await server.waitForEvent('uploadDone');
  return connection;
}

/** The server closes a connection without a request when its idle timeout has passed. */
async function waitForIdleTimeout(server: TestServer) {
  await sendRawRequest(server, '');
}

describe('start', () => {
  test('binds another port when the preferred port is in use', async () => {
    const otherServer = await startServer();

    const server = await startServer({ preferredPort: otherServer.port });

    expect(server.port).not.toBe(otherServer.port);
    expect(await fetchText(server.url)).toMatchObject({ status: 200 });
  });

  test('binds the preferred port again after serving a request on it', async () => {
    const server = await startServer();
    const preferredPort = server.port;
    await fetchText(server.url);
    await server.stop();

    const boundAddress = await server.start({ preferredPort });

    expect(boundAddress).toEqual({ address: '127.0.0.1', port: preferredPort });
  });

  test('rejects while the server is running', async () => {
    const server = await startServer();

    await expect(server.start()).rejects.toThrow('the server is already running');
  });

  test.each(['0.0.0.0', '::1', 'localhost', ''])('rejects the address "%s"', async address => {
    await expect(startServer({ address })).rejects.toThrow('not the IPv4 address of one interface');
  });
});

describe('interruption', () => {
  test.each(['end', 'resetAndDestroy'] as const)(
    'deletes the partial file after socket.%s',
    async method => {
      const server = await startServer();
      const { socket } = await sendHalfOfUpload(server);

      socket[method]();

      expect(await server.waitForEvent('uploadFailed')).toMatchObject({ reason: 'interrupted' });
      expect(server.listFiles()).toEqual([]);
    },
  );

  test('deletes the partial file after the idle timeout', async () => {
    const server = await startServer({ idleTimeoutMs: 500 });

    const { response } = await sendHalfOfUpload(server);

    expect(await response).toMatchObject({ status: 408 });
    expect(server.listFiles()).toEqual([]);
  });

  test('closes a connection with an incomplete head after the idle timeout', async () => {
    const server = await startServer({ idleTimeoutMs: 100 });

    const response = await sendRawRequest(server, 'GET / HTTP/1.1\r\n');

    expect(response).toBeNull();
  });

  test('waits for completeUpload beyond the idle timeout', async () => {
    const server = await startServer({ idleTimeoutMs: 500 });
    const { response } = await sendUnconfirmedUpload(server);
    await waitForIdleTimeout(server);

    server.completeUpload('1', null);

    expect(await response).toMatchObject({ status: 200 });
  });

  test('keeps running after responding to a client that has disconnected', async () => {
    const server = await startServer();
    const { socket } = await sendHalfOfUpload(server);

    socket.resetAndDestroy();

    await server.waitForEvent('uploadFailed');
    expect(await fetchText(server.url)).toMatchObject({ status: 200 });
  });
});

describe('stop', () => {
  test('fails the upload of a stalled sender and deletes its file', async () => {
    const server = await startServer();
    await sendHalfOfUpload(server);

    await server.stop();

    expect(server.getEvents('uploadFailed')).toMatchObject([{ reason: 'serverStopped' }]);
    expect(server.listFiles()).toEqual([]);
  });

  test('tells a stalled sender the reason', async () => {
    const server = await startServer();
    const { response } = await sendHalfOfUpload(server);

    await server.stop();

    expect(await response).toEqual({
      status: 503,
      body: 'Wi-Fi Transfer was stopped on your phone\n',
    });
  });

  test('keeps a completed file that waits for completeUpload', async () => {
    const server = await startServer();
    await sendUnconfirmedUpload(server);

    await server.stop();

    expect(server.getEvents('uploadFailed')).toEqual([]);
    expect(server.listFiles()).toHaveLength(1);
  });

  test('sends a result that was set just before', async () => {
    const server = await startServer();
    const { response } = await sendUnconfirmedUpload(server);
    server.completeUpload('1', null);

    await server.stop();

    expect(await response).toMatchObject({ status: 200 });
  });

  test('closes the port', async () => {
    const server = await startServer();

    await server.stop();

    await expect(openConnection(server)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  });

  test('emits no event, also when repeated', async () => {
    const server = await startServer();
    await server.stop();

    await server.stop();

    expect(server.events).toEqual([]);
  });
});

describe('setStopTimeout', () => {
  test('fails the uploads in progress, then reports the stop', async () => {
    const server = await startServer();
    await sendHalfOfUpload(server);

    server.setStopTimeout(1);

    await server.waitForEvent('serverStopped');
    expect(server.events.slice(-2)).toMatchObject([
      { type: 'uploadFailed', reason: 'serverStopped' },
      { type: 'serverStopped', reason: 'stopTimeout' },
    ]);
  });

  test('closes the port', async () => {
    const server = await startServer();

    server.setStopTimeout(1);

    await server.waitForEvent('serverStopped');
    await expect(openConnection(server)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  });

  test('is cancelled by null', async () => {
    const server = await startServer({ idleTimeoutMs: 600 });
    server.setStopTimeout(500);

    server.setStopTimeout(null);

    await waitForIdleTimeout(server);
    expect(await fetchText(server.url)).toMatchObject({ status: 200 });
  });

  test('allows a restart after it has expired', async () => {
    const server = await startServer();
    server.setStopTimeout(1);
    await server.waitForEvent('serverStopped');

    await server.start();

    expect(await fetchText(server.url)).toMatchObject({ status: 200 });
  });
});
