import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ALBUM_TAGS, MAXIMUM_ALBUM_BYTES, SCORES } from './album/album';
import { writeCover } from './album/cover';
import { applyGainAndLimiter, decodeFile, encodeMp3, measureLoudness } from './album/ffmpeg';
import {
  assertWithinLimits,
  measureClickDb,
  measureDcOffsetDb,
  measureEdgeDb,
} from './album/measurements';
import { mixScore } from './album/mixer';
import { createStereoBuffer } from './album/signal';
import { renderTimerAlarm } from './album/timerAlarm';

const MUSIC_DIRECTORY = path.join(__dirname, '../assets/music');
const SOUNDS_DIRECTORY = path.join(__dirname, '../assets/sounds');
const COVER_SIZE_PX = 720;
const EMBEDDED_COVER_SIZE_PX = 240;
const SILENCE_SEC = 0.5;
const TRACK_LOUDNESS_LUFS = -16;
// The alarm has to be heard over music and kitchen noise.
const ALARM_LOUDNESS_LUFS = -10;
// LAME scales its input by 0.95 at this bit rate.
const ENCODER_LOSS_DB = 0.45;
const LOUDNESS_TOLERANCE_LU = 0.5;
const SIGNAL_LIMITS = {
  truePeakDbtp: { max: -1 },
  clickDb: { max: -60 },
  dcOffsetDb: { max: -70 },
  edgeDb: { max: -70 },
};

const writeMaster = (mix, outputPath, targetLufs, metadata) => {
  const gainDb = targetLufs + ENCODER_LOSS_DB - measureLoudness(mix).loudnessLufs;
  const master = applyGainAndLimiter(mix, gainDb);
  encodeMp3(master, outputPath, metadata);

  const decoded = decodeFile(outputPath);
  const measurements = {
    ...measureLoudness(decoded),
    // Measured before encoding, because the encoder's low-pass filter hides clicks.
    clickDb: measureClickDb(master),
    dcOffsetDb: measureDcOffsetDb(decoded),
    edgeDb: measureEdgeDb(decoded),
  };
  const fileName = path.basename(outputPath);
  const summary = Object.entries(measurements).map(
    ([name, value]) => `${name}=${value.toFixed(1)}`,
  );
  console.log(fileName, ...summary);
  assertWithinLimits(fileName, measurements, {
    ...SIGNAL_LIMITS,
    loudnessLufs: {
      min: targetLufs - LOUDNESS_TOLERANCE_LU,
      max: targetLufs + LOUDNESS_TOLERANCE_LU,
    },
  });
};

const writeSounds = () => {
  encodeMp3(createStereoBuffer(SILENCE_SEC), path.join(SOUNDS_DIRECTORY, 'silence.mp3'));
  const alarmPath = path.join(SOUNDS_DIRECTORY, 'timer-alarm.mp3');
  writeMaster(renderTimerAlarm(), alarmPath, ALARM_LOUDNESS_LUFS);
};

const writeTracks = (coverPath) => {
  SCORES.forEach((score, index) => {
    const tags = { ...ALBUM_TAGS, title: score.title, track: `${index + 1}/${SCORES.length}` };
    const outputPath = path.join(MUSIC_DIRECTORY, `${score.id}.mp3`);
    writeMaster(mixScore(score), outputPath, TRACK_LOUDNESS_LUFS, { tags, coverPath });
  });
};

const renderAlbum = async () => {
  writeSounds();
  await writeCover(path.join(MUSIC_DIRECTORY, 'cover.jpg'), COVER_SIZE_PX);

  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'snug-album-'));
  try {
    const coverPath = path.join(temporaryDirectory, 'cover.jpg');
    await writeCover(coverPath, EMBEDDED_COVER_SIZE_PX);
    writeTracks(coverPath);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }

  const totalBytes = readdirSync(MUSIC_DIRECTORY)
    .map((fileName) => statSync(path.join(MUSIC_DIRECTORY, fileName)).size)
    .reduce((sum, size) => sum + size);
  console.log(`totalBytes=${totalBytes}`);
  assertWithinLimits('assets/music', { totalBytes }, { totalBytes: { max: MAXIMUM_ALBUM_BYTES } });
};

renderAlbum().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
