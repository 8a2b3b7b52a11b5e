import { once } from 'node:events';
import { connect } from 'node:net';

import { LOOPBACK_ADDRESS } from '../../scripts/transfer-host/loopbackOptions';
import { ACCESS_CODE, type TestServer } from './TestServer';

export const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
export const CLOSING_DELIMITER = '\r\n--boundary--\r\n';

export function formatPartHead(fileName: string) {
  return `--boundary\r\nContent-Disposition: form-data; name="file"; filename="${fileName}"\r\n\r\n`;
}

export function formatUploadHead(server: TestServer, headers: Record<string, string | number>) {
  const fields = { Host: new URL(server.origin).host, 'Content-Type': MULTIPART_TYPE, ...headers };
  const lines = Object.entries(fields).map(([name, value]) => `${name}: ${value}\r\n`);
  return `POST /${ACCESS_CODE}/upload HTTP/1.1\r\n${lines.join('')}\r\n`;
}

function parseResponse(text: string) {
  const [, status, body] = /^HTTP\/1\.1 (\d+).*?\r\n\r\n(.*)$/s.exec(text) ?? [];
  return status === undefined ? null : { status: Number(status), body };
}

/** `response` resolves when the connection closes, with null if the server sent nothing. */
export async function openConnection(server: TestServer) {
  const socket = connect(server.port, LOOPBACK_ADDRESS).setEncoding('utf8');
  await once(socket, 'connect');

  let text = '';
  socket.on('data', chunk => (text += chunk));
  const response = new Promise<ReturnType<typeof parseResponse>>(resolve => {
    socket.on('close', () => resolve(parseResponse(text)));
    socket.on('error', () => resolve(parseResponse(text)));
  });
  return { socket, response };
}

export async function sendRawRequest(server: TestServer, request: string) {
  const { socket, response } = await openConnection(server);
  socket.write(request);
  return response;
}

/** Sends an upload as far as its part headers. The test sends the content, or does not. */
export async function beginUpload(server: TestServer, fileName: string, sizeBytes: number) {
  const connection = await openConnection(server);
  const partHead = formatPartHead(fileName);
  const bodyLength = Buffer.byteLength(partHead) + sizeBytes + CLOSING_DELIMITER.length;
  connection.socket.write(formatUploadHead(server, { 'Content-Length': bodyLength }) + partHead);
  return connection;
}

export async function fetchText(url: string, options?: RequestInit) {
  const response = await fetch(url, options);
  return { status: response.status, body: await response.text() };
}

export function uploadFiles(baseUrl: string, ...files: File[]) {
  const body = new FormData();
  files.forEach(file => body.append('file', file));
  return fetchText(`${baseUrl}/upload`, { method: 'POST', body });
}
