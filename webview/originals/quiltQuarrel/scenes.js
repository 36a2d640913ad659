import { FRAMES_PER_SECOND } from '../engine/constants';
import { easeOutBack } from '../engine/math';
import { COLORS, PALETTES, PLAYER_COLORS } from '../graphics/colors';
import { drawLandscape } from '../graphics/drawLandscape';
import { drawNumber } from '../graphics/drawNumber';
import {
  CENTER_X,
  drawBestScore,
  drawButton,
  drawCaption,
  drawContinuePrompt,
  drawHeading,
  drawLobby,
  drawTitleScreen,
} from '../graphics/screens';
import { fillRoundedRectangle } from '../graphics/shapes';
import { drawText, formatText } from '../graphics/text';
import { countPatches } from './board';
import { SKILLS } from './computerPlayer';
import { drawBoardBackground, drawQuilt } from './drawQuilt';
import { SKILL_SELECTOR } from './layout';
import { COUNTDOWN_FRAMES, getTotals, ROUND_FRAMES, ROUNDS, WARNING_FRAMES } from './rules';
import { drawCat, drawChevron, drawKeyArt } from './sprites';

// By port, so that each score is on the same side as that port's basket.
const SCORE_POSITIONS_X = [84, 808, 648, 244];

const getPlayerName = (strings, state, port) =>
  state.joinedPorts.includes(port)
    ? formatText(strings.player, { number: port + 1 })
    : strings.computer;

const formatRound = (strings, state) =>
  formatText(strings.round, { number: state.roundIndex + 1, count: ROUNDS.length });

const drawSkillSelector = ({ context, strings }, { skillIndex }) => {
  const { x, y, width } = SKILL_SELECTOR;
  const text = strings[SKILLS[skillIndex].name];
  drawButton(context, text, { x, y, width, paddingX: 38, isFocused: false });
  Object.entries({ left: -1, right: 1 }).forEach(([direction, step]) => {
    const opacity = SKILLS[skillIndex + step] ? 1 : 0.25;
    drawChevron(context, { x: x + step * (width / 2 - 22), y, direction, opacity });
  });
};

const drawTitle = (view, state) => {
  const { context, strings } = view;
  drawTitleScreen(view, state, PALETTES.dusk);
  drawKeyArt(context, { x: 770, y: 250, frame: state.frame });
  drawLobby(view, state, { drawCharacter: drawCat, vacantLabel: strings.computer });
  drawSkillSelector(view, state);
};

const drawMatch = (view, state, remainingFrames) => {
  view.drawBackground('quilt', (background) => {
    drawBoardBackground(background);
    SCORE_POSITIONS_X.forEach((x, port) =>
      drawCat(background, { x, y: 50, scale: 0.85, color: PLAYER_COLORS[port] }),
    );
    fillRoundedRectangle(background, CENTER_X - 44, 26, 88, 42, 21, COLORS.night);
  });
  SCORE_POSITIONS_X.forEach((x, port) =>
    drawNumber(view, countPatches(state.owners, port), { x: x + 30, y: 49, align: 'left' }),
  );
  const color = remainingFrames <= WARNING_FRAMES ? COLORS.coral : COLORS.cream;
  drawNumber(view, Math.ceil(remainingFrames / FRAMES_PER_SECOND), { x: CENTER_X, y: 47, color });
  drawQuilt(view, state);
};

const drawCountdown = (view, state) => {
  const { context, strings } = view;
  drawMatch(view, state, ROUND_FRAMES);
  fillRoundedRectangle(context, 250, 190, 460, 210, 24, COLORS.scrim);
  drawCaption(context, formatRound(strings, state), { y: 226 });
  const seconds = Math.ceil((COUNTDOWN_FRAMES - state.sceneFrame) / FRAMES_PER_SECOND);
  drawHeading(context, String(seconds), {
    y: 298,
    size: 88,
    ageFrames: state.sceneFrame % FRAMES_PER_SECOND,
  });
  drawText(context, strings[ROUNDS[state.roundIndex].hintName], {
    x: CENTER_X,
    y: 366,
    maximumWidth: 430,
  });
};

const drawStandings = (view, state, heading) => {
  const { context, strings, drawBackground } = view;
  drawBackground('podium', (background) => drawLandscape(background, { palette: PALETTES.dusk }));
  drawHeading(context, heading, { y: 66, ageFrames: state.sceneFrame });
  const totals = getTotals(state);
  const highestTotal = Math.max(...totals);
  totals.forEach((total, port) => {
    const x = CENTER_X + (port - 1.5) * 170;
    const isLeader = total === highestTotal;
    const height = 48 + (110 * total * easeOutBack(state.sceneFrame / 45)) / highestTotal;
    const top = 408 - height;
    const bounceY = isLeader ? Math.abs(Math.sin(state.frame / 10)) * 16 : 0;
    const color = PLAYER_COLORS[port];
    fillRoundedRectangle(context, x - 60, top, 120, height, 14, color);
    drawText(context, String(total), { x, y: top + 27, size: 30, color: COLORS.night });
    drawCat(context, {
      x,
      y: top - 32 - bounceY,
      scale: 2,
      color,
      expression: isLeader ? 'happy' : 'awake',
      frame: state.frame + port * 47,
    });
    drawText(context, getPlayerName(strings, state, port), {
      x,
      y: 430,
      size: 20,
      maximumWidth: 156,
    });
  });
  drawContinuePrompt(view, state);
};

const drawEnding = (view, state) => {
  const { strings } = view;
  const totals = getTotals(state);
  const winnerPorts = [...totals.keys()].filter((port) => totals[port] === Math.max(...totals));
  const name = getPlayerName(strings, state, winnerPorts[0]);
  drawStandings(
    view,
    state,
    winnerPorts.length > 1 ? strings.tie : formatText(strings.winner, { name }),
  );
  drawBestScore(view, state, 116);
};

export const SCENE_RENDERERS = {
  title: drawTitle,
  countdown: drawCountdown,
  play: (view, state) => drawMatch(view, state, ROUND_FRAMES - state.sceneFrame),
  standings: (view, state) => {
    drawStandings(view, state, view.strings.standings);
    drawCaption(view.context, formatRound(view.strings, state), { y: 116 });
  },
  ending: drawEnding,
};
