import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { getButton, importFiles } from '../../test/browser/previewActions';
import { test } from '../../test/browser/previewTest';

const NOTE = 'Ask about "the storm", again';

/** Marks a point at 00:00 with a note, and a range from 00:15 to 00:30. It ends at 00:15. */
async function annotateRecording(page: Page) {
  await getButton(page, 'Bookmark').click();
  await getButton(page, 'Edit bookmark').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await getButton(page, 'Back').click();
  await getButton(page, 'Skip forward 30 seconds').click();
  await getButton(page, 'Mark In').click();
  await getButton(page, 'Skip back 15 seconds').click();
  await getButton(page, 'Mark Out').click();
}

/** An export waits for all earlier writes. */
async function exportCsv(page: Page) {
  await getButton(page, 'Export').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'CSV').click();
  return readFile(await (await download).path());
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?scenario=empty');
  await importFiles(page, 'dev/sample-library/audio/harbour.mp3');
  await getButton(page, 'Mark In').waitFor();
});

test('the position advances while an imported MP3 plays', async ({ page }) => {
  await getButton(page, 'Play').click();

  await expect(page.getByLabel(/^Elapsed/)).not.toHaveText('00:00');
});

test('the exported CSV holds the point, its note and the range', async ({ page }) => {
  await annotateRecording(page);

  const csv = await exportCsv(page);

  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { file: 'harbour', kind: 'point', start: '00:00:00.000', end: '', note: NOTE },
    { file: 'harbour', kind: 'range', start: '00:00:15.000', end: '00:00:30.000', note: '' },
  ]);
});

test('the bookmarks, the note and the position survive a reload', async ({ page }) => {
  await annotateRecording(page);
  await exportCsv(page);

  await page.reload();
  await getButton(page, /^harbour/).click();

  await expect(page.getByLabel('Elapsed 00:15')).toBeVisible();
  await expect(getButton(page, 'Untitled, 00:00')).toContainText(NOTE);
  await expect(getButton(page, 'Untitled, 00:15 to 00:30')).toBeVisible();
});
