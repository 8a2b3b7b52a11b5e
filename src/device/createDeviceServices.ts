import type { Services } from '../services/Services';
import { appLifecycle } from './appLifecycle';
import { archiver } from './archiver';
import { audioAnalyzer } from './audioAnalyzer';
import { clipboard } from './clipboard';
import { createDatabase } from './database';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { incomingFiles } from './incomingFiles';
import { keepAwake } from './keepAwake';
import { localNetwork } from './localNetwork';
import { logger } from './logger';
import { createMemoPlayer } from './memoPlayer';
import { createMemoRecorder } from './memoRecorder';
import { permissions } from './permissions';
import { playback } from './playback';
import { secureRandom } from './secureRandom';
import { shareSheet } from './shareSheet';
import { transcriber } from './transcriber';
import { transferServer } from './transferServer';

const WAVEFORM_CACHE_LIMIT_BYTES = 64 * 1024 * 1024;

export function createDeviceServices(): Services {
  return {
    appLifecycle,
    archiver,
    audioAnalyzer,
    clipboard,
    database: createDatabase(),
    documentPicker,
    fileStorage,
    haptics,
    incomingFiles,
    keepAwake,
    localNetwork,
    logger,
    memoPlayer: createMemoPlayer(),
    memoRecorder: createMemoRecorder(),
    permissions,
    playback,
    secureRandom,
    shareSheet,
    transcriber,
    transferServer,
    waveformCacheLimitBytes: WAVEFORM_CACHE_LIMIT_BYTES,
  };
}
