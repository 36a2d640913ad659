import { applyHighPass, getPeak, toDecibels, toSampleCount } from './signal';

// No instrument reaches this frequency, so any peak above it comes from a discontinuity.
const CLICK_CUTOFF_HZ = 18000;
const EDGE_SEC = 0.02;

const measureLoudestChannel = (channels, getAmplitude) =>
  toDecibels(Math.max(...channels.map(getAmplitude)));

export const measureClickDb = (channels) =>
  measureLoudestChannel(channels, (samples) =>
    getPeak(Array(3).fill(CLICK_CUTOFF_HZ).reduce(applyHighPass, samples)),
  );

export const measureDcOffsetDb = (channels) =>
  measureLoudestChannel(channels, (samples) =>
    Math.abs(samples.reduce((sum, sample) => sum + sample) / samples.length),
  );

/** Returns the peak level of the first and last EDGE_SEC of the audio. */
export const measureEdgeDb = (channels) => {
  const count = toSampleCount(EDGE_SEC);
  return measureLoudestChannel(channels, (samples) =>
    Math.max(getPeak(samples.subarray(0, count)), getPeak(samples.subarray(-count))),
  );
};

/** Throws unless every measurement named in limits is within its { min, max }. */
export const assertWithinLimits = (fileName, measurements, limits) => {
  for (const [name, { min = -Infinity, max = Infinity }] of Object.entries(limits)) {
    const value = measurements[name];
    if (!(value >= min && value <= max)) {
      throw new Error(`${fileName}: ${name} is ${value}, outside the range ${min} to ${max}.`);
    }
  }
};
