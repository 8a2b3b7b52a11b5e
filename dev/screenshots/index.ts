import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { Semaphore } from 'async-mutex';
import { getChromiumLaunchOptions } from '../chromium';
import type { ScenarioName } from '../scenarios';
import { APP_STATES } from './appStates';
import type { ScreenState } from './steps';
import { captureTransferPageStates } from './transferPageStates';

const OUTPUT_DIRECTORY = 'build/screenshots';
const CONCURRENT_PAGE_COUNT = 3;

// Lets sheets open and lists scroll, which the page does not announce.
const SETTLE_MS = 700;

const SCENARIOS_WITHOUT_PEAKS: ScenarioName[] = ['no-waveform', 'slow-load'];

const DEVICES = [
  {
    name: '390',
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    fontScale: 1,
  },
  { name: '320', viewport: { width: 320, height: 568 }, insets: { top: 20 }, fontScale: 1 },
  {
    name: '320-large-text',
    viewport: { width: 320, height: 568 },
    insets: { top: 20 },
    fontScale: 2,
  },
];

interface Capture {
  state: ScreenState;
  device: (typeof DEVICES)[number];
  colorScheme: 'light' | 'dark';
}

function getCaptureName({ state, device, colorScheme }: Capture): string {
  return `${device.name}-${colorScheme}/${state.name}`;
}

function hasDrawnAllWaveforms(): boolean {
  const plainTracks = Array.from(document.querySelectorAll('[data-testid=plain-track]'));
  return !plainTracks.some(track => track.checkVisibility());
}

async function captureState(browser: Browser, previewUrl: string, capture: Capture): Promise<void> {
  const { state, device, colorScheme } = capture;
  const page = await browser.newPage({
    viewport: device.viewport,
    colorScheme,
    deviceScaleFactor: 2,
  });
  try {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
    await page.goto(`${previewUrl}?scenario=${state.scenario}&fontScale=${device.fontScale}`);
    for (const runStep of state.steps) {
      await runStep(page);
    }
    await page.waitForTimeout(SETTLE_MS);
    if (!SCENARIOS_WITHOUT_PEAKS.includes(state.scenario)) {
      await page.waitForFunction(hasDrawnAllWaveforms);
    }
  } catch (error) {
    console.error(`Reaching ${getCaptureName(capture)} failed:`, error);
    process.exitCode = 1;
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${getCaptureName(capture)}.png`) });
  await page.close();
}

/** Captures the states whose name, such as `390-dark/player-paused`, matches `namePattern`. */
async function captureScreenshots(namePattern: RegExp): Promise<void> {
  const captures = DEVICES.flatMap(device =>
    (['light', 'dark'] as const).flatMap(colorScheme =>
      APP_STATES.map(state => ({ state, device, colorScheme })),
    ),
  ).filter(capture => namePattern.test(getCaptureName(capture)));

  // Each capture starts with an empty cache, and one bundle loads far faster than its modules.
  const { build, preview } = await import('vite');
  const viteConfig = {
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    build: { outDir: path.resolve('build/preview'), emptyOutDir: true },
  } as const;
  await build(viteConfig);
  const server = await preview(viteConfig);
  const previewUrl = server.resolvedUrls?.local[0] ?? '';
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const semaphore = new Semaphore(CONCURRENT_PAGE_COUNT);
    await Promise.all(
      captures.map(capture =>
        semaphore.runExclusive(() => captureState(browser, previewUrl, capture)),
      ),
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
