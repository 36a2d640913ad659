import { spawnSync } from 'node:child_process';

import { SAMPLE_RATE_HZ } from './signal';

const PCM_FORMAT = ['-f', 'f32le', '-ar', SAMPLE_RATE_HZ, '-ac', 2];
const PCM_INPUT = [...PCM_FORMAT, '-i', 'pipe:0'];
// A constant bit rate makes seeking exact. This is the highest that fits the album in 12 MB.
const BIT_RATE = '112k';
// -2.5 dBFS, because encoding raises peaks.
const LIMITER_CEILING = 0.75;

const interleaveChannels = ([left, right]) => {
  const frames = new Float32Array(2 * left.length);
  for (let index = 0; index < left.length; index += 1) {
    frames[2 * index] = left[index];
    frames[2 * index + 1] = right[index];
  }
  return frames;
};

const splitChannels = (bytes) => {
  const frames = new Float32Array(new Uint8Array(bytes).buffer);
  return [0, 1].map((channelIndex) =>
    new Float32Array(frames.length / 2).map((_, index) => frames[2 * index + channelIndex]),
  );
};

const runFfmpeg = (args, inputChannels) => {
  const result = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args.map(String)], {
    input: inputChannels && interleaveChannels(inputChannels),
    maxBuffer: Infinity,
  });
  if (result.status !== 0) throw new Error(`ffmpeg failed: ${result.stderr ?? result.error}`);
  return result;
};

export const measureLoudness = (channels) => {
  const filter = 'ebur128=peak=true:framelog=verbose';
  const summary = runFfmpeg([...PCM_INPUT, '-af', filter, '-f', 'null', '-'], channels).stderr;
  const readValue = (label) => Number(new RegExp(` ${label}: +(\\S+)`).exec(summary)[1]);
  return {
    loudnessLufs: readValue('I'),
    loudnessRangeLu: readValue('LRA'),
    truePeakDbtp: readValue('Peak'),
  };
};

export const applyGainAndLimiter = (channels, gainDb) => {
  const filter = `volume=${gainDb}dB,alimiter=limit=${LIMITER_CEILING}:level=false:release=80`;
  return splitChannels(
    runFfmpeg([...PCM_INPUT, '-af', filter, ...PCM_FORMAT, 'pipe:1'], channels).stdout,
  );
};

export const encodeMp3 = (channels, outputPath, { tags = {}, coverPath } = {}) => {
  const coverArgs = coverPath
    ? [
        '-i',
        coverPath,
        '-map',
        0,
        '-map',
        1,
        '-c:v',
        'copy',
        '-metadata:s:v',
        'comment=Cover (front)',
      ]
    : [];
  const tagArgs = Object.entries(tags).flatMap(([name, value]) => [
    '-metadata',
    `${name}=${value}`,
  ]);
  const codecArgs = ['-c:a', 'libmp3lame', '-b:a', BIT_RATE, '-id3v2_version', 3];
  runFfmpeg([...PCM_INPUT, ...coverArgs, ...tagArgs, ...codecArgs, outputPath], channels);
};

export const decodeFile = (inputPath) =>
  splitChannels(runFfmpeg(['-i', inputPath, ...PCM_FORMAT, 'pipe:1']).stdout);
