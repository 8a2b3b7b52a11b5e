import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { renameUpload } from '../../scripts/transfer-host/renameUpload';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'hearmark-host-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

test.each([
  ['book.m4b', ['book.m4b', 'talk.mp3']],
  ['talk.mp3', ['talk (2).mp3', 'talk.mp3']],
  ['..', ['.. (2)', 'talk.mp3']],
])('keeps %s beside an existing talk.mp3', (fileName, expectedNames) => {
  writeFileSync(path.join(directory, 'talk.mp3'), '');
  writeFileSync(path.join(directory, 'upload-1'), '');

  renameUpload(path.join(directory, 'upload-1'), fileName);

  expect(readdirSync(directory).sort()).toEqual(expectedNames);
});
