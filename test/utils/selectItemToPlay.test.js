import { selectItemToPlay } from '../../utils/selectItemToPlay';

const createEpisodes = (...states) =>
  states.map((state, index) => ({
    episode: index + 1,
    positionSec: 0,
    durationSec: 2400,
    isWatched: false,
    playedAt: null,
    ...state,
  }));

test.each([
  ['the first episode of a new show', [{}, {}], 1],
  ['the episode after the one finished last', [{}, { isWatched: true, playedAt: 5 }, {}], 3],
  [
    'the unfinished episode played last',
    [
      { positionSec: 300, playedAt: 9 },
      { positionSec: 300, playedAt: 5 },
    ],
    1,
  ],
  ['a skipped episode once the last is finished', [{}, { isWatched: true, playedAt: 5 }], 1],
  [
    'the first episode of a finished show',
    [
      { isWatched: true, playedAt: 4 },
      { isWatched: true, playedAt: 5 },
    ],
    1,
  ],
])('selects %s', (_name, states, expectedEpisode) => {
  expect(selectItemToPlay(createEpisodes(...states)).episode).toBe(expectedEpisode);
});
