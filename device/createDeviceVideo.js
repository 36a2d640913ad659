import { StyleSheet } from 'react-native';

// Sidecar subtitles are timed by these updates.
const TIME_UPDATE_INTERVAL_SEC = 0.2;
// Media3's default reaches about 140 MB, which a 1 GB box cannot spare.
const MAXIMUM_BUFFER_BYTES = 32 * 1024 * 1024;
// The media session receives Rewind and Fast forward as well as Snug does. With its smallest
// increment, one press seeks once.
const SESSION_SEEK_INCREMENTS_SEC = { seekBackwardIncrement: 0.001, seekForwardIncrement: 0.001 };
// The library reports no error code.
const DECODER_ERROR_PATTERN = /decoder|MediaCodec/i;

// Loaded at the first film, to keep it off the startup path.
const loadExpoVideo = () => require('expo-video');

const toTrack = ({ id, language, label, name, isDefault }) => ({
  id,
  language,
  languageName: label,
  name,
  isDefault,
});

const describeMedia = (player) => {
  const videoTracks = player.availableVideoTracks;
  return {
    // An unknown duration is negative.
    durationSec: player.duration > 0 ? player.duration : 0,
    audioTracks: player.availableAudioTracks.map(toTrack),
    subtitleTracks: player.availableSubtitleTracks.map(toTrack),
    isPictureSupported: videoTracks.length === 0 || videoTracks.some((track) => track.isSupported),
  };
};

const subscribeToPlayer = (player, listener) => {
  const statusHandlers = {
    loading: () => listener.onBuffering(),
    readyToPlay: () => listener.onReady(describeMedia(player)),
    idle: () => listener.onStop(),
    error: (error) =>
      listener.onError({ isDecoderError: DECODER_ERROR_PATTERN.test(error?.message) }),
  };
  return [
    player.addListener('statusChange', ({ status, error }) => statusHandlers[status](error)),
    player.addListener('playingChange', ({ isPlaying }) => listener.onPlayingChange(isPlaying)),
    // Reading `player.currentTime` instead would block on the main thread.
    player.addListener('timeUpdate', ({ currentTime }) => listener.onTimeUpdate(currentTime)),
    player.addListener('playToEnd', () => listener.onEnd()),
  ];
};

const createPlayer = (uri, listener) => {
  const player = loadExpoVideo().createVideoPlayer({ uri }, SESSION_SEEK_INCREMENTS_SEC);
  const subscriptions = subscribeToPlayer(player, listener);
  player.bufferOptions = { maxBufferBytes: MAXIMUM_BUFFER_BYTES };
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;

  return {
    nativePlayer: player,
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionSec) => {
      player.currentTime = positionSec;
    },
    selectAudioTrack: (id) => {
      player.audioTrack = player.availableAudioTracks.find((track) => track.id === id);
    },
    selectSubtitleTrack: (id) => {
      player.subtitleTrack =
        player.availableSubtitleTracks.find((track) => track.id === id) ?? null;
    },
    release: () => {
      subscriptions.forEach((subscription) => subscription.remove());
      player.timeUpdateEventInterval = 0;
      player.release();
    },
  };
};

const VideoSurface = ({ player }) => {
  const { VideoView } = loadExpoVideo();
  return (
    <VideoView
      player={player.nativePlayer}
      nativeControls={false}
      contentFit="contain"
      style={styles.surface}
    />
  );
};

const styles = StyleSheet.create({
  surface: { position: 'absolute', width: '100%', height: '100%' },
});

/** The `video` adapter. See docs/player.md. */
export const createDeviceVideo = () => ({ createPlayer, VideoSurface });
