import http from 'node:http';

const TRACK_DURATION_SEC = 180;
const LOOPBACK_URL_PATTERN = /^http:\/\/127\.0\.0\.1:/;

/**
 * The `audio` adapter without sound. A file starts at once, unless its title is in `corruptTitles`.
 * A stream is really requested from the radio fake. Time passes only in `advance`.
 *
 * `player` holds `{ source, state, positionSec, volume, isAlarmPlaying }`. `source` is the parameter
 * of `load`, 'silence' or null. `report(state)` is a change that the app did not ask for, such as
 * 'ended', 'failed', or 'paused' from the notification.
 */
export const createTestAudio = () => {
  const listeners = new Set();
  const corruptTitles = new Set();
  const player = { source: null, state: 'idle', positionSec: 0, volume: 1, isAlarmPlaying: false };
  let connection = null;

  const report = (state) => {
    player.state = state;
    const durationSec = connection ? 0 : TRACK_DURATION_SEC;
    listeners.forEach((listener) =>
      listener({ state, positionSec: player.positionSec, durationSec }),
    );
  };

  // As on a device, a status arrives after the call has returned.
  const changeState = (state) => {
    const { source } = player;
    player.state = state;
    Promise.resolve().then(
      () => player.source === source && player.state === state && report(state),
    );
  };

  const replaceSource = (source, state, positionSec = 0) => {
    connection?.destroy();
    connection = null;
    Object.assign(player, { source, state, positionSec });
  };

  const openStream = (source) => {
    const reportIfCurrent = (state) => player.source === source && report(state);
    connection = http.get(source.uri, (response) => {
      if (response.statusCode === 200) {
        response.once('data', () => reportIfCurrent('playing'));
        response.on('error', () => reportIfCurrent('failed'));
      } else {
        reportIfCurrent('failed');
      }
    });
    connection.on('error', () => reportIfCurrent('failed'));
  };

  return {
    load: (source) => {
      replaceSource(source, 'buffering', source.positionSec);
      if (LOOPBACK_URL_PATTERN.test(source.uri)) {
        openStream(source);
      } else {
        changeState(corruptTitles.has(source.metadata.title) ? 'failed' : 'playing');
      }
    },
    playSilence: () => replaceSource('silence', 'playing'),
    unload: () => replaceSource(null, 'idle'),
    play: () => changeState('playing'),
    pause: () => player.source && changeState('paused'),
    seek: (positionSec) => {
      player.positionSec = positionSec;
    },
    setVolume: (volume) => {
      player.volume = volume;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    createAlarm: () => ({
      play: () => {
        player.isAlarmPlaying = true;
      },
      stop: () => {
        player.isAlarmPlaying = false;
      },
    }),

    player,
    corruptTitles,
    report,
    advance: (elapsedSec) => {
      player.positionSec += elapsedSec;
      report(player.state);
    },
    /** The title of what can be heard, or null. */
    getPlayingTitle: () => (player.state === 'playing' && player.source.metadata?.title) || null,
  };
};
