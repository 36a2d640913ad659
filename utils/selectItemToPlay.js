import { isResumable } from './playbackRules';

/**
 * Returns the item that a title's Play button starts: the one played last if it is unfinished, else
 * the first unwatched one from there on, else the first unwatched one, else the first.
 */
export const selectItemToPlay = (items) => {
  const lastPlayedIndex = items.reduce(
    (latestIndex, item, index) =>
      (item.isWatched || isResumable(item)) && item.playedAt >= (items[latestIndex].playedAt ?? 0)
        ? index
        : latestIndex,
    0,
  );
  const isUnwatched = (item) => !item.isWatched;
  return items.slice(lastPlayedIndex).find(isUnwatched) ?? items.find(isUnwatched) ?? items[0];
};
