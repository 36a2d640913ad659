import fc from 'fast-check';

import { createRandomGenerator } from '../../bench/support/createRandomGenerator';
import {
  appendTracks,
  createQueue,
  filterQueue,
  getCurrentEntryId,
  getCurrentTrackId,
  insertTracksNext,
  listUpcomingEntries,
  moveQueueEntry,
  setQueueShuffled,
} from '../../utils/playQueue';

const SEED = 6;

const listTrackIds = (queue) => queue.order.map((entryId) => queue.trackIds[entryId]);
const selectEntryId = (queue, number) => queue.order[number % queue.order.length];
const checkProperty = (...parameters) => fc.assert(fc.property(...parameters), { seed: SEED });

// A small alphabet, so that tracks repeat.
const trackIdsArbitrary = fc.array(fc.constantFrom(...'abcdef'), { minLength: 1, maxLength: 8 });

const editArbitrary = fc.oneof(
  trackIdsArbitrary.map((trackIds) => (queue) => insertTracksNext(queue, trackIds)),
  trackIdsArbitrary.map((trackIds) => (queue) => appendTracks(queue, trackIds)),
  fc.tuple(fc.boolean(), fc.nat()).map(
    ([isShuffled, seed]) =>
      (queue) =>
        setQueueShuffled(queue, isShuffled, createRandomGenerator(seed).getFraction),
  ),
  fc.tuple(fc.nat(), fc.nat()).map(
    ([from, to]) =>
      (queue) =>
        moveQueueEntry(queue, selectEntryId(queue, from), selectEntryId(queue, to)),
  ),
  fc
    .nat()
    .map(
      (number) => (queue) =>
        filterQueue(
          queue,
          (id) => id !== selectEntryId(queue, number) || id === getCurrentEntryId(queue),
        ),
    ),
);

const queueArbitrary = fc
  .tuple(trackIdsArbitrary, fc.nat(), fc.array(editArbitrary, { maxLength: 12 }))
  .map(([trackIds, number, edits]) =>
    edits.reduce(
      (queue, edit) => edit(queue),
      createQueue(trackIds, { startIndex: number % trackIds.length }),
    ),
  );

test('no edit changes the current entry', () =>
  checkProperty(queueArbitrary, editArbitrary, (queue, edit) => {
    expect(getCurrentEntryId(edit(queue))).toBe(getCurrentEntryId(queue));
  }));

test('no entry appears twice', () =>
  checkProperty(queueArbitrary, ({ order }) => {
    expect(new Set(order).size).toBe(order.length);
  }));

test('changing shuffle keeps the same entries', () =>
  checkProperty(queueArbitrary, fc.boolean(), (queue, isShuffled) => {
    const { order } = setQueueShuffled(queue, isShuffled, createRandomGenerator(SEED).getFraction);
    expect([...order].sort()).toEqual([...queue.order].sort());
  }));

test('turning shuffle on and off restores the order', () =>
  checkProperty(queueArbitrary, (anyQueue) => {
    const queue = setQueueShuffled(anyQueue, false);
    const shuffled = setQueueShuffled(queue, true, createRandomGenerator(SEED).getFraction);
    expect(setQueueShuffled(shuffled, false)).toEqual(queue);
  }));

test('tracks inserted next are the upcoming ones, in their order', () =>
  checkProperty(queueArbitrary, trackIdsArbitrary, (queue, trackIds) => {
    const entries = listUpcomingEntries(insertTracksNext(queue, trackIds), trackIds.length);
    expect(entries.map(({ trackId }) => trackId)).toEqual(trackIds);
  }));

test('appended tracks follow all the others', () =>
  checkProperty(queueArbitrary, trackIdsArbitrary, (queue, trackIds) => {
    expect(listTrackIds(appendTracks(queue, trackIds))).toEqual([
      ...listTrackIds(queue),
      ...trackIds,
    ]);
  }));

test('a moved entry takes the index of its target', () =>
  checkProperty(queueArbitrary, fc.nat(), fc.nat(), (queue, from, to) => {
    const [entryId, targetId] = [selectEntryId(queue, from), selectEntryId(queue, to)];
    const { order } = moveQueueEntry(queue, entryId, targetId);
    expect(order.indexOf(entryId)).toBe(queue.order.indexOf(targetId));
  }));

test('album A with album B queued has the same tracks after shuffle is turned on and off', () => {
  const queue = appendTracks(createQueue(['a1', 'a2'], {}), ['b1', 'b2']);
  const result = setQueueShuffled(setQueueShuffled(queue, true), false);
  expect(listTrackIds(result)).toEqual(['a1', 'a2', 'b1', 'b2']);
});

test('a shuffled queue starts with the chosen track', () => {
  const queue = createQueue([...'abcdef'], { startIndex: 4, isShuffled: true });
  expect(listTrackIds(queue)[0]).toBe('e');
});

test('shuffling three tracks can produce each of their six orders', () => {
  const random = createRandomGenerator(SEED).getFraction;
  const orders = Array.from({ length: 100 }, () =>
    listTrackIds(createQueue([...'abc'], { isShuffled: true }, random)).join(''),
  );
  expect(new Set(orders).size).toBe(6);
});

test('filtering out the current entry makes the next kept one current', () => {
  const queue = createQueue([...'abcd'], { startIndex: 1 });
  expect(getCurrentTrackId(filterQueue(queue, (entryId) => entryId === 3))).toBe('d');
});
