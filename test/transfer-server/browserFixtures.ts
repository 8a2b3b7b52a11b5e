import { test as base } from '@playwright/test';

import { buildPageHtml } from '../../transfer-page/buildPageHtml';
import { COMPILE_TIMEOUT_MS, compileSanitizedHost } from './sanitizedBuilds';
import { StallingProxy } from './StallingProxy';
import { TestServer } from './TestServer';
import { TransferPage } from './TransferPage';

interface TestFixtures {
  server: TestServer;
  stallingProxy: StallingProxy;
  transferPage: TransferPage;
}

interface WorkerFixtures {
  hostOptions: { executablePath: string; pageHtml: string };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  viewport: { width: 1024, height: 768 },
  hostOptions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      await provide({ executablePath: await compileSanitizedHost(), pageHtml: buildPageHtml() });
    },
    { scope: 'worker', timeout: COMPILE_TIMEOUT_MS },
  ],
  server: async ({ hostOptions }, provide) => {
    const server = new TestServer(hostOptions);
    await server.start();
    await provide(server);
    await server.endProcess();
  },
  stallingProxy: async ({ server }, provide) => {
    const proxy = new StallingProxy(server);
    await proxy.startListening();
    await provide(proxy);
    proxy.stopListening();
  },
  transferPage: async ({ page }, provide) => {
    const transferPage = await TransferPage.createForPage(page);
    await provide(transferPage);
    transferPage.deleteFiles();
  },
});
