import { Buffer } from 'node:buffer';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { CORES } from '../../services/games/page/cores';
import { TEST_GAMES } from '../../test/support/roms';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const CORE_VARIANTS = ['-legacy', '-thread'];
const BOX_SIZES = {
  nes: [280, 400],
  snes: [400, 290],
  genesis: [285, 400],
  n64: [400, 280],
  ps1: [400, 400],
};

// Every title is invented, and runs its system's test program. `art` is where its box art goes.
const SAMPLE_GAMES = [
  { system: 'nes', name: 'Acorn Patrol (USA)', art: '', hue: 28 },
  { system: 'nes', name: 'Lighthouse Keeper, The (Europe)' },
  { system: 'nes', name: 'Moth & Lantern (Japan) [T+Eng]' },
  { system: 'snes', name: 'Comet Courier (USA) [!]', art: '', hue: 250 },
  { system: 'snes', name: 'Legend of the Teapot, The - A Second Cup (USA) (Rev 1)' },
  { system: 'snes', name: 'Puddle Racers (Europe)', art: 'media/box2dfront', hue: 190 },
  { system: 'genesis', name: 'Badger Blitz (World)', art: 'images', hue: 350 },
  { system: 'genesis', name: 'Neon Harbour (USA)' },
  { system: 'n64', name: 'Sky Orchard 64 (USA)', art: 'covers', hue: 140 },
  { system: 'ps1', name: 'Clockwork Tide (Europe) (Disc 1)', art: '', hue: 210 },
  { system: 'ps1', name: 'Clockwork Tide (Europe) (Disc 2)' },
  { system: 'ps1', name: 'Velvet Rally (USA)' },
];

const drawBox = ({ system, name, hue }) => {
  const [width, height] = BOX_SIZES[system];
  const lines = name.split(' (')[0].split(/ (?=\D)/);
  const getColor = (lightness, turn = 0) => `hsl(${hue + turn}, 60%, ${lightness}%)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${getColor(32)}"/>
    <circle cx="72%" cy="68%" r="64" fill="${getColor(72, 50)}"/>
    <ellipse cx="20%" cy="105%" rx="70%" ry="32%" fill="${getColor(20)}"/>
    <ellipse cx="90%" cy="110%" rx="60%" ry="30%" fill="${getColor(12)}"/>
    <g fill="#fff5e8" font-family="sans-serif" font-weight="bold" font-size="48">
      ${lines.map((line, index) => `<text x="22" y="${66 + index * 52}">${line}</text>`).join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
};

const writeSampleFile = async (filePath, content) => {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
};

/** Writes Games/, with a directory for each system, and Cores/, as a user would download them. */
export const writeSampleGames = async (driveDirectory) => {
  for (const game of SAMPLE_GAMES) {
    const directory = path.join(driveDirectory, 'Games', game.system.toUpperCase());
    for (const [name, content] of Object.entries(TEST_GAMES[game.system].buildFiles(game.name))) {
      await writeSampleFile(path.join(directory, name), content);
    }
    if (game.art !== undefined) {
      await writeSampleFile(
        path.join(directory, game.art, `${game.name}.png`),
        await drawBox(game),
      );
    }
  }

  await mkdir(path.join(driveDirectory, 'Cores'), { recursive: true });
  for (const coreName of Object.keys(CORES)) {
    for (const variant of CORE_VARIANTS) {
      const fileName = `${coreName}${variant}-wasm.data`;
      await copyFile(
        path.join(ROOT_DIRECTORY, 'node_modules/@emulatorjs', `core-${coreName}`, fileName),
        path.join(driveDirectory, 'Cores', fileName),
      );
    }
  }
};
