import type { Services } from '../../src/services/Services';
import { createArchiver } from './archiver';
import { createAudioAnalyzer } from './audioAnalyzer';
import { createDocumentPicker, createShareSheet } from './fileDialogs';
import { createFileStorage } from './fileStorage';
import { createMemoPlayer } from './memoPlayer';
import { createMemoRecorder, permissions } from './microphone';
import { createPersistentDatabase } from './persistentDatabase';
import { createPlayback } from './playback';
import { appLifecycle, incomingFiles, localNetwork, secureRandom } from './systemServices';
import { createTranscriber } from './transcriber';
import { createTransferServer } from './transferServer';

// Small, because every commit copies the whole database to IndexedDB.
const WAVEFORM_CACHE_LIMIT_BYTES = 2 * 1024 * 1024;

/** Each `storageName` has its own database and files, which survive a reload. */
export async function createPreviewServices(storageName: string): Promise<Services> {
  const fileStorage = createFileStorage(storageName);
  return {
    appLifecycle,
    archiver: createArchiver(fileStorage),
    audioAnalyzer: createAudioAnalyzer(fileStorage),
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    database: await createPersistentDatabase(storageName),
    documentPicker: createDocumentPicker(fileStorage),
    fileStorage,
    haptics: { playImpact() {} },
    incomingFiles,
    keepAwake: { setScreenKeptOn() {} },
    localNetwork,
    logger: { logError: console.error },
    memoPlayer: createMemoPlayer(fileStorage),
    memoRecorder: createMemoRecorder(fileStorage),
    permissions,
    playback: createPlayback(fileStorage),
    secureRandom,
    shareSheet: createShareSheet(fileStorage),
    transcriber: createTranscriber(),
    transferServer: createTransferServer(),
    waveformCacheLimitBytes: WAVEFORM_CACHE_LIMIT_BYTES,
  };
}
