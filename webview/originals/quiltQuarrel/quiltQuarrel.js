import { COLORS, PLAYER_COLORS } from '../graphics/colors';
import { CELLS } from './board';
import { getScreenPosition } from './drawQuilt';
import { readTap } from './layout';
import { createState, SCENE_UPDATERS } from './rules';
import { SCENE_RENDERERS } from './scenes';

// Smaller claims come in quick succession, and their labels would overlap.
const MINIMUM_LABELLED_COUNT = 5;

export const quiltQuarrel = {
  id: 'quilt-quarrel',
  createState,
  readTap,
  sceneUpdaters: SCENE_UPDATERS,
  sceneRenderers: SCENE_RENDERERS,
  effects: {
    dash: ({ cat }) => ({
      sound: 'swoosh',
      bursts: [{ ...getScreenPosition(cat), color: COLORS.cream, count: 6 }],
    }),
    claim: ({ cat, count }) => ({
      sound: 'chime',
      label: count >= MINIMUM_LABELLED_COUNT && { ...getScreenPosition(cat), text: `+${count}` },
    }),
    snip: ({ port, cellIndexes }) => ({
      sound: 'hurt',
      shakeFrames: 10,
      bursts: cellIndexes.map((index) => ({
        ...getScreenPosition(CELLS[index]),
        color: PLAYER_COLORS[port],
        count: 3,
      })),
    }),
  },
};
