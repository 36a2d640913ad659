import { DIRECTION_VECTORS, SCREEN_HEIGHT, SCREEN_WIDTH } from '../engine/constants';
import { easeOutBack } from '../engine/math';
import { getRandom } from '../engine/random';
import { COLORS, PALETTES, PLAYER_COLORS } from '../graphics/colors';
import { drawPlayerBadge } from '../graphics/screens';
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
import { drawText } from '../graphics/text';
import { THROW_INTERVAL_FRAMES } from './enemies';
import { clampToField, FIRE, MAXIMUM_FIRE_STRENGTH } from './field';
import { getAbilities } from './foxes';
import { drawCampfire, drawEnemy, drawFox, drawPine } from './sprites';

const GLOW_LEVEL_COUNT = 5;
const FLARE_RING_FRAMES = 18;
const WIND_UP_FRAMES = 25;

const drawClearing = (context, glowLevel) => {
  const [, , midground, foreground] = PALETTES.winter;
  const source = { randomState: 3 };
  fillRectangle(context, 0, 0, SCREEN_WIDTH, SCREEN_HEIGHT, '#1E2862');
  fillEllipse(context, FIRE.x, FIRE.y + 10, 520, 250, midground);
  for (let index = 0; index < 46; index += 1) {
    const radius = 8 + getRandom(source) * 22;
    fillEllipse(
      context,
      getRandom(source) * SCREEN_WIDTH,
      110 + getRandom(source) * 430,
      radius,
      radius / 5,
      '#5C7FD622',
    );
  }
  [1, 0.72, 0.46].forEach((scale, index) => {
    const radius = (60 + glowLevel * 34) * scale;
    fillEllipse(
      context,
      FIRE.x,
      FIRE.y + 10,
      radius,
      radius * 0.7,
      index < 2 ? `${COLORS.coral}2A` : `${COLORS.amber}3A`,
    );
  });
  fillRectangle(context, 0, 0, SCREEN_WIDTH, 70, foreground);
  for (let x = 0; x < SCREEN_WIDTH + 30; x += 34) {
    drawPine(context, {
      x,
      y: 84 + getRandom(source) * 14,
      scale: 0.8 + getRandom(source) * 0.4,
      color: x % 68 === 0 ? foreground : '#0F1433',
    });
  }
};

const drawSnowfall = (context, frame, flakeCount) => {
  for (let index = 0; index < flakeCount; index += 1) {
    const x = (index * 211 + frame * (0.3 + (index % 4) * 0.15)) % SCREEN_WIDTH;
    const y = (index * 137 + frame * (0.5 + (index % 3) * 0.25)) % SCREEN_HEIGHT;
    fillRectangle(context, x, y, 2.5, 2.5, '#BFD9FF77');
  }
};

const drawPlayer = (context, state, fox) => {
  const { x, y, port } = fox;
  const { frame } = state;
  const { flareRadius, flareCooldownFrames } = getAbilities(state);
  const flareProgress = (flareCooldownFrames - fox.flareFrames) / FLARE_RING_FRAMES;
  if (flareProgress < 1) {
    const radius = flareRadius * easeOutBack(flareProgress + 0.1);
    strokeArc(context, { x, y, radius, width: 16 * (1 - flareProgress), color: COLORS.amber });
  }
  const isFrozen = fox.frozenFrames > 0;
  drawFox(context, {
    x,
    y: y - (fox.isRunning ? Math.abs(Math.sin(frame / 3.5)) * 4 : 0),
    scale: 1.1,
    color: PLAYER_COLORS[port],
    gaze: DIRECTION_VECTORS[fox.direction],
    mood: isFrozen ? 'dizzy' : 'awake',
    frame: isFrozen ? 0 : frame + port * 47,
    opacity: fox.shieldFrames > 0 ? 0.7 : 1,
  });
  if (isFrozen) {
    const shiverX = fox.frozenFrames < 40 ? Math.sin(frame) * 2 : 0;
    fillRoundedRectangle(context, x - 25 + shiverX, y - 29, 50, 54, 8, `${COLORS.ice}99`);
  }
  drawPlayerBadge(context, {
    x,
    y: y - 40,
    port,
    charge: 1 - fox.flareFrames / flareCooldownFrames,
  });
};

const drawAttacker = (context, enemy) => {
  const { type, x, y, radius, ageFrames } = enemy;
  const isThrower = type === 'snowman' || type === 'king';
  const windUpFrames =
    (ageFrames % THROW_INTERVAL_FRAMES) - (THROW_INTERVAL_FRAMES - WIND_UP_FRAMES);
  fillEllipse(context, x, y + radius, radius, radius / 3, COLORS.shadow);
  drawEnemy(context, {
    type,
    ageFrames,
    x,
    y: y - Math.abs(Math.sin((ageFrames + x) / 9)) * (type === 'hare' ? 12 : 2),
    scale: easeOutBack(ageFrames / 15),
    squash: isThrower ? (0.22 * Math.max(0, windUpFrames)) / WIND_UP_FRAMES : 0,
    rotation: Math.sin(ageFrames / 10) * 0.1,
    isFlashing: enemy.flashFrames > 3,
  });
};

const drawWarning = (context, pack) =>
  drawTransformed(
    context,
    { ...clampToField(pack), scale: 1 + Math.sin(pack.remainingFrames / 4) * 0.12 },
    () => {
      fillCircle(context, 0, 0, 15, COLORS.coral);
      drawText(context, '!', { x: 0, y: 1, color: COLORS.night });
    },
  );

export const drawField = ({ context, drawBackground }, state) => {
  const { frame } = state;
  const strength = state.fireStrength / MAXIMUM_FIRE_STRENGTH;
  const glowLevel = Math.ceil(strength * GLOW_LEVEL_COUNT);
  drawBackground(`clearing ${glowLevel}`, (background) => drawClearing(background, glowLevel));
  state.embers.forEach(({ x, y, remainingFrames }) => {
    const radius = Math.min(10, 3 + remainingFrames / 15) + Math.sin(frame / 6 + x);
    fillStar(context, x, y, radius, COLORS.amber, 4);
  });
  drawCampfire(context, { x: FIRE.x, y: FIRE.y, strength, frame });
  [...state.enemies]
    .sort((first, second) => first.y - second.y)
    .forEach((enemy) => drawAttacker(context, enemy));
  state.foxes.forEach((fox) => drawPlayer(context, state, fox));
  state.sparks.forEach(({ x, y, velocity }) =>
    strokeLine(context, [x, y, x - velocity.x * 1.5, y - velocity.y * 1.5], 5, '#FFD9A0'),
  );
  state.iceShards.forEach(({ x, y }) => fillStar(context, x, y, 11, '#9AF0FF', 6));
  state.pendingPacks.forEach((pack) => drawWarning(context, pack));
  drawSnowfall(context, frame, 12 + state.waveIndex * 4);
};
