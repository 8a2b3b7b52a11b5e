import path from 'node:path';

import type { Browser, Page, ViewportSize } from '@playwright/test';

import { compileHost, RELEASE_FLAGS } from '../../scripts/transfer-host/compileExecutable';
import { TestServer } from '../../test/transfer-server/TestServer';
import { TransferPage } from '../../test/transfer-server/TransferPage';
import { buildPageHtml } from '../../transfer-page/buildPageHtml';

interface StateContext {
  page: Page;
  server: TestServer;
  transferPage: TransferPage;
}

const VIEWPORTS: ViewportSize[] = [
  { width: 800, height: 660 },
  { width: 320, height: 568 },
];

async function addRows({ page, transferPage }: StateContext): Promise<void> {
  await transferPage.limitUploadRate(20_000_000);
  await transferPage.dropFiles(
    transferPage.createFile('Council hearing, day 3.wav'),
    transferPage.createFile('Agenda.pdf'),
    transferPage.createFile('Long audiobook.m4b', 956_000_000),
    transferPage.createFile(
      'Interview with the harbour master about the winter storms and the new sea wall, unedited.wav',
      140_000_000,
    ),
    transferPage.createFile('Rehearsal.flac', 90_000_000),
    transferPage.createFile('Field recording.wav', 1_400_000_000),
    transferPage.createFile('Outtakes.mp3', 12_000_000),
  );
  await page.getByRole('button', { name: 'Cancel Outtakes.mp3' }).click();
  await page
    .getByText(/^\d\d%$/)
    .first()
    .waitFor();
}

/** Each state starts from the connected page. */
const STATES: Record<string, (context: StateContext) => Promise<unknown>> = {
  empty: ({ page }) => page.getByText('Drop audio files here').waitFor(),
  'code-missing': ({ page, server }) => page.goto(server.origin),
  'code-wrong': ({ page, server }) => page.goto(`${server.origin}/111111`),
  blocked: async ({ page, server }) => {
    while (await page.getByText('Too many wrong codes').isHidden()) {
      await page.goto(`${server.origin}/111111`);
    }
  },
  'drag-over': ({ transferPage }) => transferPage.dragFiles(transferPage.createFile('Talk.mp3')),
  rows: addRows,
  importing: async ({ page, server, transferPage }) => {
    server.completesUploads = false;
    await transferPage.dropFiles(transferPage.createFile('Long audiobook.m4b'));
    await page.getByText('Check your phone if this takes a while').waitFor();
  },
  unreachable: async context => {
    await addRows(context);
    await context.server.stop();
    await context.page.getByText('Not connected').waitFor();
  },
};

async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.screenshot({
        path: `${pathPrefix}-${colorScheme}-${viewport.width}.png`,
        fullPage: true,
      });
    }
  }
}

export async function captureTransferPageStates(
  browser: Browser,
  outputDirectory: string,
): Promise<void> {
  const hostOptions = {
    executablePath: await compileHost(RELEASE_FLAGS),
    pageHtml: buildPageHtml(),
  };
  for (const [name, enterState] of Object.entries(STATES)) {
    const page = await browser.newPage({ reducedMotion: 'reduce' });
    const transferPage = await TransferPage.createForPage(page);
    const server = new TestServer(hostOptions);
    try {
      await server.start();
      await page.goto(server.url);
      await enterState({ page, server, transferPage });
      await captureVariants(page, path.join(outputDirectory, `transfer-page-${name}`));
    } finally {
      await page.close();
      await server.endProcess();
      transferPage.deleteFiles();
    }
  }
}
