import type { FileChooser, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** From Library, picks `files`: paths, or objects with a name, a MIME type and a buffer. */
export async function importFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  await getButton(page, 'Import').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^From Files/).click();
  await (await fileChooser).setFiles(files);
}
