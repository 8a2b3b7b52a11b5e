import type { Services } from '../../src/services/Services';
import { createTransferServer } from '../services/transferServer';
import { rejectCall, waitForever, type Scenario } from './Scenario';
import { createUploadScript } from './uploadScript';

function defineScenario(overrideServices: (services: Services) => void): Scenario {
  return { overrideServices };
}

const UNRENDERABLE_LANGUAGE = {
  locale: 'en-US',
  isAvailable: true,
  get displayName(): string {
    throw new Error('The scenario makes rendering fail');
  },
};

/** The sample library, on a device that is slow or fails in one way. */
export const DEVICE_SCENARIOS = {
  'slow-start': defineScenario(({ database }) => (database.openConnection = waitForever)),
  'database-error': defineScenario(({ database }) => (database.openConnection = rejectCall)),
  'settings-render-error': defineScenario(
    ({ transcriber }) => (transcriber.listLanguages = async () => [UNRENDERABLE_LANGUAGE]),
  ),
  'low-storage': defineScenario(({ fileStorage }) => (fileStorage.getFreeBytes = async () => 0)),
  'slow-storage': defineScenario(({ fileStorage }) => {
    fileStorage.copyExternalFile = waitForever;
    fileStorage.moveFile = waitForever;
    fileStorage.writeTextFile = waitForever;
  }),
  'slow-save': defineScenario(({ documentPicker }) => (documentPicker.saveFileCopy = waitForever)),
  'export-error': defineScenario(({ fileStorage }) => (fileStorage.writeTextFile = rejectCall)),
  'slow-load': defineScenario(({ playback }) => (playback.loadAudioFile = waitForever)),
  'slow-seek': defineScenario(({ playback }) => (playback.seekToPosition = waitForever)),
  'missing-audio': defineScenario(({ playback }) => (playback.loadAudioFile = rejectCall)),
  'no-waveform': defineScenario(({ audioAnalyzer }) => (audioAnalyzer.extractPeaks = waitForever)),
  'microphone-denied': defineScenario(
    ({ permissions }) => (permissions.requestMicrophoneAccess = async () => false),
  ),
  'recording-interrupted': defineScenario(services => {
    const { memoRecorder } = services;
    services.memoRecorder = {
      ...memoRecorder,
      startRecording: path => memoRecorder.startRecording(path, () => {}),
    };
  }),
  'no-wifi': defineScenario(({ localNetwork }) => (localNetwork.listInterfaces = async () => [])),
  'slow-transfer-start': defineScenario(
    ({ transferServer }) => (transferServer.start = waitForever),
  ),
  'transfer-error': defineScenario(({ transferServer }) => (transferServer.start = rejectCall)),
  uploads: defineScenario(
    services =>
      (services.transferServer = createTransferServer(createUploadScript(services.fileStorage))),
  ),
};
