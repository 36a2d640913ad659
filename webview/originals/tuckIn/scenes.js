import { DIRECTION_VECTORS } from '../engine/constants';
import { easeOutBack } from '../engine/math';
import { RESULT_LOCK_FRAMES } from '../engine/scenes';
import { COLORS, PALETTES } from '../graphics/colors';
import { drawLandscape } from '../graphics/drawLandscape';
import { drawNumber } from '../graphics/drawNumber';
import {
  CENTER_X,
  drawButton,
  drawCaption,
  drawContinuePrompt,
  drawHeading,
  drawPrompt,
  drawTitleScreen,
  MARGIN_X,
} from '../graphics/screens';
import { drawTransformed, fillRoundedRectangle, fillStar, strokeArc } from '../graphics/shapes';
import { drawText, formatText } from '../graphics/text';
import { drawGarden, drawPieces, GARDEN_CENTER, getCellTransform } from './drawGarden';
import { HEDGEHOGS, rollPieces } from './garden';
import { LEVEL_CARD_BOXES, MENU_ITEM_BOXES, PANEL } from './layout';
import LEVELS from './levels.json';
import { getStarCount, isUnlocked, MAXIMUM_STARS } from './progress';
import { MENU_ITEMS } from './rules';
import { drawArrow, drawBed, drawKeyArt, drawSleeper, drawSnore } from './sprites';

const EMPTY_STAR_COLOR = '#4F6773';

const formatStarTotal = (strings, state) =>
  formatText(strings.starTotal, {
    count: state.records.bestScore ?? 0,
    total: LEVELS.length * MAXIMUM_STARS,
  });

/** Draws three stars, of which `count` scale up one after another over `ageFrames`. */
const drawStars = (
  context,
  { x, y, radius, count, color = COLORS.amber, ageFrames = Infinity },
) => {
  for (let index = 0; index < MAXIMUM_STARS; index += 1) {
    const starX = x + (index - 1) * radius * 2.2;
    const scale = index < count ? easeOutBack((ageFrames - index * 14) / 16) : 0;
    if (scale !== 1) fillStar(context, starX, y, radius, EMPTY_STAR_COLOR);
    if (index < count) fillStar(context, starX, y, radius * scale, color);
  }
};

const drawMenu = (context, strings, items, focusedIndex) =>
  items.forEach(({ name }, index) =>
    drawButton(context, strings[name], {
      ...MENU_ITEM_BOXES[index],
      width: 196,
      isFocused: index === focusedIndex,
    }),
  );

const drawPanel = (context, strings, { levelIndex, scene }) => {
  fillRoundedRectangle(context, 684, 34, 228, 440, 24, COLORS.surface);
  drawText(context, formatText(strings.level, { number: levelIndex + 1 }), {
    x: PANEL.center,
    y: 70,
    size: 32,
    maximumWidth: 196,
  });
  drawText(context, strings.moves, {
    x: PANEL.left,
    y: 120,
    align: 'left',
    color: COLORS.grey,
    maximumWidth: 130,
  });
  drawStars(context, { x: PANEL.left + 35, y: 156, radius: 11, count: MAXIMUM_STARS });
  drawText(
    context,
    formatText(strings.targetMoves, { count: LEVELS[levelIndex].minimumMoveCount }),
    {
      x: PANEL.right,
      y: 156,
      color: COLORS.amber,
      align: 'right',
    },
  );
  if (scene !== 'play') return;
  // While the menu is closed, the help text replaces its last item, Resume.
  const items = MENU_ITEMS.slice(0, -1);
  drawMenu(context, strings, items, null);
  drawText(context, strings.menuHelp, {
    ...MENU_ITEM_BOXES[items.length],
    size: 20,
    color: COLORS.grey,
    maximumWidth: 180,
  });
};

const drawLevel = (view, state) => {
  const { strings, drawBackground } = view;
  drawBackground(`${state.scene} ${state.levelIndex}`, (background) => {
    drawGarden(background, state.levelIndex);
    drawPanel(background, strings, state);
  });
  drawPieces(view, state);
  drawNumber(view, state.history.length, { x: PANEL.right, y: 120, size: 26, align: 'right' });
};

const getMessage = (strings, { hint, levelIndex }) => {
  if (hint) return hint === 'noSolution' ? strings.noSolution : strings.hintUsed;
  return strings[LEVELS[levelIndex].tipName];
};

const drawHint = (context, { levelIndex, pieces, hint, frame }) => {
  const { rows } = LEVELS[levelIndex];
  const vector = DIRECTION_VECTORS[hint];
  const offset = 0.85 + Math.sin(frame / 8) * 0.08;
  const { paths } = rollPieces(rows, pieces, hint);
  pieces
    .filter((_, index) => paths[index].length > 1)
    .forEach(({ x, y }) => {
      const position = getCellTransform(rows, {
        x: x + vector.x * offset,
        y: y + vector.y * offset,
      });
      drawArrow(context, { ...position, scale: 0.7, direction: hint, color: COLORS.amber });
    });
};

const drawPlay = (view, state) => {
  const { context, strings } = view;
  drawLevel(view, state);
  if (state.menuIndex !== null) drawMenu(context, strings, MENU_ITEMS, state.menuIndex);
  const message = getMessage(strings, state);
  if (message)
    drawText(context, message, {
      x: GARDEN_CENTER.x,
      y: 498,
      color: COLORS.amber,
      maximumWidth: 616,
    });
  if (state.hint in DIRECTION_VECTORS) drawHint(context, state);
};

const drawSolved = (view, state) => {
  const { context, strings } = view;
  drawLevel(view, state);
  drawTransformed(
    context,
    { x: PANEL.center, y: 270, scale: easeOutBack(state.sceneFrame / 18) },
    () => drawText(context, strings.solved, { x: 0, y: 0, size: 34, maximumWidth: 200 }),
  );
  drawStars(context, {
    x: PANEL.center,
    y: 340,
    radius: 30,
    count: state.starCount,
    ageFrames: state.sceneFrame - 12,
  });
  if (state.sceneFrame >= RESULT_LOCK_FRAMES) {
    drawPrompt(context, strings.continue, { frame: state.frame, x: GARDEN_CENTER.x, y: 494 });
  }
};

const drawLevelCard = (context, state, index, isFocused) => {
  const { x, y } = LEVEL_CARD_BOXES[index];
  drawTransformed(context, { x, y, scale: isFocused ? 1.1 : 1 }, () => {
    fillRoundedRectangle(context, -48, -35, 96, 70, 14, isFocused ? COLORS.cream : COLORS.scrim);
    if (isUnlocked(state, index)) {
      drawText(context, String(index + 1), {
        x: 0,
        y: -10,
        size: 28,
        color: isFocused ? COLORS.night : COLORS.cream,
      });
      drawStars(context, {
        x: 0,
        y: 18,
        radius: 9,
        count: getStarCount(state, index),
        color: isFocused ? COLORS.coral : COLORS.amber,
      });
    } else {
      strokeArc(context, { x: 0, y: -5, radius: 7, width: 3.5, color: EMPTY_STAR_COLOR });
      fillRoundedRectangle(context, -12, -4, 24, 19, 4, EMPTY_STAR_COLOR);
    }
  });
};

const drawLevels = ({ context, strings, drawBackground }, state) => {
  drawBackground(`levels ${state.records.bestScore}`, (background) => {
    drawLandscape(background, { palette: PALETTES.meadow });
    drawText(background, strings.chooseLevel, {
      x: 54,
      y: 62,
      size: 42,
      align: 'left',
      maximumWidth: 540,
    });
    drawText(background, formatStarTotal(strings, state), {
      x: 906,
      y: 66,
      size: 24,
      align: 'right',
      color: COLORS.amber,
      maximumWidth: 280,
    });
    LEVELS.forEach((_, index) => drawLevelCard(background, state, index, false));
  });
  drawLevelCard(context, state, state.levelIndex, true);
};

const drawEnding = (view, state) => {
  const { context, strings, drawBackground } = view;
  drawBackground('ending', (background) =>
    drawLandscape(background, {
      palette: PALETTES.winter,
      moon: { x: CENTER_X, y: 270, radius: 76 },
    }),
  );
  drawHeading(context, strings.ending, { y: 70, ageFrames: state.sceneFrame });
  drawCaption(context, formatStarTotal(strings, state), { y: 122 });
  HEDGEHOGS.forEach((kind, index) => {
    const bed = { kind, x: CENTER_X + (index - 1) * 190, y: 368, scale: 2.2 };
    drawBed(context, bed);
    const frame = state.frame + index * 37;
    drawSleeper(context, { ...bed, frame });
    drawSnore(context, { ...bed, frame });
  });
  drawContinuePrompt(view, state);
};

export const SCENE_RENDERERS = {
  title: (view, state) => {
    drawTitleScreen(view, state, PALETTES.meadow);
    drawKeyArt(view.context, { x: 770, y: 330, frame: state.frame });
    drawPrompt(view.context, view.strings.start, { frame: state.frame, x: MARGIN_X + 160, y: 466 });
  },
  levels: drawLevels,
  play: drawPlay,
  solved: drawSolved,
  ending: drawEnding,
};
