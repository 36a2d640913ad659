import { moveElement } from './moveElement';

/**
 * A queue is immutable. An entry id is an index into `trackIds`, so a track can be queued twice.
 * `order` holds the entry ids as they play, and `index` is the current one's index in it. While
 * the queue is shuffled, `unshuffledOrder` holds the order to return to.
 */
export const EMPTY_QUEUE = { trackIds: [], order: [], unshuffledOrder: null, index: 0 };

const shuffleArray = (array, random) => {
  const result = [...array];
  for (let index = result.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(random() * (index + 1));
    const element = result[index];
    result[index] = result[otherIndex];
    result[otherIndex] = element;
  }
  return result;
};

export const getCurrentEntryId = (queue) => queue.order[queue.index];

export const getCurrentTrackId = (queue) => queue.trackIds[getCurrentEntryId(queue)];

export const isQueueShuffled = (queue) => queue.unshuffledOrder !== null;

/** Keeps the current entry current. Shuffling makes it the first, so every other one is to come. */
export const setQueueShuffled = (queue, isShuffled, random = Math.random) => {
  if (isShuffled === isQueueShuffled(queue) || queue.order.length === 0) {
    return queue;
  }
  const currentId = getCurrentEntryId(queue);
  if (!isShuffled) {
    const order = queue.unshuffledOrder;
    return { ...queue, order, unshuffledOrder: null, index: order.indexOf(currentId) };
  }
  const otherIds = queue.order.filter((entryId) => entryId !== currentId);
  const order = [currentId].concat(shuffleArray(otherIds, random));
  return { ...queue, order, unshuffledOrder: queue.order, index: 0 };
};

/** Without `startIndex`, a shuffled queue starts with a random track. */
export const createQueue = (trackIds, { startIndex, isShuffled = false }, random = Math.random) => {
  const index = startIndex ?? (isShuffled ? Math.floor(random() * trackIds.length) : 0);
  const order = trackIds.map((_, entryId) => entryId);
  return setQueueShuffled({ ...EMPTY_QUEUE, trackIds, order, index }, isShuffled, random);
};

const insertTracks = (queue, trackIds, getInsertionIndex) => {
  const newIds = trackIds.map((_, offset) => queue.trackIds.length + offset);
  const insertIds = (order) => {
    const index = getInsertionIndex(order);
    return order.slice(0, index).concat(newIds, order.slice(index));
  };
  return {
    ...queue,
    trackIds: queue.trackIds.concat(trackIds),
    order: insertIds(queue.order),
    unshuffledOrder: queue.unshuffledOrder && insertIds(queue.unshuffledOrder),
  };
};

export const insertTracksNext = (queue, trackIds) =>
  insertTracks(queue, trackIds, (order) => order.indexOf(getCurrentEntryId(queue)) + 1);

export const appendTracks = (queue, trackIds) =>
  insertTracks(queue, trackIds, (order) => order.length);

/** Moves the entry `entryId` to the index that the entry `targetId` has now. */
export const moveQueueEntry = (queue, entryId, targetId) => {
  const [fromIndex, toIndex] = [entryId, targetId].map((id) => queue.order.indexOf(id));
  if (fromIndex === -1 || toIndex === -1) {
    return queue;
  }
  const order = moveElement(queue.order, fromIndex, toIndex);
  return { ...queue, order, index: order.indexOf(getCurrentEntryId(queue)) };
};

/**
 * Keeps the entries for which `isKept(entryId)`. If the current one goes, the next kept one becomes
 * current; when there is none, `index` is the new length.
 */
export const filterQueue = (queue, isKept) => ({
  ...queue,
  order: queue.order.filter(isKept),
  unshuffledOrder: queue.unshuffledOrder && queue.unshuffledOrder.filter(isKept),
  index: queue.order.slice(0, queue.index).filter(isKept).length,
});

/** Returns at most `limit` of the entries after the current one, as `{ entryId, trackId }`. */
export const listUpcomingEntries = (queue, limit) =>
  queue.order
    .slice(queue.index + 1, queue.index + 1 + limit)
    .map((entryId) => ({ entryId, trackId: queue.trackIds[entryId] }));
