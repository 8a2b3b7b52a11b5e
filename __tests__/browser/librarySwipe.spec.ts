import { expect } from '@playwright/test';
import { getButton } from '../../test/browser/previewActions';
import { test } from '../../test/browser/previewTest';

test('a swipe reveals Delete, which asks for confirmation with the bookmark count', async ({
  page,
}) => {
  await page.goto('/');
  const row = getButton(page, /^Episode 42/);

  await row.dragTo(row, {
    sourcePosition: { x: 250, y: 40 },
    targetPosition: { x: 50, y: 40 },
    steps: 10,
  });
  await getButton(page, 'Delete').click();

  await expect(
    page.getByText(/^“Episode 42.* and its \d+ bookmarks will be deleted/),
  ).toBeVisible();
});
