// Synthesizes the board's chime: three rising bell tones as 16-bit mono PCM.
import { writeFileSync } from 'node:fs';

import { createRange, sumBy } from '@/lib/arrays';

const OUTPUT_PATH = 'assets/chime.wav';
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const DURATION_SECONDS = 1.4;
const ATTACK_SECONDS = 0.004;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;

/** G5, C6 and E6, which lie above the noise of a grinder. */
const NOTES = [
  { frequency: 783.99, startSeconds: 0 },
  { frequency: 1046.5, startSeconds: 0.14 },
  { frequency: 1318.51, startSeconds: 0.28 },
];

/** Higher partials are quieter and decay faster, as those of a struck bell do. */
const PARTIALS = [
  { ratio: 1, gain: 1, decayRate: 5 },
  { ratio: 2, gain: 0.35, decayRate: 9 },
  { ratio: 2.76, gain: 0.18, decayRate: 14 },
];

function getNoteAmplitude(frequency: number, seconds: number): number {
  if (seconds < 0) return 0;
  const amplitude = sumBy(
    PARTIALS,
    ({ ratio, gain, decayRate }) =>
      gain * Math.exp(-decayRate * seconds) * Math.sin(2 * Math.PI * frequency * ratio * seconds),
  );
  return amplitude * Math.min(1, seconds / ATTACK_SECONDS);
}

function createWavHeader(dataLength: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Length of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataLength, 40);
  return header;
}

const samples = createRange(Math.round(SAMPLE_RATE * DURATION_SECONDS)).map((index) =>
  sumBy(NOTES, (note) => getNoteAmplitude(note.frequency, index / SAMPLE_RATE - note.startSeconds)),
);
const scale = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
samples.forEach((sample, index) =>
  data.writeInt16LE(Math.round(sample * scale), index * BYTES_PER_SAMPLE),
);
writeFileSync(OUTPUT_PATH, Buffer.concat([createWavHeader(data.length), data]));
