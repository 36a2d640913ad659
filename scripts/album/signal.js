export const SAMPLE_RATE_HZ = 44100;

export const toSampleCount = (durationSec) => Math.round(durationSec * SAMPLE_RATE_HZ);
export const toGain = (levelDb) => 10 ** (levelDb / 20);
export const toDecibels = (gain) => 20 * Math.log10(gain);
export const toRadiansPerSample = (frequencyHz) => (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;

export const createStereoBuffer = (durationSec) =>
  [0, 1].map(() => new Float32Array(toSampleCount(durationSec)));

/** Returns a seeded linear congruential generator of values from -1 to 1. */
export const createRandom = (seed) => {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 31;
  };
};

export const addSamples = (target, source, gain = 1, offset = 0) => {
  const sampleCount = Math.min(source.length, target.length - offset);
  for (let index = 0; index < sampleCount; index += 1) {
    target[offset + index] += source[index] * gain;
  }
};

/** Applies raised-cosine fades to both ends of samples, in place. */
export const applyFades = (samples, fadeInSec, fadeOutSec) => {
  const getFadeGain = (index, count) => 0.5 - 0.5 * Math.cos((Math.PI * index) / count);
  const fadeInCount = toSampleCount(fadeInSec);
  const fadeOutCount = toSampleCount(fadeOutSec);
  for (let index = 0; index < fadeInCount; index += 1) {
    samples[index] *= getFadeGain(index, fadeInCount);
  }
  for (let index = 0; index < fadeOutCount; index += 1) {
    samples[samples.length - 1 - index] *= getFadeGain(index, fadeOutCount);
  }
  return samples;
};

// A second-order Butterworth section. direction is 1 for low-pass and -1 for high-pass.
const applyBiquad = (samples, cutoffHz, direction) => {
  const cosine = Math.cos(toRadiansPerSample(cutoffHz));
  const alpha = Math.sin(toRadiansPerSample(cutoffHz)) / Math.SQRT2;
  const b0 = (1 - direction * cosine) / 2 / (1 + alpha);
  const b1 = 2 * direction * b0;
  const a1 = (-2 * cosine) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);
  const filtered = new Float32Array(samples.length);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < samples.length; index += 1) {
    // The offset keeps the state out of the slow subnormal range during silence.
    const input = samples[index] + 1e-20;
    const output = b0 * input + state1;
    state1 = b1 * input - a1 * output + state2;
    state2 = b0 * input - a2 * output;
    filtered[index] = output;
  }
  return filtered;
};

export const applyLowPass = (samples, cutoffHz) => applyBiquad(samples, cutoffHz, 1);
export const applyHighPass = (samples, cutoffHz) => applyBiquad(samples, cutoffHz, -1);

export const getPeak = (samples) => {
  let peak = 0;
  for (let index = 0; index < samples.length; index += 1) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return peak;
};

export const getMeanSquare = (samples) => {
  let sum = 0;
  for (let index = 0; index < samples.length; index += 1) sum += samples[index] ** 2;
  return sum / samples.length;
};
