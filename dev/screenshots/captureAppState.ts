import path from 'node:path';
import type { Browser, Page } from '@playwright/test';
import { TOUCH_TARGET_SIZE } from '../../src/theme/metrics';
import type { ScenarioName } from '../scenarios';
import type { ScreenState } from './steps';

// Lets sheets open and lists scroll, which the page does not announce.
const SETTLE_MS = 700;
const THEME_CHANGE_MS = 600;

const SCENARIOS_WITHOUT_PEAKS: ScenarioName[] = ['no-waveform', 'slow-load'];

export interface Capture {
  /** Such as `390/player-paused`. */
  name: string;
  state: ScreenState;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  fontScale: number;
}

function hasDrawnAllWaveforms(): boolean {
  const plainTracks = Array.from(document.querySelectorAll('[data-testid=plain-track]'));
  return !plainTracks.some(track => track.checkVisibility());
}

async function assertControlsAreAccessible(page: Page): Promise<void> {
  const controls = await page
    .locator('[role=button], [role=radio], [role=switch]')
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        size: Math.min(
          element.getBoundingClientRect().width,
          element.getBoundingClientRect().height,
        ),
      })),
    );
  const faults = controls.filter(({ name, size }) => !name || Math.round(size) < TOUCH_TARGET_SIZE);
  if (faults.length > 0) {
    throw new Error(`Controls lack a name or ${TOUCH_TARGET_SIZE} dp: ${JSON.stringify(faults)}`);
  }
}

/** Reaches the state in a new browser profile, and saves it in light and dark. */
export async function captureAppState(
  browser: Browser,
  previewUrl: string,
  outputDirectory: string,
  { name, state, viewport, insets, fontScale }: Capture,
): Promise<void> {
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
  try {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto(`${previewUrl}?scenario=${state.scenario}&fontScale=${fontScale}`);
    for (const runStep of state.steps) {
      await runStep(page);
    }
    await page.waitForTimeout(SETTLE_MS);
    if (!SCENARIOS_WITHOUT_PEAKS.includes(state.scenario)) {
      await page.waitForFunction(hasDrawnAllWaveforms);
    }
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_CHANGE_MS);
      await page.screenshot({ path: path.join(outputDirectory, `${name}-${colorScheme}.png`) });
    }
    await assertControlsAreAccessible(page);
  } finally {
    await page.close();
  }
}
