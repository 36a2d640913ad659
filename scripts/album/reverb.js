import { SAMPLE_RATE_HZ, applyHighPass, applyLowPass } from './signal';

// Prime lengths of 23 to 97 ms, so that the echoes of the delay lines never coincide.
const DELAY_SAMPLE_COUNTS = [1031, 1327, 1693, 2053, 2521, 3049, 3607, 4271];
const DIFFUSER_SAMPLE_COUNTS = [149, 211, 379, 557];
const DIFFUSER_GAIN = 0.62;
// The coefficient of the low-pass filter in each loop: treble decays sooner, as in a room.
const DAMPING = 0.3;

const applyAllPass = (samples, delaySampleCount) => {
  const output = new Float32Array(samples.length);
  for (let index = delaySampleCount; index < samples.length; index += 1) {
    const delayedIndex = index - delaySampleCount;
    output[index] = samples[delayedIndex] + DIFFUSER_GAIN * (output[delayedIndex] - samples[index]);
  }
  return output;
};

/** Returns the stereo reverberation of mono samples, from a Householder feedback delay network. */
export const renderReverb = (samples, decaySec) => {
  const filtered = applyLowPass(applyHighPass(samples, 180), 5500);
  const input = DIFFUSER_SAMPLE_COUNTS.reduce(applyAllPass, filtered);
  const channels = [0, 1].map(() => new Float32Array(input.length));
  const lines = DELAY_SAMPLE_COUNTS.map((sampleCount, lineIndex) => ({
    buffer: new Float64Array(sampleCount),
    gain: 10 ** ((-3 * sampleCount) / (decaySec * SAMPLE_RATE_HZ)),
    polarity: lineIndex % 4 < 2 ? 0.35 : -0.35,
    channel: channels[lineIndex % 2],
    position: 0,
    output: 0.0,
  }));
  for (let index = 0; index < input.length; index += 1) {
    let sum = 0;
    for (const line of lines) {
      line.output = (1 - DAMPING) * line.gain * line.buffer[line.position] + DAMPING * line.output;
      line.channel[index] += line.output;
      sum += line.output;
    }
    const reflection = (2 * sum) / lines.length;
    for (const line of lines) {
      line.buffer[line.position] = line.polarity * input[index] + line.output - reflection;
      line.position = (line.position + 1) % line.buffer.length;
    }
  }
  return channels;
};
