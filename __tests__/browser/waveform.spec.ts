import { expect, type Locator, type Page } from '@playwright/test';

import { parseTimestamp } from '../../src/utils/parseTimestamp';
import { createToneWav } from '../../test/browser/createToneWav';
import { getButton, importFiles } from '../../test/browser/previewActions';
import { test } from '../../test/browser/previewTest';

// The default zoom draws 80 ms per point, and a bar every 5 points.
const MS_PER_POINT = 80;
const BAR_PITCH = 5;

async function waitForWaveform(page: Page) {
  const waveform = page.getByTestId('zoomed-waveform');
  await expect(waveform.getByTestId('waveform-bars').first()).toBeAttached();
  await expect(waveform.getByTestId('plain-track')).toHaveCount(0);
  return waveform;
}

async function dragHorizontally(target: Locator, distance: number) {
  await target.hover();
  const { x, y, width, height } = await target.evaluate(element => element.getBoundingClientRect());
  const { mouse } = target.page();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 5 });
  await mouse.up();
}

test.describe('a tone from 10 s to 12 s', () => {
  /** The edges of the bars that are taller than silence, in points to the right of the playhead. */
  async function measureTone(waveform: Locator) {
    const barXs = await waveform.evaluate(viewport => {
      const { x, width } = viewport.getBoundingClientRect();
      const paths = viewport.querySelectorAll<SVGPathElement>('[data-testid="waveform-bars"]');
      return [...paths].flatMap(path => {
        const tileX = (path.getScreenCTM()?.e ?? NaN) - (x + width / 2);
        const bars = (path.getAttribute('d') ?? '').matchAll(/M([\d.]+) ([\d.]+)V([\d.]+)/g);
        return [...bars]
          .filter(([, , top, bottom]) => Number(bottom) - Number(top) > 10)
          .map(([, barX]) => tileX + Number(barX));
      });
    });
    return { left: Math.min(...barXs) - BAR_PITCH / 2, right: Math.max(...barXs) + BAR_PITCH / 2 };
  }

  async function readStartMs(page: Page) {
    const label = await getButton(page, /^Start \d+:/).getAttribute('aria-label');
    return parseTimestamp(label?.replace('Start', '') ?? '') ?? NaN;
  }

  test.beforeEach(async ({ page }) => {
    await page.goto('/?scenario=empty');
    await importFiles(page, createToneWav(40_000, { startMs: 10_000, endMs: 12_000 }));
  });

  test('is drawn at that time', async ({ page }) => {
    const { left, right } = await measureTone(await waitForWaveform(page));

    expect([left * MS_PER_POINT, right * MS_PER_POINT]).toEqual([10_000, 12_000]);
  });

  test('is reached within 50 ms by dragging its edge to the playhead', async ({ page }) => {
    const waveform = await waitForWaveform(page);

    await dragHorizontally(waveform, -(await measureTone(waveform)).left);

    await getButton(page, 'Bookmark').click();
    await getButton(page, 'Edit bookmark').click();
    expect(Math.abs((await readStartMs(page)) - 10_000)).toBeLessThanOrEqual(50);
  });

  test('is reached within 50 ms by dragging the handle of a later bookmark', async ({ page }) => {
    await dragHorizontally(await waitForWaveform(page), -12_000 / MS_PER_POINT);
    await getButton(page, 'Bookmark').click();
    await getButton(page, 'Edit bookmark').click();
    const handle = page.getByTestId('trim-handle-point');
    // The trimming waveform spans 6 s, so a third of its width is 2 s.
    const waveformWidth = await handle.evaluate(
      (element: HTMLElement) => element.offsetParent?.clientWidth ?? NaN,
    );

    await dragHorizontally(handle, -waveformWidth / 3);

    await expect
      .poll(async () => Math.abs((await readStartMs(page)) - 10_000))
      .toBeLessThanOrEqual(50);
  });
});

test.describe('the number of drawn elements', () => {
  /** Opens the first file of the scenario in Player. */
  async function countTimelineElements(page: Page, scenarioName: string) {
    await page.goto(`/?scenario=${scenarioName}`);
    await getButton(page, /bookmarks$/)
      .first()
      .click();
    await getButton(page, /^Edit /)
      .first()
      .waitFor();
    const waveform = await waitForWaveform(page);
    const scrubber = page.getByRole('slider', { name: 'Position' });
    await scrubber.waitFor();
    return waveform.or(scrubber).locator('*').count();
  }

  test('is the same for four minutes and for two hours with 5,000 bookmarks', async ({ page }) => {
    const baselineCount = await countTimelineElements(page, 'sample');

    const elementCount = await countTimelineElements(page, '5000-bookmarks');

    expect(elementCount).toBe(baselineCount);
    expect(await getButton(page, /^Edit /).count()).toBeLessThan(40);
  });
});
