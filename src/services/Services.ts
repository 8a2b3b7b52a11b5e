import type { AppLifecycle } from './AppLifecycle';
import type { Archiver } from './Archiver';
import type { AudioAnalyzer } from './AudioAnalyzer';
import type { Clipboard } from './Clipboard';
import type { Database } from './Database';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStorage } from './FileStorage';
import type { Haptics } from './Haptics';
import type { IncomingFiles } from './IncomingFiles';
import type { KeepAwake } from './KeepAwake';
import type { LocalNetwork } from './LocalNetwork';
import type { Logger } from './Logger';
import type { MemoPlayer } from './MemoPlayer';
import type { MemoRecorder } from './MemoRecorder';
import type { Permissions } from './Permissions';
import type { PlaybackService } from './PlaybackService';
import type { SecureRandom } from './SecureRandom';
import type { ShareSheet } from './ShareSheet';
import type { Transcriber } from './Transcriber';
import type { TransferServer } from './TransferServer';

/** Everything that the app needs from the device. Each entry point supplies its own set. */
export interface Services {
  appLifecycle: AppLifecycle;
  archiver: Archiver;
  audioAnalyzer: AudioAnalyzer;
  clipboard: Clipboard;
  database: Database;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  incomingFiles: IncomingFiles;
  keepAwake: KeepAwake;
  localNetwork: LocalNetwork;
  logger: Logger;
  memoPlayer: MemoPlayer;
  memoRecorder: MemoRecorder;
  permissions: Permissions;
  playback: PlaybackService;
  secureRandom: SecureRandom;
  shareSheet: ShareSheet;
  transcriber: Transcriber;
  transferServer: TransferServer;
  /** The most peak data that the database may cache. */
  waveformCacheLimitBytes: number;
}
