import { buffer } from 'node:stream/consumers';
import { expect, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import yauzl from 'yauzl';
import { getButton, importFiles } from '../../test/browser/previewActions';
import { test } from '../../test/browser/previewTest';

async function recordTranscribedMemo(page: Page) {
  await page.goto('/?scenario=empty');
  await importFiles(page, 'dev/sample-library/audio/harbour.mp3');
  await getButton(page, 'Bookmark').click();
  await getButton(page, /^Edit Untitled/).click();
  await getButton(page, 'Record Memo').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!00|01)/);
  await getButton(page, 'Stop & Save').click();
  await page.getByText('Transcribed', { exact: true }).waitFor();
  await getButton(page, 'Back').click();
}

async function exportZip(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  await getButton(page, /^ZIP/).click();
  return (await download).path();
}

async function readZipEntries(zipPath: string) {
  const zipFile = await yauzl.openPromise(zipPath);
  const contentByPath: Record<string, Buffer> = {};
  for await (const entry of zipFile.eachEntry()) {
    contentByPath[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return contentByPath;
}

function decodeAudio(page: Page, content: Buffer) {
  return page.evaluate(
    async bytes => {
      const context = new OfflineAudioContext(1, 1, 44_100);
      const audio = await context.decodeAudioData(Uint8Array.from(bytes).buffer);
      return {
        durationSec: audio.duration,
        hasSound: audio.getChannelData(0).some(sample => sample > 0.01),
      };
    },
    [...content],
  );
}

test('exports a memo from the microphone as playable audio at its memo_files path', async ({
  page,
}) => {
  await recordTranscribedMemo(page);

  const entries = await readZipEntries(await exportZip(page));

  const [row] = parse<Record<string, string>>(entries['bookmarks.csv'], {
    bom: true,
    columns: true,
  });
  const audio = await decodeAudio(page, entries[row.memo_files]);
  expect(audio.durationSec).toBeGreaterThan(1);
  expect(audio.hasSound).toBe(true);
});
