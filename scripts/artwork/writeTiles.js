import path from 'node:path';

import { TILE_PALETTES } from '../../styles/tilePalettes';
import { recreateDirectory, writeImageTable } from './files';
import { FILM_SCENES } from './filmScenes';
import { GAME_SCENES } from './gameScenes';
import { MUSIC_SCENES } from './musicScenes';
import { RADIO_SCENES } from './radioScenes';
import { rasterize } from './rasterize';
import { RECIPE_SCENES } from './recipeScenes';
import { createTones, SCENE_HEIGHT, SCENE_WIDTH, SUBJECT_X } from './scenery';
import { drawDocument, drawTransformed } from './svg';

const WEBP_OPTIONS = { quality: 80, effort: 6, smartSubsample: true };

// `width` and `height` are in pixels. A set narrower than 16:9 is cropped around the subject.
const TILE_SETS = {
  film: { scenes: FILM_SCENES, width: 1344, height: 756 },
  filmPosters: { scenes: FILM_SCENES, width: 320, height: 480 },
  game: { scenes: GAME_SCENES, width: 960, height: 540 },
  music: { scenes: MUSIC_SCENES, width: 1152, height: 648 },
  radio: { scenes: RADIO_SCENES, width: 1024, height: 576 },
  recipe: { scenes: RECIPE_SCENES, width: 720, height: 540 },
};

export const renderTile = (drawScene, palette, width, height) => {
  const scale = height / SCENE_HEIGHT;
  const visibleWidth = width / scale;
  const left = width / height < SCENE_WIDTH / SCENE_HEIGHT ? SUBJECT_X - visibleWidth / 2 : 0;
  const scene = drawTransformed(
    `scale(${scale}) translate(${-left})`,
    drawScene(createTones(palette)),
  );
  return rasterize(drawDocument(width, height, scene)).removeAlpha();
};

const writeTileSet = async (directory, { scenes, width, height }) => {
  await recreateDirectory(directory);
  const table = {};
  for (const [name, drawScene] of Object.entries(scenes)) {
    table[name] = TILE_PALETTES.map((_, index) => `${name}${index}.webp`);
    await Promise.all(
      TILE_PALETTES.map((palette, index) =>
        renderTile(drawScene, palette, width, height)
          .webp(WEBP_OPTIONS)
          .toFile(path.join(directory, table[name][index])),
      ),
    );
  }
  await writeImageTable(directory, table);
};

export const writeTiles = async (directory) => {
  for (const [name, tileSet] of Object.entries(TILE_SETS)) {
    await writeTileSet(path.join(directory, name), tileSet);
  }
};
