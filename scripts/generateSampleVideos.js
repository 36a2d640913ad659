// Renders the videos of the development sample drive. Needs ffmpeg with libx264 and drawtext.
// Usage: npx tsx scripts/generateSampleVideos.js
import { execFileSync } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { getTilePalette } from '../styles/tilePalettes';
import { selectByHash } from '../utils/selectByHash';
import { recreateDirectory } from './artwork/files';
import { FILM_SCENES } from './artwork/filmScenes';
import { BRAND_FONT_PATH } from './artwork/rasterize';
import { CREAM } from './artwork/svg';
import { renderTile } from './artwork/writeTiles';

const VIDEOS_DIRECTORY = path.join(__dirname, '..', 'dev', 'sampleDrive', 'Videos');
const FRAME_WIDTH_PX = 960;
const FRAME_HEIGHT_PX = 540;
const FILM_DURATION_SECONDS = 180;
const EPISODE_DURATION_SECONDS = 120;
// Key frames are most of a file's size, so the interval is long.
const KEY_FRAME_INTERVAL = 90;

const SILENT_TRACK = { language: 'eng', source: 'anullsrc=r=8000:cl=mono' };

/** Returns a track that chimes every 10 seconds, so that a change of track can be heard. */
const createChimeTrack = (language, frequencyHz) => ({
  language,
  source: `aevalsrc='0.2*sin(2*PI*${frequencyHz}*t)*max(0,1-mod(t,10))':s=8000`,
});

const SUBTITLES = `1
00:00:01,000 --> 00:00:20,000
The tide turns at midnight.

2
00:00:21,000 --> 00:01:30,000
Then we sail before the lamps go out.

3
00:01:31,000 --> 00:02:55,000
Salt Harbour will still be here in the morning.
`;

const createFilm = (title, fileName, options) => ({
  title,
  relativePath: `Films/${fileName}`,
  durationSeconds: FILM_DURATION_SECONDS,
  ...options,
});

const createEpisodes = (show, season, episodeTitles, formatPath) =>
  episodeTitles.map((title, index) => ({
    title,
    paletteSeed: show,
    relativePath: `Shows/${show}/${formatPath(season, index + 1, title)}`,
    durationSeconds: EPISODE_DURATION_SECONDS,
  }));

const formatNightFerryPath = (season, episode, title) =>
  `Season ${season}/Night Ferry - S0${season}E0${episode} - ${title}.mp4`;

const formatHarbourLightsPath = (season, episode, title) =>
  `Harbour Lights ${season}x0${episode} ${title}.mkv`;

const VIDEOS = [
  createFilm('The Long Thaw', 'The.Long.Thaw.1996.1080p.mkv', {
    durationSeconds: 6000,
    frameRate: '1/5',
  }),
  createFilm('Salt Harbour', 'Salt Harbour (1994)/Salt Harbour (1994).mp4', {
    audioTracks: [createChimeTrack('eng', 440), createChimeTrack('fra', 660)],
    hasSubtitles: true,
  }),
  createFilm('Paper Kingdoms', 'Paper Kingdoms (2000).mp4'),
  createFilm('A Map of Rain', 'A.Map.of.Rain.2002.720p.BluRay.x264.mkv'),
  createFilm('Copper Line', 'Copper Line [2004] [1080p].mp4'),
  createFilm('Small Hours', 'Small_Hours_2006.mp4'),
  createFilm('The Ninth Orchard', 'The Ninth Orchard (2008)/The Ninth Orchard (2008).mkv'),
  createFilm('Low Orbit', 'Low.Orbit.2010.WEB-DL.AAC.mp4'),
  createFilm('Winter Market', 'Winter Market 2012.mp4'),
  createFilm('Glasswing', 'Glasswing (2014) - 1080p.mkv'),
  createFilm('Tin Cathedral', 'Tin Cathedral - 2016.mp4'),
  ...createEpisodes(
    'Night Ferry',
    1,
    ['The Manifest', 'Dead Reckoning', 'Slack Water', 'Landfall', 'Ballast'],
    formatNightFerryPath,
  ),
  ...createEpisodes(
    'Night Ferry',
    2,
    ['Spring Tide', 'The Stowaway', 'Fog Signal', 'Middle Watch', 'Last Crossing'],
    formatNightFerryPath,
  ),
  ...createEpisodes(
    'Harbour Lights',
    1,
    ['First Light', 'The Keeper', 'Safe Passage'],
    formatHarbourLightsPath,
  ),
];

const VIDEO_FILTERS = [
  'scale=out_color_matrix=bt709',
  'format=yuv420p',
  String.raw`drawtext=fontfile='${BRAND_FONT_PATH}':text='%{pts\:gmtime\:0\:%T}':fontcolor=${CREAM}:fontsize=22:x=48:y=112`,
];

const createFfmpegArguments = (video, framePath, subtitlePath) => {
  const { durationSeconds, frameRate = '1', audioTracks = [SILENT_TRACK], hasSubtitles } = video;
  const inputs = [
    ['-loop', '1', '-framerate', frameRate, '-i', framePath],
    ...audioTracks.map(({ source }) => ['-f', 'lavfi', '-i', source]),
    ...(hasSubtitles ? [['-i', subtitlePath]] : []),
  ];
  return [
    inputs,
    inputs.map((_, index) => ['-map', `${index}`]),
    ['-t', `${durationSeconds}`, '-vf', VIDEO_FILTERS.join(',')],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '33', '-bf', '0', '-threads', '1'],
    ['-g', `${KEY_FRAME_INTERVAL}`, '-colorspace', 'bt709', '-c:a', 'aac', '-b:a', '12k'],
    audioTracks.map(({ language }, index) => [`-metadata:s:a:${index}`, `language=${language}`]),
    hasSubtitles ? ['-c:s', 'mov_text', '-metadata:s:s:0', 'language=eng'] : [],
    ['-movflags', '+faststart', '-bitexact', '-loglevel', 'error'],
  ].flat(2);
};

const writeVideo = async (video, temporaryDirectory) => {
  const framePath = path.join(temporaryDirectory, 'frame.png');
  const subtitlePath = path.join(temporaryDirectory, 'subtitles.srt');
  const outputPath = path.join(VIDEOS_DIRECTORY, video.relativePath);
  const drawScene = selectByHash(Object.values(FILM_SCENES), video.title, 'scene');
  const palette = getTilePalette(video.paletteSeed ?? video.title);

  await renderTile(drawScene, palette, FRAME_WIDTH_PX, FRAME_HEIGHT_PX).toFile(framePath);
  await fs.writeFile(subtitlePath, SUBTITLES);
  await fs.mkdir(path.dirname(outputPath), { recursive: true });
  execFileSync('ffmpeg', [...createFfmpegArguments(video, framePath, subtitlePath), outputPath]);
};

const generateSampleVideos = async () => {
  const temporaryDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'snug-videos-'));
  await recreateDirectory(VIDEOS_DIRECTORY);
  for (const video of VIDEOS) {
    await writeVideo(video, temporaryDirectory);
  }
  await fs.writeFile(
    path.join(VIDEOS_DIRECTORY, 'Films', 'Broken Reel (2001).mkv'),
    'This file is not a video. It shows what the player does with a file that cannot play.\n',
  );
  await fs.rm(temporaryDirectory, { recursive: true });
};

generateSampleVideos();
