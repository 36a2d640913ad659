/** Advances `source.randomState` (Mulberry32) and returns a number from 0 up to, but not, 1. */
export const getRandom = (source) => {
  source.randomState = (source.randomState + 0x6d2b79f5) | 0;
  let bits = Math.imul(source.randomState ^ (source.randomState >>> 15), source.randomState | 1);
  bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
  return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
};

/** Returns an integer from `minimum` to `maximum`, both inclusive. */
export const getRandomInteger = (source, minimum, maximum) =>
  minimum + Math.floor(getRandom(source) * (maximum - minimum + 1));

export const getRandomItem = (source, items) =>
  items[getRandomInteger(source, 0, items.length - 1)];
