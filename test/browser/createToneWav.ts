import type { TimeRange } from '../../src/services/TimeRange';

const SAMPLE_RATE_HZ = 8000;
const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
const BYTES_PER_SAMPLE = 2;
const TONE_FREQUENCY_HZ = 440;
const TONE_AMPLITUDE = 30_000;

function createWavHeader(dataSizeBytes: number) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataSizeBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataSizeBytes, 40);
  return header;
}

/** A mono WAV file for `importFiles`, silent except from `startMs` to `endMs`. */
export function createToneWav(durationMs: number, { startMs, endMs }: TimeRange) {
  const samples = Buffer.alloc(durationMs * SAMPLES_PER_MS * BYTES_PER_SAMPLE);
  for (let index = startMs * SAMPLES_PER_MS; index < endMs * SAMPLES_PER_MS; index += 1) {
    const phase = (2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE_HZ;
    samples.writeInt16LE(Math.round(TONE_AMPLITUDE * Math.sin(phase)), index * BYTES_PER_SAMPLE);
  }
  const buffer = Buffer.concat([createWavHeader(samples.length), samples]);
  return { name: 'Tone.wav', mimeType: 'audio/wav', buffer };
}
