import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { parseBuffer } from 'music-metadata';

import { MAXIMUM_ALBUM_BYTES, SCORES } from '../../scripts/album/album';
import { performScore } from '../../scripts/album/performance';

const getAssetPath = (...segments) => path.join(__dirname, '../../assets', ...segments);
const listAssetPaths = (directory) =>
  readdirSync(getAssetPath(directory)).map((fileName) => getAssetPath(directory, fileName));

const MUSIC_PATHS = listAssetPaths('music');

// Jest gives every asset the same value. Here each resolves to its path, so that it can be read.
MUSIC_PATHS.forEach((filePath) => jest.doMock(filePath, () => filePath));
const { ORIGINAL_ALBUM } = require('../../services/music/originalAlbum');

const readMetadata = (filePath) =>
  parseBuffer(new Uint8Array(readFileSync(filePath)), 'audio/mpeg', { duration: true });

test('the album lists every score in order, with the duration of its performance', () => {
  expect(ORIGINAL_ALBUM.tracks).toMatchObject(
    SCORES.map((score, index) => ({
      id: score.id,
      title: score.title,
      trackNumber: index + 1,
      durationSec: performScore(score).durationSec,
    })),
  );
});

test('the album is within its size limit', () => {
  const totalBytes = MUSIC_PATHS.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  expect(totalBytes).toBeLessThan(MAXIMUM_ALBUM_BYTES);
});

describe.each(ORIGINAL_ALBUM.tracks)('the file of $title', (track) => {
  test('has the listed tags', async () => {
    expect((await readMetadata(track.asset)).common).toMatchObject({
      title: track.title,
      artist: ORIGINAL_ALBUM.artist,
      album: ORIGINAL_ALBUM.title,
      year: ORIGINAL_ALBUM.year,
      trackNumber: track.trackNumber,
      trackTotal: ORIGINAL_ALBUM.tracks.length,
    });
  });

  test('has the listed duration', async () => {
    expect((await readMetadata(track.asset)).format.duration).toBeCloseTo(track.durationSec, 0);
  });

  test('embeds a front cover', async () => {
    const { common } = await readMetadata(track.asset);
    expect(common.picture).toMatchObject([{ format: 'image/jpeg', type: 'Cover (front)' }]);
  });
});

test.each([
  ['timer-alarm.mp3', 3],
  ['silence.mp3', 0.5],
])('%s lasts %d s', async (fileName, durationSec) => {
  const { format } = await readMetadata(getAssetPath('sounds', fileName));
  expect(Math.abs(format.duration - durationSec)).toBeLessThan(0.1);
});
