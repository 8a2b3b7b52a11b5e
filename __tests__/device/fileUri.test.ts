import { convertFileUriToPath, convertPathToFileUri } from '../../src/device/fileUri';

const cases = [
  ['a space', '/Application Support/a.csv', 'file:///Application%20Support/a.csv'],
  ['a percent sign', '/cache/100%.csv', 'file:///cache/100%25.csv'],
  ['a literal escape sequence', '/cache/a%20b.csv', 'file:///cache/a%2520b.csv'],
  ['a number sign', '/cache/take#2.csv', 'file:///cache/take%232.csv'],
  ['a question mark', '/cache/why?.csv', 'file:///cache/why%3F.csv'],
  ['non-ASCII letters', '/cache/ü会.csv', 'file:///cache/%C3%BC%E4%BC%9A.csv'],
  ['a combining accent', '/cache/e\u0301.csv', 'file:///cache/e%CC%81.csv'],
  ['an emoji', '/cache/🎧.csv', 'file:///cache/%F0%9F%8E%A7.csv'],
];

describe('convertPathToFileUri', () => {
  test.each(cases)('encodes %s', (_description, path, expectedUri) => {
    expect(convertPathToFileUri(path)).toBe(expectedUri);
  });
});

describe('convertFileUriToPath', () => {
  test.each(cases)('decodes %s', (_description, expectedPath, fileUri) => {
    expect(convertFileUriToPath(fileUri)).toBe(expectedPath);
  });

  test('keeps the reserved characters that iOS leaves unescaped', () => {
    expect(convertFileUriToPath('file:///Inbox/Q&A+intro,1.mp3')).toBe('/Inbox/Q&A+intro,1.mp3');
  });
});
