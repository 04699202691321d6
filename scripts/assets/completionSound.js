const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_SIZE = 44;
const PEAK_SAMPLE = 0.7 * 32_767;

// Times are in seconds and frequencies in hertz.
const DURATION = 0.75;
const ATTACK_DURATION = 0.004;
const FADE_OUT_DURATION = 0.1;

// A rising major arpeggio: G5, B5, D6, G6.
const NOTES = [
  { frequency: 783.99, startTime: 0, decayTime: 0.07 },
  { frequency: 987.77, startTime: 0.06, decayTime: 0.07 },
  { frequency: 1174.66, startTime: 0.12, decayTime: 0.09 },
  { frequency: 1567.98, startTime: 0.19, decayTime: 0.15 },
];

// Higher harmonics are quieter and decay faster, as on a mallet instrument.
const HARMONICS = [
  { multiple: 1, gain: 1 },
  { multiple: 2, gain: 0.2 },
  { multiple: 4, gain: 0.06 },
];

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function sampleNote({ frequency, startTime, decayTime }, time) {
  const elapsedTime = Math.max(0, time - startTime);
  const attackGain = Math.min(1, elapsedTime / ATTACK_DURATION);
  const harmonicSamples = HARMONICS.map(({ multiple, gain }) => {
    const decayGain = Math.exp((-elapsedTime * multiple) / decayTime);
    return gain * decayGain * Math.sin(2 * Math.PI * frequency * multiple * elapsedTime);
  });
  return attackGain * sumValues(harmonicSamples);
}

/** Encodes integer `samples` as 16-bit mono PCM. */
function encodeWav(samples) {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_SIZE + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(sample, WAV_HEADER_SIZE + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

function synthesizeCompletionSound() {
  const samples = Array.from({ length: Math.floor(DURATION * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const fadeGain = Math.min(1, (DURATION - time) / FADE_OUT_DURATION);
    return fadeGain * sumValues(NOTES.map((note) => sampleNote(note, time)));
  });
  const peak = Math.max(...samples.map(Math.abs));
  return encodeWav(samples.map((sample) => Math.round((sample / peak) * PEAK_SAMPLE)));
}

module.exports = { synthesizeCompletionSound };
