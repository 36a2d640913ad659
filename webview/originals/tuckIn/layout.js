import { ACTION_TAP, findTapTarget } from '../engine/taps';
import { CENTER_X } from '../graphics/screens';
import LEVELS from './levels.json';
import { LEVELS_PER_CHAPTER } from './progress';
import { MENU_ITEMS } from './rules';

export const PANEL = { left: 706, center: 798, right: 890 };

// Each box includes its share of the gaps around it.
export const MENU_ITEM_BOXES = MENU_ITEMS.map((_, index) => ({
  x: PANEL.center,
  y: 216 + index * 54,
  width: 228,
  height: 54,
}));

export const LEVEL_CARD_BOXES = LEVELS.map((_, index) => ({
  x: CENTER_X + ((index % LEVELS_PER_CHAPTER) - (LEVELS_PER_CHAPTER - 1) / 2) * 108,
  y: 146 + Math.floor(index / LEVELS_PER_CHAPTER) * 82,
  width: 108,
  height: 82,
}));

const BOXES_BY_SCENE = { play: MENU_ITEM_BOXES, levels: LEVEL_CARD_BOXES };

export const readTap = ({ scene }, point) =>
  scene in BOXES_BY_SCENE ? findTapTarget(point, BOXES_BY_SCENE[scene]) : ACTION_TAP;
