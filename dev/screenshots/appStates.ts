import {
  defineState,
  fillField,
  pickFiles,
  pressButton,
  showText,
  shrinkForKeyboard,
  swipeLeft,
  type Step,
} from './steps';

const AUDIO_PATH = 'dev/sample-library/audio/harbour.mp3';
const OTHER_AUDIO_PATH = 'dev/sample-library/audio/rehearsal.mp3';
const NON_AUDIO_PATH = 'assets/icon/icon.svg';

const openPlayer = pressButton(/^Episode 42/);
const openUnmarkedPlayer = pressButton(/^Harbour field/);
const openImport = pressButton('Import');
const openSettings = pressButton('Settings');
const goBack = pressButton('Back');
const openRange = [openPlayer, pressButton(/^Edit The budget quote/)];
const openPoint = [openPlayer, pressButton(/^Edit Cold open/)];
const openRecorder = [...openRange, pressButton('Record Memo')];
const recordMemo = [...openRecorder, showText('0:02')];
const openExport = [openPlayer, pressButton('Export')];
const openTransfer = [openImport, pressButton('Transfer over Wi-Fi')];

const restoreOntoEmptyLibrary: Step = async page => {
  await pressButton('Back up')(page);
  const download = page.waitForEvent('download');
  await pressButton('Share')(page);
  const backupPath = await (await download).path();
  await page.goto(page.url().replace('scenario=sample', 'scenario=empty'));
  await openSettings(page);
  await pickFiles('Restore', backupPath)(page);
};

export const APP_STATES = [
  defineState('app-starting', 'slow-start', showText('Hearmark')),
  defineState('app-database-error', 'database-error', showText('Try again')),
  defineState('app-render-error', 'settings-render-error', openSettings, showText('Try again')),

  defineState('library-empty', 'empty', showText('No audio yet')),
  defineState('library-populated', 'sample', showText('Episode 42')),
  defineState('library-unusual-titles', 'unusual-titles', showText('Oral history')),
  defineState('library-many-bookmarks', 'long-recording', showText('Episode 42')),
  defineState('library-mini-player', 'sample', openPlayer, pressButton('Play'), goBack),
  defineState('library-range-discarded', 'sample', openPlayer, pressButton('Mark In'), goBack),
  defineState('library-search', 'sample', fillField('Search', 'budget')),
  defineState('library-search-files', 'sample', fillField('Search', 'harb')),
  defineState('library-no-results', 'sample', fillField('Search', 'lighthouse')),
  defineState('library-swiped', 'sample', swipeLeft(/^Episode 42/)),
  defineState('library-delete', 'sample', swipeLeft(/^Episode 42/), pressButton('Delete')),
  defineState('library-rename', 'sample', pressButton(/^Episode 42/, 900)),

  defineState('import-sheet', 'sample', openImport),
  defineState(
    'import-progress',
    'slow-storage',
    openImport,
    pickFiles('From Files', AUDIO_PATH, OTHER_AUDIO_PATH),
  ),
  defineState(
    'import-summary',
    'sample',
    openImport,
    pickFiles('From Files', AUDIO_PATH, NON_AUDIO_PATH),
    showText('not imported'),
  ),
  defineState('import-low-storage', 'low-storage', openImport, pickFiles('From Files', AUDIO_PATH)),
  defineState(
    'import-duplicate',
    'sample',
    openImport,
    pickFiles('From Files', AUDIO_PATH, AUDIO_PATH),
    showText('Keep both'),
  ),

  defineState('player-loading', 'slow-load', openPlayer, showText('Loading')),
  defineState('player-paused', 'sample', openPlayer),
  defineState('player-playing', 'sample', openPlayer, pressButton('Play')),
  defineState(
    'player-seeking',
    'slow-seek',
    openPlayer,
    pressButton(/^Cold open/),
    showText('Seeking'),
  ),
  defineState('player-ended', 'sample', pressButton(/^Rehearsal/), pressButton(/^Skip forward/)),
  defineState('player-no-bookmarks', 'sample', openUnmarkedPlayer),
  defineState('player-many-bookmarks', 'long-recording', openPlayer, pressButton('Bookmark')),
  defineState('player-unusual-titles', 'unusual-titles', pressButton(/^Oral history/)),
  defineState(
    'player-quick-actions',
    'sample',
    openPlayer,
    pressButton(/^Skip forward/),
    pressButton('Bookmark'),
  ),
  defineState(
    'player-pending-range',
    'sample',
    openPlayer,
    pressButton(/^Cold open/),
    pressButton('Mark In'),
    pressButton('Play'),
    showText(/^00:29$/),
  ),
  defineState('player-looping', 'sample', openPlayer, page =>
    page.getByRole('switch', { name: 'Loop range' }).click(),
  ),
  defineState('player-speed', 'sample', openPlayer, pressButton(/^Speed/)),
  defineState('player-no-waveform', 'no-waveform', openPlayer),
  defineState('player-missing-audio', 'missing-audio', openPlayer),

  defineState('detail-range', 'sample', ...openRange),
  defineState('detail-point-no-memos', 'sample', ...openPoint),
  defineState(
    'detail-long-times',
    'long-recording',
    openPlayer,
    pressButton('Bookmark'),
    pressButton('Edit bookmark'),
  ),
  defineState(
    'detail-keyboard',
    'sample',
    ...openRange,
    page => page.getByLabel('Note').click(),
    shrinkForKeyboard(),
  ),
  defineState(
    'detail-near-limit',
    'sample',
    ...openPoint,
    fillField('Title', 'A title that runs long. '.repeat(5)),
  ),
  defineState(
    'detail-invalid-time',
    'sample',
    ...openRange,
    pressButton(/^Start 00:/),
    fillField('Time', '1:5'),
    pressButton('Save'),
  ),
  defineState(
    'detail-transcripts-queued',
    'transcript-states',
    ...openRange,
    showText('No speech heard'),
  ),
  defineState(
    'detail-transcripts-failed',
    'transcript-states',
    ...openRange,
    showText('Choose language'),
  ),
  defineState(
    'detail-memo-playing',
    'sample',
    ...openRange,
    pressButton('Play memo 1'),
    showText('0:01'),
  ),
  defineState('detail-delete-memo', 'sample', ...openRange, pressButton('Delete memo 1')),
  defineState('detail-deleted', 'sample', ...openRange, pressButton('Delete Bookmark')),

  defineState('recorder-recording', 'sample', ...recordMemo),
  defineState('recorder-saving', 'slow-storage', ...recordMemo, pressButton('Stop & Save')),
  defineState('recorder-discard', 'sample', ...recordMemo, pressButton('Discard')),
  defineState('recorder-denied', 'microphone-denied', ...openRecorder),
  defineState(
    'recorder-interrupted',
    'recording-interrupted',
    ...openRecorder,
    showText('Recording interrupted'),
  ),

  defineState('export-formats', 'sample', ...openExport),
  defineState('export-markers', 'sample', ...openExport, pressButton('Editor markers')),
  defineState('export-no-bookmarks', 'sample', openUnmarkedPlayer, pressButton('Export')),
  defineState('export-no-memos', 'sample', pressButton(/^Rehearsal/), pressButton('Export')),
  defineState('export-pending', 'transcript-states', ...openExport),
  defineState('export-preparing', 'slow-storage', ...openExport, pressButton('CSV')),
  defineState('export-failed', 'export-error', ...openExport, pressButton('CSV')),
  defineState(
    'export-search',
    'sample',
    fillField('Search', 'budget'),
    pressButton('Export these'),
  ),

  defineState('transfer-no-wifi', 'no-wifi', ...openTransfer, showText('Connect to Wi-Fi')),
  defineState('transfer-starting', 'slow-transfer-start', ...openTransfer, showText('Starting')),
  defineState('transfer-running', 'sample', ...openTransfer, showText('Running')),
  defineState('transfer-uploads', 'uploads', ...openTransfer, showText(/ left$/)),
  defineState('transfer-leave', 'uploads', ...openTransfer, showText(/ left$/), goBack),
  defineState(
    'transfer-stopped',
    'uploads',
    ...openTransfer,
    showText(/ left$/),
    pressButton('Stop'),
  ),
  defineState('transfer-error', 'transfer-error', ...openTransfer, showText("couldn't start")),

  defineState('settings-defaults', 'sample', openSettings),
  defineState(
    'settings-data',
    'sample',
    openSettings,
    page => page.getByRole('switch').click(),
    showText('Removing the app'),
  ),
  defineState('settings-headphones', 'sample', openSettings, pressButton('Headphone double press')),
  defineState('settings-languages', 'sample', openSettings, pressButton('Transcription language')),
  defineState('settings-backing-up', 'slow-storage', openSettings, pressButton('Back up')),
  defineState(
    'settings-backup-ready',
    'sample',
    openSettings,
    pressButton('Back up'),
    showText('Backup ready'),
  ),
  defineState(
    'settings-backup-saving',
    'slow-save',
    openSettings,
    pressButton('Back up'),
    pressButton('Save to Files'),
  ),
  defineState('settings-backup-failed', 'low-storage', openSettings, pressButton('Back up')),
  defineState('settings-restoring', 'slow-storage', openSettings, pickFiles('Restore', AUDIO_PATH)),
  defineState(
    'settings-restored',
    'sample',
    openSettings,
    restoreOntoEmptyLibrary,
    showText('Restore finished'),
  ),
  defineState('settings-restore-failed', 'sample', openSettings, pickFiles('Restore', AUDIO_PATH)),
];
