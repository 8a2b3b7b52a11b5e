import type { Services } from '../../src/services/Services';
import type { SampleRecording } from '../sample-library/sampleRecordings';

export interface Scenario {
  /** The sample library if omitted. */
  createRecordings?: () => SampleRecording[] | Promise<SampleRecording[]>;
  /** Replaces methods of the stand-ins, to reach a state that they would not produce. */
  overrideServices?: (services: Services) => void;
}

export function waitForever(): Promise<never> {
  return new Promise(() => {});
}

export function rejectCall(): Promise<never> {
  return Promise.reject(new Error('The scenario makes this call fail'));
}
