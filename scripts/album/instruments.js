import {
  SAMPLE_RATE_HZ,
  applyFades,
  applyHighPass,
  applyLowPass,
  toRadiansPerSample,
  toSampleCount,
} from './signal';

// Far below the Nyquist frequency, so that nothing aliases or sounds harsh.
const MAXIMUM_PARTIAL_HZ = 9000;

// Adds an exponentially decaying sine wave, computed by a two-pole resonator.
const addPartial = (samples, frequencyHz, gain, decaySec) => {
  if (frequencyHz > MAXIMUM_PARTIAL_HZ) return;
  const angle = toRadiansPerSample(frequencyHz);
  const radius = Math.exp(-1 / (decaySec * SAMPLE_RATE_HZ));
  const feedback = 2 * radius * Math.cos(angle);
  const damping = radius * radius;
  const sampleCount = Math.min(samples.length, toSampleCount(12 * decaySec));
  let previous = 0;
  let current = gain * Math.sin(angle);
  for (let index = 1; index < sampleCount; index += 1) {
    samples[index] += current;
    const next = feedback * current - damping * previous;
    previous = current;
    current = next;
  }
};

// listPartials returns [frequency ratio, gain, decaySec] entries for a note.
const createModalInstrument = (attackSec, releaseSec, listPartials) => ({
  attackSec,
  releaseSec,
  fillSamples: (samples, note) => {
    for (const [ratio, gain, decaySec] of listPartials(note)) {
      addPartial(samples, note.frequencyHz * ratio, gain, decaySec);
    }
  },
});

const createWaveInstrument = (attackSec, releaseSec, getSample) => ({
  attackSec,
  releaseSec,
  fillSamples: (samples, note) => {
    const angle = toRadiansPerSample(note.frequencyHz);
    for (let index = 0; index < samples.length; index += 1) {
      samples[index] = getSample(angle * index, index / SAMPLE_RATE_HZ, note);
    }
  },
});

const createNoiseInstrument = ({ attackSec, decaySec, lowHz, highHz }) => ({
  attackSec,
  releaseSec: 0.15,
  fillSamples: (samples, { getRandom }) => {
    const noise = samples.map(
      (_, index) => getRandom() * Math.exp(-index / (decaySec * SAMPLE_RATE_HZ)),
    );
    samples.set(applyLowPass(applyLowPass(applyHighPass(noise, lowHz), highHz), highHz));
  },
});

const listHarmonics = (count) => Array.from({ length: count }, (_, index) => index + 1);

const INSTRUMENTS = {
  // The gains are those of a string plucked at 0.17 of its length.
  guitar: createModalInstrument(0.003, 0.18, ({ frequencyHz, velocity }) =>
    listHarmonics(20).map((harmonic) => [
      harmonic,
      Math.sin(Math.PI * harmonic * 0.17) / harmonic ** (1.85 - 0.5 * velocity),
      1.5 / (1 + ((harmonic * frequencyHz) / 650) ** 1.4),
    ]),
  ),
  // Two slightly inharmonic strings: one gives the quick initial decay, one the long sustain.
  piano: createModalInstrument(0.004, 0.3, ({ frequencyHz, velocity }) =>
    listHarmonics(12).flatMap((harmonic) => {
      const ratio = harmonic * Math.sqrt(1 + 0.0003 * (harmonic ** 2 - 1));
      const gain = Math.exp((-harmonic * frequencyHz) / (3200 * velocity)) / harmonic ** 1.1;
      const decaySec = 3.2 / (1 + (harmonic * frequencyHz) / 900);
      return [
        [ratio, 0.6 * gain, decaySec / 5],
        [ratio * 1.0007, 0.4 * gain, decaySec],
      ];
    }),
  ),
  marimba: createModalInstrument(0.002, 0.35, ({ frequencyHz, velocity }) => [
    [1, 1, 0.42 * Math.sqrt(440 / frequencyHz)],
    [2, 0.06, 0.15],
    [4, 0.35 * velocity, 0.07],
    [9.8, 0.08 * velocity, 0.02],
  ]),
  vibraphone: createModalInstrument(0.003, 0.3, ({ velocity }) => [
    [1, 1, 1.5],
    [1.007, 0.12, 1.5],
    [2, 0.07, 0.7],
    [4, 0.2 * velocity, 0.3],
    [10, 0.03 * velocity, 0.05],
  ]),
  celesta: createModalInstrument(0.002, 0.55, ({ velocity }) => [
    [1, 1, 0.9],
    [2, 0.2, 0.45],
    [3, 0.09 * velocity, 0.22],
    [5.4, 0.05 * velocity, 0.06],
  ]),
  // The upper harmonics carry the line on speakers that cannot reproduce the fundamental.
  bass: createModalInstrument(0.008, 0.07, () =>
    [1, 0.7, 0.36, 0.18, 0.09, 0.05, 0.03].map((gain, index) => [
      index + 1,
      gain,
      1.5 / (1 + 0.5 * index),
    ]),
  ),
  // Three detuned oscillators. The random detuning keeps notes from beating in step.
  pad: createModalInstrument(0.45, 0.6, ({ getRandom }) =>
    [-0.003, 0, 0.003].flatMap((detuning) => {
      const ratio = 1 + detuning + 0.0008 * getRandom();
      const gain = detuning === 0 ? 1 : 0.45;
      return listHarmonics(7).map((harmonic) => [harmonic * ratio, gain / harmonic ** 1.7, 9]);
    }),
  ),
  // Frequency modulation at a 1:1 ratio, plus the short ring of the tine.
  electricPiano: createWaveInstrument(0.003, 0.16, (phase, timeSec, { velocity }) => {
    const modulationIndex = velocity * (0.45 + 1.2 * Math.exp(-timeSec / 0.35));
    const body = Math.sin(phase + modulationIndex * Math.sin(phase));
    const tine = 0.05 * velocity * Math.sin(7 * phase) * Math.exp(-timeSec / 0.06);
    return (body + tine) * Math.exp(-timeSec / 1.4);
  }),
  // The vibrato (5 Hz, about 9 cents) sets in as a note is held.
  flute: createWaveInstrument(0.05, 0.1, (phase, timeSec, { frequencyHz, velocity }) => {
    const vibrato = Math.min(1, timeSec / 0.7) ** 2 * Math.sin(2 * Math.PI * 5 * timeSec);
    const angle = phase + 0.001 * frequencyHz * vibrato;
    const overtones = 0.3 * Math.sin(2 * angle) + 0.13 * Math.sin(3 * angle);
    return (Math.sin(angle) + velocity * overtones) * (1 + 0.07 * vibrato) * Math.exp(-timeSec / 3);
  }),
  // A sine wave that falls from 122 Hz to 52 Hz.
  kick: createWaveInstrument(0.003, 0.1, (phase, timeSec) => {
    const cycleCount = 52 * timeSec + 70 * 0.025 * (1 - Math.exp(-timeSec / 0.025));
    return Math.sin(2 * Math.PI * cycleCount) * Math.exp(-timeSec / 0.08);
  }),
  brush: createNoiseInstrument({ attackSec: 0.006, decaySec: 0.085, lowHz: 700, highHz: 5500 }),
  shaker: createNoiseInstrument({ attackSec: 0.016, decaySec: 0.03, lowHz: 4500, highHz: 8000 }),
};

/** Returns the mono samples of one note, including its release. */
export const renderNote = (instrumentName, { pitch, durationSec, velocity }, getRandom) => {
  const { attackSec, releaseSec, fillSamples } = INSTRUMENTS[instrumentName];
  const samples = new Float32Array(toSampleCount(durationSec + releaseSec));
  fillSamples(samples, { frequencyHz: 440 * 2 ** ((pitch - 69) / 12), velocity, getRandom });
  return applyFades(samples, attackSec, releaseSec);
};
