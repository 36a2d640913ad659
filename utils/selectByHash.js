import { hashText } from './hashText';

const HASH_RANGE = 2 ** 32;

/**
 * Returns the element of `items` that `seed` hashes to. Selections with a different `salt` are
 * independent. The index comes from the high bits, because FNV's low bits are weak, and `salt`
 * follows `seed` so that the seed's last character reaches those bits.
 */
export const selectByHash = (items, seed, salt) =>
  items[Math.floor((hashText(`${seed}:${salt}`) / HASH_RANGE) * items.length)];
