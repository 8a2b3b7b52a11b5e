import path from 'node:path';
import { chromium } from '@playwright/test';
import { Semaphore } from 'async-mutex';
import type { InlineConfig } from 'vite';
import { getChromiumLaunchOptions } from '../chromium';
import { APP_STATES } from './appStates';
import { captureAppState, type Capture } from './captureAppState';
import { captureTransferPageStates } from './transferPageStates';

const OUTPUT_DIRECTORY = 'build/screenshots';
const CONCURRENT_PAGE_COUNT = 3;

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const DEVICES = {
  '390': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  '320': { ...SMALL_PHONE, fontScale: 1 },
  'large-text': { ...SMALL_PHONE, fontScale: 2 },
};

const VITE_CONFIG: InlineConfig = {
  configFile: 'dev/vite.config.mts',
  logLevel: 'error',
  build: { outDir: path.resolve('build/preview'), emptyOutDir: true },
};

function listCaptures(): Capture[] {
  return Object.entries(DEVICES).flatMap(([deviceName, device]) =>
    APP_STATES.map(state => ({ name: `${deviceName}/${state.name}`, state, ...device })),
  );
}

async function captureScreenshots(namePattern: RegExp): Promise<void> {
  // Each capture starts with an empty cache, and one bundle loads far faster than its modules.
  const { build, preview } = await import('vite');
  await build(VITE_CONFIG);
  const server = await preview(VITE_CONFIG);
  const previewUrl = server.resolvedUrls?.local[0] ?? '';
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const semaphore = new Semaphore(CONCURRENT_PAGE_COUNT);

  async function runCapture(capture: Capture): Promise<void> {
    try {
      await semaphore.runExclusive(() =>
        captureAppState(browser, previewUrl, OUTPUT_DIRECTORY, capture),
      );
    } catch (error) {
      console.error(`Capturing ${capture.name} failed: ${String(error)}`);
      process.exitCode = 1;
    }
  }

  try {
    await Promise.all(
      listCaptures()
        .filter(({ name }) => namePattern.test(name))
        .map(runCapture),
    );
    if (namePattern.test('transfer-page')) {
      await captureTransferPageStates(browser, path.join(OUTPUT_DIRECTORY, 'transfer-page'));
    }
    console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    await server.close();
  }
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
