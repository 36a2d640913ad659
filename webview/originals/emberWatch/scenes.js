import { SCREEN_WIDTH } from '../engine/constants';
import { easeOutBack } from '../engine/math';
import { COLORS, PALETTES, PLAYER_COLORS } from '../graphics/colors';
import { drawLandscape } from '../graphics/drawLandscape';
import { drawNumber } from '../graphics/drawNumber';
import {
  CENTER_X,
  drawBestScore,
  drawCaption,
  drawContinuePrompt,
  drawHeading,
  drawLobby,
  drawTitleScreen,
  MARGIN_X,
} from '../graphics/screens';
import {
  drawTransformed,
  fillCircle,
  fillEllipse,
  fillRectangle,
  fillRoundedRectangle,
  fillStar,
  strokeArc,
  strokeLine,
} from '../graphics/shapes';
import { drawText, formatText } from '../graphics/text';
import { drawFieldBackground, drawField, getGlowLevel } from './drawField';
import { getMultiplier } from './enemies';
import { MAXIMUM_FIRE_STRENGTH } from './field';
import { UPGRADE_CARD_BOXES } from './layout';
import { findKing, INTRO_FRAMES } from './rules';
import { drawCampfire, drawFox, drawKeyArt, drawLogs, drawPine, ENEMY_SPRITES } from './sprites';
import { WAVES } from './waves';

const UPGRADE_ICON_RENDERERS = {
  rate: (context) =>
    [-15, 0, 15].forEach((x) => strokeLine(context, [x - 7, 13, x + 7, -13], 6, COLORS.amber)),
  range: (context) => {
    [-24, -12, 0].forEach((x) => fillCircle(context, x, -x / 3, 3, COLORS.amber));
    fillStar(context, 17, -6, 13, COLORS.amber, 4);
  },
  speed: (context) => {
    fillEllipse(context, 0, 9, 13, 11, COLORS.coral);
    [-18, -7, 7, 18].forEach((x) =>
      fillCircle(context, x, Math.abs(x) * 0.8 - 19, 6, COLORS.coral),
    );
  },
  flare: (context) => {
    strokeArc(context, { x: 0, y: 0, radius: 24, width: 4, color: COLORS.amber });
    fillStar(context, 0, 0, 16, COLORS.coral, 8);
  },
  magnet: (context) =>
    drawFox(context, { color: COLORS.coral, expression: 'happy', y: 3, scale: 1.1 }),
  log: (context) => drawTransformed(context, { y: -14 }, () => drawLogs(context)),
};

const formatWave = (strings, state) =>
  formatText(strings.wave, { number: state.waveIndex + 1, count: WAVES.length });

const drawMeter = (context, { y, fraction, color }) => {
  fillRectangle(context, CENTER_X - 123, y - 9, 246, 18, COLORS.night);
  fillRectangle(context, CENTER_X - 120, y - 6, 240 * fraction, 12, color);
};

const drawStatusLabels = (context, strings, state) => {
  drawText(context, formatWave(strings, state), {
    x: MARGIN_X,
    y: 44,
    size: 24,
    align: 'left',
    maximumWidth: 250,
  });
  drawCampfire(context, { x: CENTER_X - 150, y: 50, scale: 0.5, strength: 1, frame: 0 });
};

const drawStatusValues = (view, state) => {
  const fraction = state.fireStrength / MAXIMUM_FIRE_STRENGTH;
  drawMeter(view.context, { y: 45, fraction, color: fraction > 0.3 ? COLORS.amber : COLORS.coral });
  drawNumber(view, state.score, { x: SCREEN_WIDTH - MARGIN_X, y: 44, align: 'right' });
  const multiplier = getMultiplier(state);
  if (multiplier > 1) drawNumber(view, `×${multiplier}`, { x: 760, y: 44, color: COLORS.amber });
};

const drawPlay = (view, state) => {
  const { context, strings, drawBackground } = view;
  const glowLevel = getGlowLevel(state);
  drawBackground(`wave ${state.waveIndex} ${glowLevel}`, (background) => {
    drawFieldBackground(background, glowLevel);
    drawStatusLabels(background, strings, state);
  });
  drawField(view, state);
  drawStatusValues(view, state);
  const king = findKing(state);
  if (king)
    drawMeter(context, { y: 72, fraction: king.health / king.maximumHealth, color: COLORS.ice });
  if (state.sceneFrame < INTRO_FRAMES) {
    drawHeading(context, formatWave(strings, state), { y: 140, ageFrames: state.sceneFrame });
    drawCaption(context, strings[WAVES[state.waveIndex].hintName], { y: 190 });
  }
};

const drawUpgrade = (view, state) => {
  const { context, strings, drawBackground } = view;
  drawBackground('upgrade', (background) =>
    drawLandscape(background, { palette: PALETTES.winter }),
  );
  drawStatusLabels(context, strings, state);
  drawStatusValues(view, state);
  drawHeading(context, strings.chooseUpgrade, { y: 120, size: 44, ageFrames: state.sceneFrame });
  state.offers.forEach((name, index) => {
    const isFocused = index === state.offerIndex;
    const scale = easeOutBack((state.sceneFrame - index * 6) / 20) * (isFocused ? 1.06 : 1);
    drawTransformed(context, { ...UPGRADE_CARD_BOXES[index], scale }, () => {
      fillRoundedRectangle(
        context,
        -128,
        -118,
        256,
        236,
        22,
        isFocused ? COLORS.cream : COLORS.surface,
      );
      fillCircle(context, 0, -42, 56, COLORS.navy);
      drawTransformed(context, { y: -42, scale: 1.35 }, () =>
        UPGRADE_ICON_RENDERERS[name](context),
      );
      const text = { x: 0, maximumWidth: 232 };
      drawText(context, strings[name], {
        ...text,
        y: 48,
        size: 28,
        color: isFocused ? COLORS.night : COLORS.cream,
      });
      drawText(context, strings[`${name}Help`], {
        ...text,
        y: 84,
        size: 20,
        color: isFocused ? COLORS.navy : COLORS.grey,
      });
    });
  });
  drawContinuePrompt(view, state);
};

const DEFEAT_ENEMIES = [
  { type: 'snowman', x: 150 },
  { type: 'hare', x: 810 },
];

const drawEndingBackground = (context, isVictory) => {
  const palette = isVictory ? PALETTES.sunset : PALETTES.winter;
  const [, , , foreground] = palette;
  drawLandscape(context, { palette, moon: isVictory && { x: 790, y: 255, radius: 70 } });
  [
    { x: 20, scale: 2.8 },
    { x: 84, scale: 2 },
    { x: 880, scale: 1.9 },
    { x: 944, scale: 2.6 },
  ].forEach((pine) => drawPine(context, { ...pine, y: 436, color: foreground }));
};

const drawEnding = (view, state) => {
  const { context, strings, drawBackground } = view;
  const { isVictory, frame } = state;
  drawBackground(`ending ${isVictory}`, (background) =>
    drawEndingBackground(background, isVictory),
  );
  if (!isVictory) {
    DEFEAT_ENEMIES.forEach(({ type, x }) => {
      const y = 380 - Math.abs(Math.sin(frame / 12 + x)) * 10;
      view.drawSprite(ENEMY_SPRITES[type], { type, scale: 1.8 }, { x, y });
    });
  }
  drawHeading(context, isVictory ? strings.victory : strings.defeat, {
    ageFrames: state.sceneFrame,
  });
  drawCaption(context, formatWave(strings, state), { y: 134, color: COLORS.cream });
  drawHeading(context, formatText(strings.score, { score: state.score }), {
    y: 190,
    size: 40,
    ageFrames: state.sceneFrame - 15,
  });
  drawBestScore(view, state, 236);
  drawCampfire(context, { x: CENTER_X, y: 390, scale: 1.6, strength: isVictory ? 1 : 0, frame });
  state.foxes.forEach(({ port }) => {
    const side = port % 2 === 0 ? -1 : 1;
    drawFox(context, {
      x: CENTER_X + side * (port < 2 ? 120 : 230),
      y: 390 - (isVictory ? Math.abs(Math.sin(frame / 10 + port)) * 20 : 0),
      scale: 2.1,
      color: PLAYER_COLORS[port],
      lookVector: { x: -side, y: 0 },
      expression: isVictory ? 'happy' : 'asleep',
      frame,
    });
  });
  drawContinuePrompt(view, state);
};

export const SCENE_RENDERERS = {
  title: (view, state) => {
    drawTitleScreen(view, state, PALETTES.winter);
    drawKeyArt(view.context, { x: 770, y: 290, frame: state.frame });
    drawLobby(view, state, { drawCharacter: drawFox, vacantLabel: view.strings.vacant });
  },
  play: drawPlay,
  upgrade: drawUpgrade,
  ending: drawEnding,
};
