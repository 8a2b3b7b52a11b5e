import { createHash, randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { test } from '../../test/transfer-server/browserFixtures';

function computeChecksum(filePath: string) {
  return createHash('sha256').update(readFileSync(filePath)).digest('hex');
}

test.beforeEach(({ page, server }) => page.goto(server.url));

test('two dropped files each show progress', async ({ page, transferPage }) => {
  const filePaths = ['1.mp3', '2.m4b'].map(name => transferPage.createFile(name, 8_000_000));
  await transferPage.limitUploadRate(1_000_000);

  await transferPage.dropFiles(...filePaths);

  await expect(page.getByText(/^[1-9]\d?%$/)).toHaveCount(2);
});

test('two dropped files arrive intact', async ({ server, transferPage }) => {
  const filePaths = ['Интервью "один".mp3', '会議.m4b'].map(name => transferPage.createFile(name));
  filePaths.forEach(filePath => writeFileSync(filePath, randomBytes(8_000_000)));

  await transferPage.dropFiles(...filePaths);

  await expect(transferPage.getRow('Added to Library')).toHaveCount(2);
  expect(
    new Map(server.getEvents('uploadDone').map(event => [event.name, computeChecksum(event.path)])),
  ).toEqual(
    new Map(filePaths.map(filePath => [path.basename(filePath), computeChecksum(filePath)])),
  );
});

test('chooses files with the keyboard', async ({ page, transferPage }) => {
  const fileChooser = page.waitForEvent('filechooser');

  await page.keyboard.press('Tab');
  await page.locator(':focus').press('Enter');
  await (await fileChooser).setFiles(transferPage.createFile('talk.mp3'));

  await expect(transferPage.getRow('talk.mp3')).toContainText('Added to Library');
});

test('sends the visible files of a dropped directory in name order', async ({ transferPage }) => {
  ['10.mp3', '2.mp3', '.DS_Store', 'Extras/1.mp3'].forEach(name => transferPage.createFile(name));

  await transferPage.dropFiles(transferPage.inputDirectory);

  await expect(transferPage.getRow('').locator('bdi')).toHaveText(['2.mp3', '10.mp3', '1.mp3']);
  await expect(transferPage.getRow('Added to Library')).toHaveCount(3);
});

test('renders a file name as text', async ({ page, transferPage }) => {
  await transferPage.dropFiles(transferPage.createFile('<b>bold &amp; loud.mp3'));

  await expect(page.getByRole('listitem')).toContainText('<b>bold &amp; loud.mp3');
});

test('requests nothing but the page and its status', async ({ page, server }) => {
  const urls = new Set<string>();
  page.on('request', request => urls.add(request.url()));

  await page.reload();

  await page.waitForResponse('**/status');
  expect(urls).toEqual(new Set([server.url, `${server.url}/status`]));
});

test('is not done until the phone has imported the file', async ({ server, transferPage }) => {
  server.completesUploads = false;

  await transferPage.dropFiles(transferPage.createFile('talk.mp3'));

  await server.waitForEvent('uploadDone');
  await expect(transferPage.getRow('talk.mp3')).toContainText('Finishing on your phone');
});

test("shows the phone's reason for not importing a file", async ({ server, transferPage }) => {
  server.completesUploads = false;
  await transferPage.dropFiles(transferPage.createFile('notes.mp3'));
  const { uploadId } = await server.waitForEvent('uploadDone');

  server.completeUpload(uploadId, "This file can't be played");

  await expect(transferPage.getRow('notes.mp3')).toContainText("This file can't be played");
});

test('sends a file while six others wait for an answer on the phone', async ({
  server,
  transferPage,
}) => {
  server.completesUploads = false;
  await transferPage.dropFiles(
    ...[1, 2, 3, 4, 5, 6].map(track => transferPage.createFile(`${track}.mp3`)),
  );
  await server.waitForEvent('uploadDone', 5);
  server.completesUploads = true;

  await transferPage.dropFiles(transferPage.createFile('talk.mp3'));

  await expect(transferPage.getRow('talk.mp3')).toContainText('Added to Library');
});

test('shows a result that the phone reports after the request has ended', async ({
  server,
  transferPage,
}) => {
  server.completesUploads = false;
  await transferPage.dropFiles(transferPage.createFile('talk.mp3'));
  await transferPage.getRow('Check your phone if this takes a while').waitFor();

  server.completeUpload((await server.waitForEvent('uploadDone')).uploadId, null);

  await expect(transferPage.getRow('talk.mp3')).toContainText('Added to Library');
});

test('refuses a large file that is not audio without sending it', async ({ transferPage }) => {
  await transferPage.limitUploadRate(100_000);

  await transferPage.dropFiles(transferPage.createFile('Film.mov', 3_000_000_000));

  await expect(transferPage.getRow('Film.mov')).toContainText("This isn't an audio file");
  await expect(transferPage.getRow('Film.mov').getByRole('button')).toHaveCount(0);
});

test('refuses a file that exceeds the free space', async ({ server, transferPage }) => {
  await server.stop();
  await server.start({ reservedBytes: 2 ** 50 });

  await transferPage.dropFiles(transferPage.createFile('book.m4b', 3_000_000_000));

  await expect(transferPage.getRow('book.m4b')).toContainText('Not enough space on your phone');
});

test('shows a refusal that arrives while the body is being sent', async ({
  page,
  transferPage,
}) => {
  // The check passes, as when another upload takes the free space just after it.
  await page.evaluate(() => (window.fetch = async () => new Response()));
  await transferPage.limitUploadRate(5_000_000);

  await transferPage.dropFiles(transferPage.createFile('Film.mov', 3_000_000_000));

  await expect(transferPage.getRow('Film.mov')).toContainText("This isn't an audio file");
});
