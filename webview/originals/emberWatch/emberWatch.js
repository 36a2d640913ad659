import { COLORS } from '../graphics/colors';
import { FIRE } from './field';
import { readTap } from './layout';
import { createState, SCENE_UPDATERS } from './rules';
import { SCENE_RENDERERS } from './scenes';

const ABOVE_FIRE = { x: FIRE.x, y: FIRE.y - 30 };

export const emberWatch = {
  id: 'ember-watch',
  createState,
  readTap,
  sceneUpdaters: SCENE_UPDATERS,
  sceneRenderers: SCENE_RENDERERS,
  effects: {
    spark: () => ({ sound: 'spark' }),
    pickup: () => ({ sound: 'pickup' }),
    waveCleared: () => ({ sound: 'chime' }),
    feed: () => ({ bursts: [{ ...ABOVE_FIRE, color: COLORS.amber, count: 3 }] }),
    melt: ({ x, y, radius }) => ({
      sound: 'pop',
      bursts: [{ x, y, color: COLORS.ice, count: radius / 2, speed: radius / 4 }],
    }),
    flare: ({ x, y }) => ({
      sound: 'blast',
      bursts: [{ x, y, color: COLORS.coral, count: 14, speed: 9 }],
    }),
    freeze: ({ x, y }) => ({ sound: 'hurt', bursts: [{ x, y, color: COLORS.ice, count: 8 }] }),
    thaw: ({ x, y }) => ({ sound: 'swoosh', bursts: [{ x, y, color: COLORS.cream, count: 8 }] }),
    fireHit: () => ({
      sound: 'thud',
      shakeFrames: 12,
      bursts: [{ ...ABOVE_FIRE, color: COLORS.grey, count: 10 }],
    }),
  },
};
