// Writes the timer alarm: a repeated rising chime, as 16-bit mono PCM.
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_PATH = path.join(__dirname, '../assets/sounds/timer_alarm.wav');
const SAMPLE_RATE_HZ = 11_025;
const BYTES_PER_SAMPLE = 2;
// Phone speakers are loudest between 1 and 4 kHz, above the noise of a canner.
const NOTE_FREQUENCIES_HZ = [1047, 1319, 1568, 2093, 1568, 2093];
const NOTE_INTERVAL_SEC = 0.15;
const PHRASE_DURATION_SEC = 1.6;
// iOS ignores a notification sound of 30 seconds or more.
const PHRASE_COUNT = 10;
const ATTACK_SEC = 0.005;
const DECAY_SEC = 0.13;
const PEAK_AMPLITUDE = 32_000;

function getNoteAmplitude(frequencyHz, timeSec) {
  if (timeSec < 0) return 0;
  const envelope = Math.min(timeSec / ATTACK_SEC, 1) * Math.exp(-timeSec / DECAY_SEC);
  const phase = 2 * Math.PI * frequencyHz * timeSec;
  return envelope * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

function createPhraseData() {
  const amplitudes = Array.from({ length: SAMPLE_RATE_HZ * PHRASE_DURATION_SEC }, (_, index) =>
    NOTE_FREQUENCIES_HZ.reduce(
      (sum, frequencyHz, noteIndex) =>
        sum + getNoteAmplitude(frequencyHz, index / SAMPLE_RATE_HZ - noteIndex * NOTE_INTERVAL_SEC),
      0,
    ),
  );
  const gain = PEAK_AMPLITUDE / Math.max(...amplitudes.map(Math.abs));
  const data = Buffer.alloc(amplitudes.length * BYTES_PER_SAMPLE);
  amplitudes.forEach((amplitude, index) => {
    data.writeInt16LE(Math.round(amplitude * gain), index * BYTES_PER_SAMPLE);
  });
  return data;
}

function createWavHeader(dataSize) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataSize, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataSize, 40);
  return header;
}

const soundData = Buffer.concat(Array(PHRASE_COUNT).fill(createPhraseData()));
writeFileSync(OUTPUT_PATH, Buffer.concat([createWavHeader(soundData.length), soundData]));
