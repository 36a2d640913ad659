import { addFavouriteStation, listFavouriteStations } from '../../../database/stationRepository';
import { advanceClock, freezeTimers, setUpAudio } from '../../support/setUpAudio';

const context = setUpAudio();
const { getState, getToastText, waitForState } = context;

const waitForStatus = (expectedStatus) => waitForState(({ status }) => status === expectedStatus);
const waitUntilStopped = () => waitForState(({ station }) => station === null);

const findStation = async (name) =>
  (await context.audio.stationDirectory.listStations({ name })).stations[0];

const selectStation = async (name) => {
  const station = await findStation(name);
  freezeTimers();
  context.audio.playStation(station);
};

const startStation = async () => {
  await selectStation('Harbour Jazz');
  await waitForStatus('playing');
};

/** Lets time pass as on a locked phone: the player reports, and no timer runs. */
const advancePlayback = (durationMs) => {
  advanceClock(durationMs);
  context.output.advance(durationMs / 1000);
};

test('a stream that answers 404 shows "Station unavailable" and stops', async () => {
  await selectStation('Off Air FM');
  await waitUntilStopped();
  expect([getToastText(), context.output.player.source]).toEqual(['Station unavailable', null]);
});

test('a stream that sends nothing times out after 10 s', async () => {
  await selectStation('Dead Air Radio');
  jest.advanceTimersByTime(9999);
  expect(getState().status).toBe('connecting');
  jest.advanceTimersByTime(1);
  expect([getToastText(), context.output.player.source]).toEqual(['Station unavailable', null]);
});

test('an HLS station that the player cannot read says why', async () => {
  await selectStation('Segment Radio');
  await waitUntilStopped();
  expect(getToastText()).toMatch(/cannot play its stream format/);
});

test('an address that is not http or https never reaches the player', async () => {
  const load = jest.spyOn(context.output, 'load');
  const station = await findStation('Harbour Jazz');
  context.audio.playStation({ ...station, streamUrl: 'file:///music/one.mp3' });
  expect(load).not.toHaveBeenCalled();
  expect(getToastText()).toBe('Station unavailable');
});

test('a stream that drops reconnects while timers are stopped', async () => {
  await startStation();
  context.device.fakes.radio.dropStreams();
  await waitForStatus('reconnecting');
  advancePlayback(1000);
  await waitForStatus('playing');
  expect(context.output.getPlayingTitle()).toBe('Harbour Jazz');
});

test('reconnection waits longer each time, and then gives up', async () => {
  await startStation();
  const delaysSec = [];
  context.output.report('failed');
  while (getState().station) {
    const startMs = Date.now();
    while (context.output.player.source === 'silence') {
      advancePlayback(500);
    }
    delaysSec.push((Date.now() - startMs) / 1000);
    context.output.report('failed');
  }
  expect(delaysSec).toEqual([1, 2, 4, 8, 15, 30]);
  expect(getToastText()).toBe('Station unavailable');
});

test('a stream that has played steadily again gets all its attempts back', async () => {
  await startStation();
  for (let dropCount = 0; dropCount < 8; dropCount += 1) {
    context.output.report('failed');
    advancePlayback(1000);
    context.output.report('playing');
    advancePlayback(30_000);
  }
  expect(getState().status).toBe('playing');
});

test('a stream that stalls for 10 s reconnects', async () => {
  await startStation();
  context.output.report('buffering');
  jest.advanceTimersByTime(10_000);
  expect(getState().status).toBe('reconnecting');
});

test('a pause from the notification is not taken for a stall', async () => {
  await startStation();
  context.output.report('buffering');
  context.output.report('paused');
  jest.advanceTimersByTime(60_000);
  expect(getState()).toMatchObject({ status: 'paused', station: { name: 'Harbour Jazz' } });
});

test('a connection that drops during a pause does not start the station again', async () => {
  await startStation();
  context.output.report('paused');
  context.output.report('failed');
  expect([getState().status, context.output.player.source]).toEqual(['paused', null]);
});

test('a pause from the notification ends a reconnection', async () => {
  await startStation();
  context.output.report('failed');
  context.output.report('paused');
  advancePlayback(60_000);
  expect([getState().status, context.output.player.source]).toEqual(['paused', null]);
});

test('starting a film cancels a station that is connecting, without a message', async () => {
  await selectStation('Dead Air Radio');
  context.audio.pause();
  jest.advanceTimersByTime(60_000);
  expect([getToastText(), context.output.player.source]).toEqual([undefined, null]);
});

test('the deadline of one station does not stop the next', async () => {
  const nextStation = await findStation('Harbour Jazz');
  await selectStation('Dead Air Radio');
  context.audio.playStation(nextStation);
  await waitForStatus('playing');
  jest.advanceTimersByTime(10_000);
  expect(context.output.getPlayingTitle()).toBe('Harbour Jazz');
});

test('a favourite whose address has changed plays from the new one, which is saved', async () => {
  const { database } = context.services;
  const station = await findStation('Off Air FM');
  await addFavouriteStation(database, station);
  context.device.fakes.radio.setStream('Off Air FM', 'live/embers');

  context.audio.playStation(station);
  await waitForStatus('playing');
  expect((await listFavouriteStations(database))[0].streamUrl).toMatch(/live\/embers$/);
});

test('the provider is not told which station plays', async () => {
  await startStation();
  const { uuid } = getState().station;
  expect(context.device.requestedUrls.filter((url) => url.includes(uuid))).toEqual([]);
});

describe('sleep timer', () => {
  beforeEach(async () => {
    await startStation();
    context.audio.setSleepTimer(60_000);
  });

  test('fades out over the last 30 s', () => {
    const volumes = [30_000, 15_000, 12_000].map((durationMs) => {
      advancePlayback(durationMs);
      return context.output.player.volume;
    });
    expect(volumes).toEqual([1, 0.25, expect.closeTo(0.01)]);
  });

  test('stops playback at its deadline, and restores the volume', () => {
    advancePlayback(50_000);
    advancePlayback(10_000);
    expect(context.output.player).toMatchObject({ source: null, volume: 1 });
  });

  test('does not stop what is resumed after its deadline', async () => {
    context.output.report('paused');
    advanceClock(120_000);
    context.output.report('playing');
    expect(context.output.getPlayingTitle()).toBe('Harbour Jazz');
  });
});

describe('the Play/Pause key', () => {
  beforeEach(startStation);

  test('pauses when the media session does not', () => {
    advanceClock(5000);
    context.audio.handleMediaKey('playPause');
    jest.advanceTimersByTime(1000);
    expect(getState().status).toBe('paused');
  });

  test('does not undo a pause that the media session made just before', () => {
    context.output.report('paused');
    context.audio.handleMediaKey('playPause');
    jest.advanceTimersByTime(1000);
    expect(getState().status).toBe('paused');
  });

  test('does not undo a pause that the media session makes just after', () => {
    context.audio.handleMediaKey('playPause');
    context.output.report('paused');
    jest.advanceTimersByTime(1000);
    expect(getState().status).toBe('paused');
  });
});
