import { freezeTimers, ORIGINAL_TRACK_IDS, setUpAudio } from '../../support/setUpAudio';

const [WALK, KETTLE, RAIN] = ORIGINAL_TRACK_IDS;
const THREE_TRACKS = [WALK, KETTLE, RAIN];

const context = setUpAudio();
const { getState, getToastText, waitForState } = context;

const getPlayingTitle = () => context.output.getPlayingTitle();
const waitForTrack = (trackId) => waitForState(({ track }) => track?.id === trackId);
const waitUntilPaused = () => waitForState(({ status }) => status === 'paused');

const playTracks = (...parameters) => context.audio.playTracks(...parameters);

/** Resolves at the first later change of state, which is the arrival of the next track. */
const finishTrack = () => {
  context.output.report('ended');
  const stateAtEnd = getState();
  return waitForState((state) => state !== stateAtEnd);
};

test('the next track follows while timers are stopped', async () => {
  await playTracks(THREE_TRACKS);
  freezeTimers();
  await finishTrack();
  expect(getPlayingTitle()).toBe('Kettle On');
});

test('after the last track the queue waits at its start', async () => {
  await playTracks(THREE_TRACKS, { startIndex: 2 });
  await finishTrack();
  expect([getState().track.id, getPlayingTitle()]).toEqual([WALK, null]);
});

test('with Repeat all, the first track follows the last', async () => {
  await playTracks(THREE_TRACKS, { startIndex: 2 });
  context.audio.cycleRepeatMode();
  await finishTrack();
  expect(getPlayingTitle()).toBe('Lamplight Walk');
});

test('with Repeat one, a track follows itself', async () => {
  await playTracks(THREE_TRACKS, { startIndex: 1 });
  context.audio.cycleRepeatMode();
  context.audio.cycleRepeatMode();
  await finishTrack();
  expect(getPlayingTitle()).toBe('Kettle On');
});

test('Previous goes to the track before, early in a track', async () => {
  await playTracks(THREE_TRACKS, { startIndex: 1 });
  await context.audio.skipToPrevious();
  expect(getPlayingTitle()).toBe('Lamplight Walk');
});

test('Previous restarts a track, later in it', async () => {
  await playTracks(THREE_TRACKS, { startIndex: 1 });
  context.output.advance(20);
  await context.audio.skipToPrevious();
  expect([getPlayingTitle(), context.output.player.positionSec]).toEqual(['Kettle On', 0]);
});

test('two quick presses of Next skip two tracks', async () => {
  await playTracks(THREE_TRACKS);
  await Promise.all([context.audio.skipToNext(), context.audio.skipToNext()]);
  expect(getPlayingTitle()).toBe('Rain on the Skylight');
});

test('"Play next" comes before what was already queued', async () => {
  await playTracks([WALK, KETTLE]);
  await context.audio.playNext([RAIN]);
  await finishTrack();
  expect(getPlayingTitle()).toBe('Rain on the Skylight');
});

test('"Add to queue" starts playing when nothing is loaded', async () => {
  await context.audio.addToQueue([KETTLE]);
  expect(getPlayingTitle()).toBe('Kettle On');
});

test('a film that starts while a track is being read keeps the track silent', async () => {
  const starting = playTracks(THREE_TRACKS);
  context.audio.pause();
  await starting;
  expect(context.output.player.source).toBeNull();
});

test('after a film the track resumes where it was', async () => {
  await playTracks(THREE_TRACKS);
  context.output.advance(42);
  context.audio.pause();
  await context.audio.togglePlayback();
  expect(context.output.player).toMatchObject({ state: 'playing', positionSec: 42 });
});

test('a pause from the notification shows as paused', async () => {
  await playTracks(THREE_TRACKS);
  context.output.report('paused');
  expect(getState().status).toBe('paused');
});

test('a station that fails leaves the queue as it was', async () => {
  await playTracks(THREE_TRACKS, { startIndex: 1 });
  const { stations } = await context.audio.stationDirectory.listStations({ name: 'Off Air' });
  context.audio.playStation(stations[0]);
  await waitForState(({ station }) => station === null);
  await context.audio.togglePlayback();
  expect(getPlayingTitle()).toBe('Kettle On');
});

test('a track queued behind a station does not inherit the position of a stopped one', async () => {
  await playTracks(THREE_TRACKS);
  context.output.advance(42);
  context.audio.stopPlayback();
  const { stations } = await context.audio.stationDirectory.listStations({ name: 'Harbour' });
  context.audio.playStation(stations[0]);
  await context.audio.addToQueue([RAIN]);
  context.audio.stopPlayback();
  await context.audio.togglePlayback();
  expect([getPlayingTitle(), context.output.player.positionSec]).toEqual([
    'Rain on the Skylight',
    0,
  ]);
});

describe('failures', () => {
  test('a track that fails is skipped with a message', async () => {
    context.output.corruptTitles.add('Lamplight Walk');
    await playTracks(THREE_TRACKS);
    await waitForTrack(KETTLE);
    expect(getToastText()).toBe('“Lamplight Walk” could not be played.');
    expect(getPlayingTitle()).toBe('Kettle On');
  });

  test('a repeating queue of failures stops', async () => {
    context.output.corruptTitles.add('Lamplight Walk').add('Kettle On');
    context.audio.cycleRepeatMode();
    await playTracks([WALK, KETTLE]);
    await waitUntilPaused();
    expect(getToastText()).toMatch(/^Playback stopped/);
  });

  test('a long queue of failures stops after ten', async () => {
    const load = jest.spyOn(context.output, 'load');
    context.output.corruptTitles.add('Lamplight Walk');
    await playTracks(Array(500).fill(WALK));
    await waitUntilPaused();
    expect(load).toHaveBeenCalledTimes(10);
  });

  test('tracks that have left the library are dropped from the queue', async () => {
    await playTracks(['deleted-1', 'deleted-2', KETTLE, 'deleted-3']);
    expect([getPlayingTitle(), getState().queue.order]).toEqual(['Kettle On', [2]]);
  });
});

describe('storage', () => {
  test('the queue comes back paused after a restart', async () => {
    await playTracks(THREE_TRACKS, { startIndex: 1, isShuffled: true });
    context.audio.cycleRepeatMode();
    const { queue } = getState();
    await context.restart();
    expect(getState()).toMatchObject({
      queue,
      track: { id: KETTLE },
      repeatMode: 'all',
      status: 'paused',
    });
    expect(context.output.player.source).toBeNull();
  });

  test('a restored track resumes at its position', async () => {
    await playTracks(THREE_TRACKS);
    context.output.advance(7);
    await context.restart();
    await context.audio.togglePlayback();
    expect(context.output.player).toMatchObject({ state: 'playing', positionSec: 7 });
  });

  test('a stopped queue does not come back', async () => {
    await playTracks(THREE_TRACKS);
    context.audio.stopPlayback();
    await context.restart();
    expect(getState().track).toBeNull();
  });

  test('a minute of playback writes the position six times', async () => {
    await playTracks(THREE_TRACKS);
    const write = jest.spyOn(context.services.database, 'writeStatement');
    for (let tickCount = 0; tickCount < 120; tickCount += 1) {
      context.output.advance(0.5);
    }
    expect(write).toHaveBeenCalledTimes(6);
  });

  test('moving through a queue of 50,000 does not write its entries again', async () => {
    await playTracks(Array(50_000).fill(WALK), { isShuffled: true });
    const listener = jest.fn();
    context.services.database.subscribe(listener);
    await finishTrack();
    expect(listener.mock.calls.map(([tables]) => tables)).toEqual([['play_queue_position']]);
  });
});
