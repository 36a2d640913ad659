// Writes the sample drive's albums and the tag fixtures, from excerpts of the original album.
// Needs ffmpeg. Run with `npx tsx scripts/generateSampleMusic.js`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SAMPLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/sampleDrive/Music');
const FIXTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/fixtures/music');
const SAMPLE_DURATION_SEC = 12;
const FIXTURE_DURATION_SEC = 1;

const CODEC_ARGUMENTS = {
  '.mp3': ['-ar', 22050, '-b:a', '24k', '-id3v2_version', 3],
  '.flac': ['-ar', 8000, '-sample_fmt', 's16', '-metadata_header_padding', 0],
  '.m4a': ['-ar', 22050, '-b:a', '24k'],
  '.ogg': ['-ar', 16000, '-c:a', 'libvorbis', '-q:a', 0],
  '.opus': ['-b:a', '20k'],
  '.wav': ['-ar', 8000, '-c:a', 'pcm_u8'],
};

// A track is a title, or [title, artist] on a compilation. `colors` draws a cover.
const ALBUMS = [
  {
    artist: 'The Paper Boats',
    title: 'Slack Water',
    year: 2019,
    source: 'lamplight-walk',
    extension: '.mp3',
    colors: ['#14505C', '#F4B13E'],
    hasEmbeddedCover: true,
    discs: [['Zebra Crossing', 'Apple Harvest', 'Low Tide', 'Harbour Wall', 'Home by Six']],
  },
  {
    artist: 'The Paper Boats',
    title: 'Live at the Corn Exchange: The Complete Winter Recordings',
    year: 2022,
    source: 'kettle-on',
    extension: '.opus',
    colors: ['#4A2C6B', '#F6C7A6'],
    discs: [
      ['Doors Open', 'Low Tide (Live)'],
      ['After the Interval', 'Encore'],
    ],
  },
  {
    artist: 'Mara Lindqvist',
    title: 'Northern Windows',
    year: 2016,
    source: 'embers',
    extension: '.m4a',
    colors: ['#2B3F8C', '#C4DAFF'],
    hasEmbeddedCover: true,
    discs: [['First Frost', 'Blå timmen', 'Candle Ends']],
  },
  {
    artist: 'Тихий двор',
    title: 'Вечерний чай',
    year: 2021,
    source: 'rain-on-the-skylight',
    extension: '.ogg',
    discs: [['Самовар', 'Дождь за окном']],
  },
  {
    artist: 'Compilations',
    title: 'Sunday Kitchen',
    year: 2024,
    source: 'cat-on-the-stairs',
    extension: '.mp3',
    colors: ['#B8452F', '#FFE0A3'],
    discs: [
      [
        ['Toast and Marmalade', 'Odile Marchand'],
        ['Second Pot', 'The Paper Boats'],
        ['Washing Up', 'Juniper Trio'],
      ],
    ],
  },
];

const FIXTURE_TAGS = {
  title: '夜の散歩 🌙',
  artist: 'Тихий двор',
  album: 'Καλή νύχτα',
  date: 2021,
  track: '3/9',
};

const runFfmpeg = (outputPath, ffmpegArguments) => {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  const allArguments = ['-v', 'error', ...ffmpegArguments, '-bitexact', outputPath];
  execFileSync('ffmpeg', allArguments.map(String), { stdio: 'inherit' });
};

/** Draws concentric rings in two colours. */
const writeCover = (outputPath, [background, foreground], sizePx) => {
  const opacity = '255*max(0,1-floor(hypot(X/W-0.62,Y/H-0.4)*7)/4.5)^2';
  const layers = [
    `color=${background}:s=${sizePx}x${sizePx}[background]`,
    `color=${foreground}:s=${sizePx}x${sizePx},format=rgba,geq=r='r(X,Y)':g='g(X,Y)':b='b(X,Y)':a='${opacity}'[rings]`,
    '[background][rings]overlay',
  ];
  runFfmpeg(outputPath, ['-filter_complex', layers.join(';'), '-frames:v', 1, '-q:v', 4]);
};

const writeTrack = (outputPath, { source, startSec, durationSec, tags, coverPath }) =>
  runFfmpeg(outputPath, [
    ...['-ss', startSec, '-t', durationSec],
    ...['-i', path.join(ROOT_DIRECTORY, `assets/music/${source}.mp3`)],
    ...(coverPath ? ['-i', coverPath, '-map', 1, '-c:v', 'copy'] : []),
    ...(coverPath ? ['-disposition:v', 'attached_pic'] : []),
    ...['-map', '0:a', '-map_metadata', -1, '-ac', 1],
    ...['-af', `afade=t=out:st=${durationSec - 1}:d=1`],
    ...Object.entries(tags).flatMap(([name, value]) => ['-metadata', `${name}=${value}`]),
    ...CODEC_ARGUMENTS[path.extname(outputPath)],
  ]);

const writeAlbum = (album) => {
  const directory = path.join(SAMPLE_DIRECTORY, album.artist, album.title.split(':')[0]);
  const coverPath = path.join(directory, 'cover.jpg');
  if (album.colors) {
    writeCover(coverPath, album.colors, 400);
  }
  album.discs.forEach((tracks, discIndex) =>
    tracks.forEach((track, trackIndex) => {
      const [title, artist = album.artist] = [track].flat();
      const [disc, trackNumber] = [discIndex + 1, trackIndex + 1];
      const discDirectory = album.discs.length > 1 ? `CD${disc}` : '';
      writeTrack(
        path.join(directory, discDirectory, `0${trackNumber} ${title}${album.extension}`),
        {
          source: album.source,
          startSec: (discIndex * tracks.length + trackNumber) * SAMPLE_DURATION_SEC,
          durationSec: SAMPLE_DURATION_SEC,
          tags: { title, artist, album: album.title, date: album.year, disc, track: trackNumber },
          coverPath: album.hasEmbeddedCover && coverPath,
        },
      );
    }),
  );
  if (album.hasEmbeddedCover) {
    rmSync(coverPath);
  }
};

const writeFixtures = () => {
  const coverPath = path.join(FIXTURE_DIRECTORY, 'cover.jpg');
  const excerpt = { source: 'kettle-on', startSec: 20, durationSec: FIXTURE_DURATION_SEC };
  writeCover(coverPath, ALBUMS[0].colors, 32);
  for (const extension of Object.keys(CODEC_ARGUMENTS)) {
    writeTrack(path.join(FIXTURE_DIRECTORY, `tagged${extension}`), {
      ...excerpt,
      tags: FIXTURE_TAGS,
      coverPath: ['.mp3', '.flac', '.m4a'].includes(extension) && coverPath,
    });
  }
};

for (const directory of [SAMPLE_DIRECTORY, FIXTURE_DIRECTORY]) {
  rmSync(directory, { recursive: true, force: true });
}
ALBUMS.forEach(writeAlbum);
writeFixtures();
