import {
  fetchText,
  formatUploadHead,
  sendRawRequest,
  uploadFiles,
} from '../../test/transfer-server/httpClient';
import { setUpTestServers } from '../../test/transfer-server/setUpTestServers';

const startServer = setUpTestServers();

async function repeatRequest(url: string, requestCount: number) {
  for (let index = 0; index < requestCount; index += 1) {
    await fetchText(url);
  }
}

test.each([
  ['/482916', 200, 'connected'],
  ['/482916/', 200, 'connected'],
  ['/482916?from=chat', 200, 'connected'],
  ['/', 403, 'codeMissing'],
  ['/482917', 403, 'codeWrong'],
  ['/48291', 403, 'codeWrong'],
  ['/4829160', 403, 'codeWrong'],
])('serves the page at %s with status %i and state %s', async (path, status, state) => {
  const server = await startServer();

  const response = await fetchText(server.origin + path);

  expect(response).toEqual({ status, body: `<p>${state}</p>` });
});

test.each(['/111111', ''])('refuses an upload to "%s/upload"', async path => {
  const server = await startServer();

  const response = await uploadFiles(server.origin + path, new File(['audio'], 'talk.mp3'));

  expect(response.status).toBe(403);
  expect(server.listFiles()).toEqual([]);
});

test.each([
  [9, 200],
  [10, 429],
])('after %i wrong codes, answers the right code with %i', async (wrongCodeCount, status) => {
  const server = await startServer();
  await repeatRequest(`${server.origin}/111111`, wrongCodeCount);

  const response = await uploadFiles(server.url, new File(['audio'], 'talk.mp3'));

  expect(response.status).toBe(status);
});

test.each(['/', '/favicon.ico'])('does not count %s as a wrong code', async path => {
  const server = await startServer();
  await repeatRequest(server.origin + path, 10);

  const response = await fetchText(server.url);

  expect(response.status).toBe(200);
});

test('keeps a client blocked when the server rebinds with the same code', async () => {
  const server = await startServer();
  await repeatRequest(`${server.origin}/111111`, 10);
  await server.stop();
  await server.start();

  const response = await fetchText(server.url);

  expect(response.status).toBe(429);
});

test('unblocks a client when the server restarts with a new code', async () => {
  const server = await startServer();
  await repeatRequest(`${server.origin}/111111`, 10);
  await server.stop();
  await server.start({ accessCode: '007007' });

  const response = await fetchText(`${server.origin}/007007`);

  expect(response.status).toBe(200);
});

test.each([
  { Host: 'other.example' },
  { Host: '' },
  { Origin: 'http://other.example' },
  { Origin: 'http://127.0.0.1' },
  { Origin: 'null' },
])('refuses %j without asking for the body', async headers => {
  const server = await startServer();
  const head = formatUploadHead(server, {
    'Content-Length': 10,
    Expect: '100-continue',
    ...headers,
  });

  const response = await sendRawRequest(server, head);

  expect(response).toEqual({
    status: 403,
    body: 'Use the address exactly as your phone shows it\n',
  });
});

test('does not serve an uploaded file', async () => {
  const server = await startServer();
  await uploadFiles(server.url, new File(['audio'], 'talk.mp3'));

  const response = await fetchText(`${server.url}/${server.listFiles()[0]}`);

  expect(response.status).toBe(404);
});

test('forbids the page to load other resources', async () => {
  const server = await startServer();

  const response = await fetch(server.url);

  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'none'");
});
