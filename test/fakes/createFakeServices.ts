import { randomInt, randomUUID } from 'node:crypto';
import type { SqliteDatabase } from '../../dev/services/sqliteDatabase';
import type { Services } from '../../src/services/Services';
import { FakeArchiver } from './FakeArchiver';
import { FakeAudioAnalyzer } from './FakeAudioAnalyzer';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeMemoPlayer } from './FakeMemoPlayer';
import { FakeMemoRecorder } from './FakeMemoRecorder';
import { FakePlayback } from './FakePlayback';
import { FakeTranscriber } from './FakeTranscriber';
import { FakeTransferServer } from './FakeTransferServer';
import {
  FakeAppLifecycle,
  FakeClipboard,
  FakeDocumentPicker,
  FakeHaptics,
  FakeIncomingFiles,
  FakeKeepAwake,
  FakeLocalNetwork,
  FakeLogger,
  FakePermissions,
  FakeShareSheet,
} from './systemFakes';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** `database` and `fileStorage` are what survives a restart; everything else is new. */
export function createFakeServices(database: SqliteDatabase, fileStorage = new FakeFileStorage()) {
  const audioAnalyzer = new FakeAudioAnalyzer(fileStorage);
  return {
    appLifecycle: new FakeAppLifecycle(),
    archiver: new FakeArchiver(fileStorage),
    audioAnalyzer,
    clipboard: new FakeClipboard(),
    database,
    documentPicker: new FakeDocumentPicker(),
    fileStorage,
    haptics: new FakeHaptics(),
    incomingFiles: new FakeIncomingFiles(),
    keepAwake: new FakeKeepAwake(),
    localNetwork: new FakeLocalNetwork(),
    logger: new FakeLogger(),
    memoPlayer: new FakeMemoPlayer(),
    memoRecorder: new FakeMemoRecorder(fileStorage),
    permissions: new FakePermissions(),
    playback: new FakePlayback(audioAnalyzer),
    secureRandom: {
      generateUuid: (): string => randomUUID(),
      generateUint32: () => randomInt(2 ** 32),
    },
    shareSheet: new FakeShareSheet(),
    transcriber: new FakeTranscriber(),
    transferServer: new FakeTransferServer(),
    waveformCacheLimitBytes: 1024 * 1024,
  } satisfies Services;
}
