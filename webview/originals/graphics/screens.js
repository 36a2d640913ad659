import { PORT_COUNT } from '../../../services/games/page/controls';
import { SCREEN_WIDTH } from '../engine/constants';
import { easeOutBack } from '../engine/math';
import { RESULT_LOCK_FRAMES } from '../engine/scenes';
import { COLORS, PLAYER_COLORS } from './colors';
import { drawLandscape } from './drawLandscape';
import { drawTransformed, fillCircle, fillRoundedRectangle, fillStar, strokeLine } from './shapes';
import { drawText, formatText } from './text';

export const CENTER_X = SCREEN_WIDTH / 2;
// The margin that a television's overscan may crop.
export const MARGIN_X = 48;

const drawInstructions = (context, strings) => {
  const x = MARGIN_X + 20;
  fillStar(context, x, 171, 19, COLORS.amber);
  fillRoundedRectangle(context, x - 17, 214, 34, 12, 3, COLORS.cream);
  fillRoundedRectangle(context, x - 6, 203, 12, 34, 3, COLORS.cream);
  fillCircle(context, x, 270, 18, COLORS.cream);
  drawText(context, strings.actionButton, {
    x,
    y: 271,
    size: 16,
    color: COLORS.night,
    maximumWidth: 30,
  });
  fillCircle(context, x, 320, 18, COLORS.cream);
  strokeLine(
    context,
    [x + 9, 320, x - 8, 320, x - 1, 313, x - 8, 320, x - 1, 327],
    3.5,
    COLORS.night,
  );
  [strings.goal, strings.directionHelp, strings.actionHelp, strings.backHelp].forEach(
    (text, index) =>
      drawText(context, text, {
        x: x + 36,
        y: 171 + index * 50,
        size: 23,
        align: 'left',
        maximumWidth: 510,
        hasShadow: true,
      }),
  );
};

/** Draws the part of a title screen that all games share: name, goal, controls and best score. */
export const drawTitleScreen = ({ context, strings, drawBackground }, state, palette) => {
  drawBackground('title', (background) => {
    drawLandscape(background, { palette, moon: { x: 770, y: 205, radius: 88 } });
    drawText(background, strings.title, {
      x: MARGIN_X,
      y: 92,
      size: 72,
      align: 'left',
      maximumWidth: 560,
      hasShadow: true,
    });
    drawInstructions(background, strings);
  });
  if (state.records.bestScore) {
    const text = formatText(strings.bestScore, { score: state.records.bestScore });
    const position = { x: SCREEN_WIDTH - MARGIN_X, y: 44 };
    drawText(context, text, {
      ...position,
      align: 'right',
      color: COLORS.amber,
      maximumWidth: 280,
    });
  }
};

/** Draws a pill that is cream when focused, like the app's buttons. */
export const drawButton = (
  context,
  text,
  { x, y, width, paddingX = 16, isFocused = true, scale = 1 },
) =>
  drawTransformed(context, { x, y, scale }, () => {
    fillRoundedRectangle(
      context,
      -width / 2,
      -23,
      width,
      46,
      23,
      isFocused ? COLORS.cream : COLORS.navy,
    );
    const color = isFocused ? COLORS.night : COLORS.cream;
    drawText(context, text, { x: 0, y: 1, color, maximumWidth: width - 2 * paddingX });
  });

export const drawPrompt = (context, text, { frame, x = CENTER_X, y = 484 }) =>
  drawButton(context, text, { x, y, width: 320, scale: 1 + Math.sin(frame / 14) * 0.02 });

/** Draws the prompt that leaves a result, once the rules accept it. */
export const drawContinuePrompt = ({ context, strings }, state) => {
  if (state.sceneFrame >= RESULT_LOCK_FRAMES) {
    drawPrompt(context, strings.continue, { frame: state.frame });
  }
};

/** Draws one card a port. `drawCharacter(context, options)` draws the game's player character. */
export const drawLobby = ({ context, strings }, state, { drawCharacter, vacantLabel }) => {
  for (let port = 0; port < PORT_COUNT; port += 1) {
    const isJoined = state.joinedPorts.includes(port);
    const x = MARGIN_X + port * 220;
    fillRoundedRectangle(context, x, 442, 204, 70, 18, isJoined ? COLORS.cream : COLORS.scrim);
    const bounceY = isJoined ? Math.abs(Math.sin(state.frame / 9 + port)) * 6 : 0;
    const expression = isJoined ? 'happy' : 'asleep';
    drawCharacter(context, {
      x: x + 38,
      y: 481 - bounceY,
      scale: 1.15,
      color: PLAYER_COLORS[port],
      expression,
    });
    const label = isJoined ? formatText(strings.player, { number: port + 1 }) : vacantLabel;
    const color = isJoined ? COLORS.night : COLORS.grey;
    drawText(context, label, { x: x + 134, y: 478, size: 21, color, maximumWidth: 120 });
  }
  const prompt = state.joinedPorts.length > 0 ? strings.start : strings.join;
  drawPrompt(context, prompt, { frame: state.frame, x: MARGIN_X + 160, y: 396 });
};

/** Draws a heading that scales up while `ageFrames` is small. */
export const drawHeading = (context, text, { ageFrames, y = 80, size = 52 }) =>
  drawTransformed(context, { x: CENTER_X, y, scale: easeOutBack(ageFrames / 18) }, () =>
    drawText(context, text, { x: 0, y: 0, size, maximumWidth: 820, hasShadow: true }),
  );

export const drawCaption = (context, text, { y, color = COLORS.amber }) =>
  drawText(context, text, { x: CENTER_X, y, size: 24, color, maximumWidth: 820, hasShadow: true });

/** Draws `state.isNewBest` or else the stored best score, under a result's heading. */
export const drawBestScore = ({ context, strings }, state, y) => {
  const template = state.isNewBest ? strings.newBestScore : strings.bestScore;
  drawCaption(context, formatText(template, { score: state.records.bestScore ?? 0 }), { y });
};
