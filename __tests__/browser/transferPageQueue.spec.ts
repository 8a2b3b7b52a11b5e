import { expect } from '@playwright/test';

import { test } from '../../test/transfer-server/browserFixtures';
import type { TransferPage } from '../../test/transfer-server/TransferPage';

function dropThreeMoreFiles(transferPage: TransferPage) {
  const names = ['2.mp3', '3.mp3', '4.mp3'];
  return transferPage.dropFiles(...names.map(name => transferPage.createFile(name, 20_000_000)));
}

test.beforeEach(async ({ page, server, transferPage }) => {
  await page.goto(server.url);
  await transferPage.limitUploadRate(200_000);
  await transferPage.dropFiles(transferPage.createFile('book.m4b', 20_000_000));
  await server.waitForEvent('uploadProgress');
});

test('shows the time left', async ({ transferPage }) => {
  await expect(transferPage.getRow('book.m4b')).toContainText(/of 20 MB · (\d+ (s|min) )+left/);
});

test('queues the fourth file', async ({ page, transferPage }) => {
  await dropThreeMoreFiles(transferPage);

  await expect(page.getByRole('progressbar')).toHaveCount(3);
  await expect(transferPage.getRow('4.mp3')).toContainText('20 MB · Waiting');
});

test('Cancel deletes the partial file', async ({ page, server, transferPage }) => {
  await page.getByRole('button', { name: 'Cancel book.m4b' }).click();

  await expect(transferPage.getRow('book.m4b')).toContainText('Cancelled');
  await expect.poll(() => server.listFiles()).toEqual([]);
});

test('Retry takes the keyboard focus of Cancel', async ({ page }) => {
  await page.getByRole('button', { name: 'Cancel book.m4b' }).press('Enter');

  await expect(page.getByRole('button', { name: 'Retry book.m4b' })).toBeFocused();
});

test('Retry sends the file again', async ({ page, transferPage }) => {
  await page.getByRole('button', { name: 'Cancel book.m4b' }).click();
  await transferPage.limitUploadRate(null);

  await page.getByRole('button', { name: 'Retry book.m4b' }).click();

  await expect(transferPage.getRow('book.m4b')).toContainText('Added to Library');
});

test('names the cause when a file was deleted before Retry', async ({ page, transferPage }) => {
  await page.getByRole('button', { name: 'Cancel book.m4b' }).click();
  transferPage.deleteFiles();

  await page.getByRole('button', { name: 'Retry book.m4b' }).click();

  await expect(transferPage.getRow('book.m4b')).toContainText('This file was moved or changed');
});

test('warns before closing during an upload', async ({ page }) => {
  // Chromium shows the warning only after an interaction.
  await page.getByRole('heading', { name: 'Hearmark' }).click();
  const dialog = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
});

test('offers Retry when the server is stopped', async ({ page, server }) => {
  await server.stop();

  await expect(page.getByRole('button', { name: 'Retry book.m4b' })).toBeVisible();
});

test('keeps a queued file waiting when the server is stopped', async ({
  page,
  server,
  transferPage,
}) => {
  await dropThreeMoreFiles(transferPage);
  await expect.poll(() => server.listFiles()).toHaveLength(3);

  await server.stop();

  await page.getByText('Not connected').waitFor();
  await expect(transferPage.getRow('4.mp3')).toContainText('Waiting');
});
