import type { FakeServices } from './fakes/createFakeServices';
import { launchApp } from './launchApp';
import { mountApp, pressButton } from './renderApp';

/** Opens Bookmark Detail on a phone from `createPhoneWithMemos`. */
export async function renderMemoList(phone: FakeServices) {
  const app = await mountApp(await launchApp(phone));
  await pressButton(/^Interview/);
  await pressButton('Edit Untitled, 01:05');
  return app;
}
