import { ACTION_TAP, isInBox } from '../engine/taps';

// Taller than it is drawn, because a phone shows the game at under half size.
export const SKILL_SELECTOR = { x: 504, y: 396, width: 240, height: 90 };

export const readTap = (state, point) =>
  state.scene === 'title' && isInBox(point, SKILL_SELECTOR)
    ? { pressedDirection: point.x < SKILL_SELECTOR.x ? 'left' : 'right' }
    : ACTION_TAP;
