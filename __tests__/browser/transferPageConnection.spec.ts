import { expect, type Page } from '@playwright/test';

import { test } from '../../test/transfer-server/browserFixtures';

async function enterCode(page: Page, accessCode: string) {
  await page.getByLabel('Enter the code from your phone').fill(accessCode);
  await page.getByRole('button', { name: 'Connect' }).click();
}

/** Skips through the page's timeouts, whose requests take real time between them. */
async function advanceClockUntilVisible(page: Page, text: string) {
  await expect(async () => {
    await page.clock.runFor(20_000);
    await expect(page.getByText(text, { exact: true })).toBeVisible({ timeout: 200 });
  }).toPass();
}

test('asks only for the code when the address has none', async ({ page, server }) => {
  await page.goto(server.origin);

  await expect(page.getByLabel('Enter the code from your phone')).toBeFocused();
  await expect(page.getByRole('button')).toHaveText(['Connect']);
});

test('connects with a typed code', async ({ page, server }) => {
  await page.goto(server.origin);

  await enterCode(page, '482 916');

  await expect(page.getByText('Connected to your phone')).toBeVisible();
  await expect(page).toHaveURL(server.url);
});

for (const [accessCode, message] of [
  ['111111', "That code doesn't match. Check it and try again."],
  ['4829', 'The code has six digits.'],
] as const) {
  test(`explains why the code ${accessCode} is refused`, async ({ page, server }) => {
    await page.goto(server.origin);

    await enterCode(page, accessCode);

    await expect(page.getByRole('alert')).toHaveText(message);
  });
}

for (const [wrongCodeCount, heading] of [
  [9, 'Drop audio files here'],
  [10, 'Too many wrong codes'],
] as const) {
  test(`shows "${heading}" after ${wrongCodeCount} wrong addresses`, async ({ page, server }) => {
    for (let index = 1; index < wrongCodeCount; index += 1) {
      await fetch(`${server.origin}/111111/status`);
    }
    await page.goto(`${server.origin}/111111`);

    await enterCode(page, '482916');

    await expect(page.getByRole('heading', { level: 2 })).toHaveText(heading);
  });
}

test('sends a waiting file once the phone is reachable again', async ({
  page,
  server,
  transferPage,
}) => {
  await page.goto(server.url);
  await server.stop();
  await page.getByRole('heading', { name: "Can't reach your phone" }).waitFor();
  await transferPage.dropFiles(transferPage.createFile('talk.mp3'));

  await server.start();

  await expect(transferPage.getRow('talk.mp3')).toContainText('Added to Library');
});

test('sends a waiting file once the changed code is entered', async ({
  page,
  server,
  transferPage,
}) => {
  await page.goto(server.url);
  await server.stop();
  await server.start({ accessCode: '007007' });
  await page.getByText('The code on your phone has changed.').waitFor();
  await transferPage.dropFiles(transferPage.createFile('talk.mp3'));

  await enterCode(page, '007007');

  await expect(transferPage.getRow('talk.mp3')).toContainText('Added to Library');
});

test('fails the row and offers Retry when the phone stops answering at 50%', async ({
  page,
  server,
  stallingProxy,
  transferPage,
}) => {
  await page.clock.install();
  await page.goto(stallingProxy.url);
  stallingProxy.maxRequestBytes = 100_000_000;
  await transferPage.dropFiles(transferPage.createFile('book.m4b', 200_000_000));
  await page.getByText(/^[5-7]\d%$/).waitFor();

  stallingProxy.maxRequestBytes = 0;

  await advanceClockUntilVisible(page, 'The connection to your phone was lost');
  await expect(page.getByRole('button', { name: 'Retry book.m4b' })).toBeVisible();
  expect(server.getEvents('uploadDone')).toEqual([]);
});
