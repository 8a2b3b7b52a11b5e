import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../test/factories';
import { pressButton, renderApp } from '../../test/renderApp';

const AUDIO_FILE = createAudioFileFixture();
const RANGE = createBookmarkFixture(AUDIO_FILE, {
  startMs: 120_000,
  endMs: 150_000,
  title: 'Quote',
});

async function openBookmarkDetail() {
  const app = await renderApp({
    audioFiles: [AUDIO_FILE],
    bookmarks: [RANGE],
    memos: [
      createMemoFixture(RANGE, { transcriptState: 'failed' }),
      createMemoFixture(RANGE, { transcript: 'Ask again.' }),
    ],
  });
  await pressButton(/^Interview/);
  await pressButton(/^Edit Quote/);
  return app;
}

test('copies the file title, the times, the title, a note just typed and the transcripts', async () => {
  const app = await openBookmarkDetail();
  await fireEvent.changeText(screen.getByLabelText('Note'), '- *Four* million');

  await pressButton('Copy');

  expect(app.clipboard.text).toBe(
    'Interview, 02:00 to 02:30\nQuote\n- *Four* million\nVoice memo: Ask again.',
  );
});

test('confirms the copy', async () => {
  await openBookmarkDetail();

  await pressButton('Copy');

  expect(screen.getByText('Bookmark copied')).toBeOnTheScreen();
});

test('reports a failed copy', async () => {
  const app = await openBookmarkDetail();
  jest.spyOn(app.clipboard, 'copyText').mockRejectedValue(new Error('Clipboard unavailable'));

  await pressButton('Copy');

  expect(screen.getByText("The bookmark wasn't copied. Try again.")).toBeOnTheScreen();
});
