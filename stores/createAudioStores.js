import { createStore } from 'zustand';

import { EMPTY_QUEUE } from '../utils/playQueue';

/**
 * `track` is the queue's current track. A `station` plays in its place and leaves the queue as it
 * is. `status` is 'paused' or 'playing' and, for a station, also 'connecting' or 'reconnecting'.
 * The position has its own store, because it changes twice a second.
 */
export const createAudioStores = () => ({
  playbackStore: createStore(() => ({
    queue: EMPTY_QUEUE,
    track: null,
    station: null,
    status: 'paused',
    repeatMode: 'off',
    sleepDeadlineMs: null,
  })),
  positionStore: createStore(() => ({ positionSec: 0, durationSec: 0 })),
});
