import { ACTION_TAP, findTapTarget } from '../engine/taps';
import { CENTER_X } from '../graphics/screens';

// Each box includes its share of the gaps between the cards.
export const UPGRADE_CARD_BOXES = [-1, 0, 1].map((column) => ({
  x: CENTER_X + column * 284,
  y: 300,
  width: 284,
  height: 264,
}));

export const readTap = (state, point) => ({
  ...ACTION_TAP,
  ...(state.scene === 'upgrade' && findTapTarget(point, UPGRADE_CARD_BOXES)),
});
