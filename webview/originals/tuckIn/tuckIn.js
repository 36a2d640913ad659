import { COLORS, PALETTES } from '../graphics/colors';
import { getCellTransform } from './drawGarden';
import { readTap } from './layout';
import { createState, SCENE_UPDATERS } from './rules';
import { SCENE_RENDERERS } from './scenes';

export const tuckIn = {
  id: 'tuck-in',
  createState,
  readTap,
  sceneUpdaters: SCENE_UPDATERS,
  sceneRenderers: SCENE_RENDERERS,
  effects: {
    roll: () => ({ sound: 'swoosh' }),
    stop: ({ rows, piece }) => ({
      sound: 'thud',
      bursts: [{ ...getCellTransform(rows, piece), color: PALETTES.meadow[0], count: 6, speed: 5 }],
    }),
    sleep: ({ rows, piece }) => ({
      sound: 'sleep',
      bursts: [
        { ...getCellTransform(rows, piece), color: COLORS.cream, count: 16, speed: 6, frames: 50 },
      ],
    }),
  },
};
