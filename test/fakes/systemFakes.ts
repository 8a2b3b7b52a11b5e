import type { AppLifecycle, LifecycleState } from '../../src/services/AppLifecycle';
import type { Clipboard } from '../../src/services/Clipboard';
import type { DocumentPicker } from '../../src/services/DocumentPicker';
import type { Haptics } from '../../src/services/Haptics';
import type { IncomingFiles } from '../../src/services/IncomingFiles';
import type { KeepAwake } from '../../src/services/KeepAwake';
import type {
  LocalNetwork,
  LocalNetworkEvent,
  NetworkInterface,
} from '../../src/services/LocalNetwork';
import type { Logger } from '../../src/services/Logger';
import type { Permissions } from '../../src/services/Permissions';
import type { ReceivedFile } from '../../src/services/ReceivedFile';
import type { ShareSheet } from '../../src/services/ShareSheet';
import { FakeEventSource } from './FakeEventSource';

// The fakes that only return what a test has set, or record what the app has asked.

export class FakeAppLifecycle extends FakeEventSource<LifecycleState> implements AppLifecycle {
  private state: LifecycleState = 'foreground';

  getState() {
    return this.state;
  }

  changeState(state: LifecycleState) {
    this.state = state;
    this.emitEvent(state);
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  async copyText(text: string) {
    this.text = text;
  }
}

export class FakeDocumentPicker implements DocumentPicker {
  /** Empty if the user cancels. */
  pickedFiles: ReceivedFile[] = [];
  readonly savedPaths: string[] = [];

  async pickAudioFiles() {
    return this.pickedFiles;
  }

  async pickZipFile() {
    return this.pickedFiles[0] ?? null;
  }

  async saveFileCopy(path: string) {
    this.savedPaths.push(path);
    return true;
  }
}

export class FakeHaptics implements Haptics {
  impactCount = 0;

  playImpact() {
    this.impactCount += 1;
  }
}

export class FakeIncomingFiles extends FakeEventSource<void> implements IncomingFiles {
  readonly inboxDirectories = ['/inbox'];
  private readonly queuedFiles: ReceivedFile[] = [];

  shareFiles(...files: ReceivedFile[]) {
    this.queuedFiles.push(...files);
    this.emitEvent();
  }

  async takeQueuedFiles() {
    return this.queuedFiles.splice(0);
  }
}

export class FakeKeepAwake implements KeepAwake {
  isScreenKeptOn = false;

  setScreenKeptOn(isKeptOn: boolean) {
    this.isScreenKeptOn = isKeptOn;
  }
}

export class FakeLocalNetwork extends FakeEventSource<LocalNetworkEvent> implements LocalNetwork {
  interfaces: NetworkInterface[] = [{ transport: 'wifi', ipv4Address: '192.168.1.23' }];
  hasBackgroundTask = false;

  changeInterfaces(interfaces: NetworkInterface[]) {
    this.interfaces = interfaces;
    this.emitEvent({ type: 'interfacesChanged' });
  }

  async listInterfaces() {
    return this.interfaces;
  }

  async beginBackgroundTask() {
    this.hasBackgroundTask = true;
  }

  async endBackgroundTask() {
    this.hasBackgroundTask = false;
  }
}

export class FakeLogger implements Logger {
  readonly errors: { message: string; error: unknown }[] = [];

  logError(message: string, error: unknown) {
    this.errors.push({ message, error });
  }
}

export class FakePermissions implements Permissions {
  isMicrophoneGranted = true;
  microphoneRequestCount = 0;
  hasOpenedSystemSettings = false;

  async requestMicrophoneAccess() {
    this.microphoneRequestCount += 1;
    return this.isMicrophoneGranted;
  }

  async openSystemSettings() {
    this.hasOpenedSystemSettings = true;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: { path: string; mimeType: string }[] = [];

  async shareFile(path: string, mimeType: string) {
    this.sharedFiles.push({ path, mimeType });
  }
}
