import { COLORS, PLAYER_COLORS } from '../graphics/colors';
import { SCREEN_WIDTH } from './constants';
import { FULL_TURN } from './math';
import { getRandom } from './random';

// Bounds the drawing time of the busiest frame.
const MAXIMUM_PARTICLE_COUNT = 120;
const PARTICLE_DRAG = 0.94;
const PARTICLE_GRAVITY = 0.06;
export const LABEL_FRAMES = 50;

const COMMON_EFFECTS = {
  select: () => ({ sound: 'select' }),
  confirm: () => ({ sound: 'confirm' }),
  refuse: () => ({ sound: 'refuse' }),
  tick: () => ({ sound: 'tick' }),
  start: () => ({ sound: 'start' }),
  defeat: () => ({ sound: 'defeat' }),
  victory: () => ({
    sound: 'victory',
    bursts: [...PLAYER_COLORS, COLORS.cream].map((color, index) => ({
      x: (SCREEN_WIDTH * (index + 1)) / 6,
      y: 130,
      color,
      count: 20,
      speed: 9,
      frames: 110,
    })),
  }),
};

const addBurst = (state, { x, y, color, count, speed = 4, frames = 30 }) => {
  const freeCount = MAXIMUM_PARTICLE_COUNT - state.particles.length;
  for (let index = 0; index < Math.min(count, freeCount); index += 1) {
    const angle = getRandom(state) * FULL_TURN;
    const scale = 0.4 + getRandom(state) * 0.6;
    state.particles.push({
      x,
      y,
      color,
      velocityX: Math.cos(angle) * speed * scale,
      velocityY: Math.sin(angle) * speed * scale,
      remainingFrames: Math.round(frames * scale),
    });
  }
};

const advanceEffects = (state) => {
  state.particles.forEach((particle) => {
    particle.velocityX *= PARTICLE_DRAG;
    particle.velocityY = particle.velocityY * PARTICLE_DRAG + PARTICLE_GRAVITY;
    particle.x += particle.velocityX;
    particle.y += particle.velocityY;
    particle.remainingFrames -= 1;
  });
  state.particles = state.particles.filter((particle) => particle.remainingFrames > 0);
  state.labels = state.labels.filter((label) => state.frame - label.startFrame < LABEL_FRAMES);
  state.shakeFrames = Math.max(0, state.shakeFrames - 1);
};

/** Turns this frame's events into particles, labels and screen shake, and returns sound names. */
export const updateEffects = (state, gameEffects) => {
  advanceEffects(state);
  const soundNames = new Set();
  state.events.splice(0).forEach((event) => {
    const createEffect = gameEffects[event.type] ?? COMMON_EFFECTS[event.type];
    const { sound, bursts = [], label, shakeFrames = 0 } = createEffect(event);
    if (sound) soundNames.add(sound);
    bursts.forEach((burst) => addBurst(state, burst));
    if (label) state.labels.push({ ...label, startFrame: state.frame });
    state.shakeFrames = Math.max(state.shakeFrames, shakeFrames);
  });
  return [...soundNames];
};
