import { execFileSync } from 'node:child_process';

import {
  CLOSING_DELIMITER,
  formatPartHead,
  MULTIPART_TYPE,
} from '../../test/transfer-server/httpClient';
import { COMPILE_TIMEOUT_MS, compilePrintParts } from '../../test/transfer-server/sanitizedBuilds';

let executablePath: string;

beforeAll(async () => {
  executablePath = await compilePrintParts();
}, COMPILE_TIMEOUT_MS);

/** Returns the distinct results. A single one means that no split across reads changed it. */
function parseAtEveryReadLength(body: string | Buffer, contentType = MULTIPART_TYPE) {
  const output = execFileSync(executablePath, [contentType], { input: body });
  const results = new TextDecoder('utf-8', { fatal: true }).decode(output).split('\0');
  return [...new Set(results.slice(0, -1))];
}

function formatBody(fileName: string, content: string) {
  return formatPartHead(fileName) + content + CLOSING_DELIMITER;
}

test('finds delimiters that are split across reads', () => {
  const body = `${formatPartHead('a.mp3')}first\r\n${formatBody('b.mp3', 'second')}`;

  expect(parseAtEveryReadLength(body)).toEqual(['[a.mp3:first][b.mp3:second]']);
});

test.each([
  '',
  '\r\n',
  'a\r\n--',
  'a\r\n--boundar',
  'a--boundary\r\nb',
  'a\n--boundary\r\nb',
  'a\r\n--BOUNDARY\r\nb',
  'a\r\n--boundary2\r\nb',
  'a\r\n--boundary-',
  'a\r\n--boundary--b',
  'a\r\n--boundary\rb',
])('keeps the boundary-like content %j', content => {
  expect(parseAtEveryReadLength(formatBody('a.mp3', content))).toEqual([`[a.mp3:${content}]`]);
});

test.each([
  ['a preamble', `preamble\r\n${formatBody('a.mp3', 'audio')}`],
  ['an epilogue', `${formatBody('a.mp3', 'audio')}epilogue`],
  ['no final line break', formatBody('a.mp3', 'audio').trimEnd()],
])('reads a body with %s', (_description, body) => {
  expect(parseAtEveryReadLength(body)).toEqual(['[a.mp3:audio]']);
});

test.each([
  ['form-data; name=file; filename=a.mp3', 'a.mp3'],
  ['form-data; FILENAME="a.mp3"; name="file"', 'a.mp3'],
  ['form-data; name="; filename=b.mp3"; filename="a.mp3"', 'a.mp3'],
  ['form-data; filename="say \\"hi\\"; twice.mp3"', 'say "hi"; twice.mp3'],
  ['form-data; filename="a\\"', 'a\\'],
  ['form-data; filename="../../a.mp3"', 'a.mp3'],
  ['form-data; filename="a%0Ab\u001b.mp3"', 'a b .mp3'],
  ['form-data; name="comment"', ''],
])('reads the disposition %j as the name %j', (disposition, name) => {
  const body = `--boundary\r\nContent-Disposition: ${disposition}\r\n\r\n${CLOSING_DELIMITER}`;

  expect(parseAtEveryReadLength(body)).toEqual([`[${name}:]`]);
});

test.each([
  ['Latin-1', 'caf\xE9.mp3', 'caf\uFFFD.mp3'],
  ['an overlong sequence', '\xC0\xAF.mp3', '\uFFFD\uFFFD.mp3'],
  ['a surrogate', '\xED\xA0\x80.mp3', '\uFFFD\uFFFD\uFFFD.mp3'],
  ['a truncated sequence', 'a\xF0\x9F', 'a\uFFFD\uFFFD'],
])('replaces %s in a name', (_description, nameBytes, name) => {
  const body = Buffer.from(formatBody(nameBytes, ''), 'latin1');

  expect(parseAtEveryReadLength(body)).toEqual([`[${name}:]`]);
});

test.each([
  ['no delimiter', 'only the content of a file'],
  ['truncated part headers', '--boundary\r\nContent-Dispo'],
  ['a truncated closing delimiter', `${formatPartHead('a.mp3')}audio\r\n--boundary-`],
  ['a header line without a colon', `--boundary\r\nfilename\r\n\r\n${CLOSING_DELIMITER}`],
  ['an unterminated quote', formatBody('a.mp3', 'audio').replace('.mp3"', '.mp3')],
  ['more than 16 KiB of part headers', formatBody('a'.repeat(16 * 1024), 'audio')],
])('refuses a body with %s', (_description, body) => {
  expect(parseAtEveryReadLength(body)).toEqual(['malformed']);
});

test.each([
  ['Multipart/Form-Data; charset=utf-8; Boundary="boundary"', '[a.mp3:audio]'],
  ['multipart/form-data', 'malformed'],
  ['text/plain; boundary=boundary', 'malformed'],
])('with the type %s, reads %s', (contentType, result) => {
  expect(parseAtEveryReadLength(formatBody('a.mp3', 'audio'), contentType)).toEqual([result]);
});
