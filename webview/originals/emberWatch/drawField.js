import { DIRECTION_VECTORS, SCREEN_HEIGHT, SCREEN_WIDTH } from '../engine/constants';
import { easeOutBack } from '../engine/math';
import { getRandom } from '../engine/random';
import { COLORS, PALETTES, PLAYER_COLORS } from '../graphics/colors';
import { getIdleExpression } from '../graphics/drawEyes';
import { drawPlayerBadge } from '../graphics/drawPlayerBadge';
import { fillEllipse, fillRectangle, fillRoundedRectangle, strokeArc } from '../graphics/shapes';
import { THROW_INTERVAL_FRAMES } from './enemies';
import { clampToField, FIRE, MAXIMUM_FIRE_STRENGTH } from './field';
import { getAbilities } from './foxes';
import {
  CAMPFIRE_SPRITE,
  drawPine,
  EMBER_SPRITE,
  ENEMY_SPRITES,
  FLAME_PERIOD_FRAMES,
  FOX_SPRITE,
  ICE_SPRITE,
  SPARK_SPRITE,
  WARNING_SPRITE,
} from './sprites';

const GLOW_LEVEL_COUNT = 5;
const FLARE_RING_FRAMES = 12;
const FRAMES_PER_FLAME_POSE = 4;
const WIND_UP_FRAMES = 25;

/** The strength of the fire, rounded up to one of a few levels that are each drawn only once. */
export const getGlowLevel = (state) =>
  Math.ceil((state.fireStrength / MAXIMUM_FIRE_STRENGTH) * GLOW_LEVEL_COUNT);

export const drawFieldBackground = (context, glowLevel) => {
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

const drawPlayer = (view, state, fox) => {
  const { context, drawSprite } = view;
  const { x, y, port } = fox;
  const { frame } = state;
  const { flareRadius, flareCooldownFrames } = getAbilities(state);
  const flareProgress = (flareCooldownFrames - fox.flareFrames) / FLARE_RING_FRAMES;
  if (flareProgress < 1) {
    const radius = flareRadius * easeOutBack(flareProgress + 0.1);
    strokeArc(context, { x, y, radius, width: 12 * (1 - flareProgress), color: COLORS.amber });
  }
  const isFrozen = fox.frozenFrames > 0;
  const appearance = {
    scale: 1.1,
    color: PLAYER_COLORS[port],
    lookVector: DIRECTION_VECTORS[fox.direction],
    expression: isFrozen ? 'dizzy' : getIdleExpression(frame + port * 47),
    opacity: fox.shieldFrames > 0 ? 0.7 : 1,
  };
  drawSprite(FOX_SPRITE, appearance, {
    x,
    y: y - (fox.isRunning ? Math.abs(Math.sin(frame / 3.5)) * 4 : 0),
  });
  if (isFrozen) {
    const shakeX = fox.frozenFrames < 40 ? Math.sin(frame) * 2 : 0;
    fillRoundedRectangle(context, x - 25 + shakeX, y - 29, 50, 54, 8, `${COLORS.ice}99`);
  }
  drawPlayerBadge(view, { x, y: y - 40, port, charge: 1 - fox.flareFrames / flareCooldownFrames });
};

const drawAnimatedEnemy = ({ drawSprite }, { type, x, y, ageFrames, flashFrames }) => {
  const isThrower = type === 'snowman' || type === 'king';
  const windUpFrames =
    (ageFrames % THROW_INTERVAL_FRAMES) - (THROW_INTERVAL_FRAMES - WIND_UP_FRAMES);
  const wingY = type === 'owl' ? Math.round(Math.sin(ageFrames / 4) * 2) * 6 : 0;
  drawSprite(
    ENEMY_SPRITES[type],
    { type, wingY, isFlashing: flashFrames > 3 },
    {
      x,
      y: y - Math.abs(Math.sin(ageFrames / 7 + x / 40)) * (type === 'hare' ? 10 : 3),
      scale: easeOutBack(ageFrames / 12),
      squash: isThrower ? (0.22 * Math.max(0, windUpFrames)) / WIND_UP_FRAMES : 0,
    },
  );
};

/** Draws everything that moves, over a background from drawFieldBackground. */
export const drawField = (view, state) => {
  const { context, drawSprite } = view;
  const { frame } = state;
  state.embers.forEach((ember) => {
    const radius = Math.min(10, 3 + ember.remainingFrames / 15) + Math.sin(frame / 6 + ember.x);
    drawSprite(EMBER_SPRITE, { radius: Math.round(radius) }, ember);
  });
  const flameFrame = (frame - (frame % FRAMES_PER_FLAME_POSE)) % FLAME_PERIOD_FRAMES;
  drawSprite(
    CAMPFIRE_SPRITE,
    { strength: getGlowLevel(state) / GLOW_LEVEL_COUNT, frame: flameFrame },
    FIRE,
  );
  [...state.enemies]
    .sort((first, second) => first.y - second.y)
    .forEach((enemy) => drawAnimatedEnemy(view, enemy));
  state.foxes.forEach((fox) => drawPlayer(view, state, fox));
  state.sparks.forEach((spark) => drawSprite(SPARK_SPRITE, {}, spark));
  state.iceShards.forEach((shard) => drawSprite(ICE_SPRITE, {}, shard));
  state.pendingPacks.forEach((pack) => {
    const { x, y } = clampToField(pack);
    drawSprite(WARNING_SPRITE, {}, { x, y: y - Math.abs(Math.sin(pack.remainingFrames / 6)) * 8 });
  });
  drawSnowfall(context, frame, 10 + state.waveIndex * 2);
};
