import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on any console error, console warning or page error. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const unexpectedMessages: string[] = [];
    page.on('console', message => {
      if (message.type() === 'error' || message.type() === 'warning') {
        unexpectedMessages.push(`console.${message.type()}: ${message.text()}`);
      }
    });
    page.on('pageerror', error => unexpectedMessages.push(error.stack ?? error.message));

    await provide(page);

    expect(unexpectedMessages).toEqual([]);
  },
});
