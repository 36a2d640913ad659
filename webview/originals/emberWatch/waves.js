// `speed` is in pixels a frame, and `damage` is taken from the fire's strength of 100.
export const ENEMY_TYPES = {
  snowball: { radius: 13, health: 2, speed: 0.6, damage: 7, points: 10, packSize: 3 },
  hare: { radius: 13, health: 1, speed: 1.25, damage: 5, points: 10, packSize: 3 },
  snowman: { radius: 17, health: 6, speed: 0.6, damage: 7, points: 30, packSize: 1 },
  boulder: { radius: 26, health: 7, speed: 0.42, damage: 18, points: 30, packSize: 1 },
  owl: { radius: 14, health: 3, speed: 1.5, damage: 5, points: 20, packSize: 2 },
  king: { radius: 44, health: 70, speed: 0.09, damage: 100, points: 500, packSize: 1 },
};

// With one player, a pack of enemies spawns every `intervalFrames`, cycling through `types`.
export const WAVES = [
  { hintName: 'snowballHint', intervalFrames: 270, types: ['snowball'] },
  { hintName: 'hareHint', intervalFrames: 190, types: ['hare', 'snowball'] },
  { hintName: 'snowmanHint', intervalFrames: 180, types: ['snowman', 'snowball', 'hare'] },
  {
    hintName: 'boulderHint',
    intervalFrames: 170,
    types: ['boulder', 'hare', 'snowball', 'snowman'],
  },
  {
    hintName: 'owlHint',
    intervalFrames: 150,
    types: ['owl', 'snowball', 'snowman', 'hare', 'boulder'],
  },
  {
    hintName: 'blizzardHint',
    intervalFrames: 125,
    types: ['hare', 'snowman', 'snowball', 'owl', 'snowball'],
  },
  {
    hintName: 'blizzardHint',
    intervalFrames: 115,
    types: ['boulder', 'hare', 'snowman', 'snowball', 'owl'],
  },
  {
    hintName: 'kingHint',
    intervalFrames: 210,
    types: ['snowball', 'hare', 'snowman', 'owl'],
    hasKing: true,
  },
];

// Each additional player raises the spawn rate by this fraction.
const LOAD_PER_EXTRA_PLAYER = 0.9;

export const getLoadFactor = (state) => 1 + LOAD_PER_EXTRA_PLAYER * (state.foxes.length - 1);
