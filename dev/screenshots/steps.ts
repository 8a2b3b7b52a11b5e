import path from 'node:path';
import type { Page } from '@playwright/test';
import type { ScenarioName } from '../scenarios';

export type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  name: string;
  scenario: ScenarioName;
  steps: Step[];
}

export function defineState(name: string, scenario: ScenarioName, ...steps: Step[]): ScreenState {
  return { name, scenario, steps };
}

export function pressButton(name: string | RegExp, delayMs = 0): Step {
  return page => page.getByRole('button', { name, exact: true }).last().click({ delay: delayMs });
}

export function fillField(label: string, text: string): Step {
  return page => page.getByLabel(label, { exact: true }).last().fill(text);
}

export function showText(text: string | RegExp): Step {
  return page => page.getByText(text).last().scrollIntoViewIfNeeded();
}

/** Paths are relative to the project's root. */
export function pickFiles(buttonName: string, ...filePaths: string[]): Step {
  return async page => {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(buttonName)(page);
    await (await fileChooser).setFiles(filePaths.map(filePath => path.resolve(filePath)));
  };
}

export function swipeLeft(name: RegExp): Step {
  return async page => {
    await page.getByRole('button', { name }).hover({ position: { x: 250, y: 30 } });
    const { x = 0, y = 0 } = (await page.getByRole('button', { name }).boundingBox()) ?? {};
    await page.mouse.down();
    await page.mouse.move(x + 100, y + 30, { steps: 10 });
    await page.mouse.up();
  };
}

/** Takes the space that a phone's keyboard would. */
export function shrinkForKeyboard(): Step {
  return page => {
    const { width = 0, height = 0 } = page.viewportSize() ?? {};
    return page.setViewportSize({ width, height: Math.round(height * 0.62) });
  };
}
