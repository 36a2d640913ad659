import { loadSidecarCues } from './loadSidecarCues';
import {
  describeEmbeddedTrack,
  findDefaultAudioTrack,
  findPreferredAudioTrack,
  findPreferredSubtitleTrack,
  SUBTITLES_OFF,
} from './trackRules';

/** Chooses the audio and subtitles of the session that owns `store`, and remembers the languages. */
export const createTrackSelector = ({ adapters, settingsStore, toastStore }, store) => {
  const { showError } = toastStore.getState();

  const saveSettings = (settings) => settingsStore.setState(settings).catch(showError);

  const applyAudioTrack = (track) => {
    store.getState().player.selectAudioTrack(track.id);
    store.setState({ audioTrack: track });
  };

  const loadCues = async (track) => {
    const isStillSelected = () => store.getState().subtitleTrack === track;
    try {
      const cues = await loadSidecarCues(adapters.storage, track);
      if (isStillSelected()) {
        store.setState({ cues });
      }
    } catch (error) {
      if (isStillSelected()) {
        store.setState({ subtitleTrack: null });
        showError(error);
      }
    }
  };

  const applySubtitleTrack = (track) => {
    const isSidecar = Boolean(track?.location);
    store.getState().player.selectSubtitleTrack(track && !isSidecar ? track.id : null);
    store.setState({ subtitleTrack: track, cues: [], subtitleDelayMs: 0 });
    if (isSidecar) {
      loadCues(track);
    }
  };

  return {
    applyPreferences: (media, { sidecarTracks, isDefaultAudioKept }) => {
      const { audioLanguage, subtitleLanguage } = settingsStore.getState();
      const audioTracks = media.audioTracks.map(describeEmbeddedTrack);
      const subtitleTracks = [...sidecarTracks, ...media.subtitleTracks.map(describeEmbeddedTrack)];
      const defaultAudioTrack = findDefaultAudioTrack(audioTracks);
      store.setState({ audioTracks, subtitleTracks, audioTrack: defaultAudioTrack ?? null });

      const audioTrack = findPreferredAudioTrack(
        audioTracks,
        isDefaultAudioKept ? null : audioLanguage,
      );
      // Left alone, Media3 skips a track that the device cannot decode.
      if (audioTrack !== defaultAudioTrack) {
        applyAudioTrack(audioTrack);
      }
      const languages = { subtitleLanguage, audioLanguage: audioTrack?.language };
      applySubtitleTrack(findPreferredSubtitleTrack(subtitleTracks, languages) ?? null);
    },

    selectAudioTrack: (track) => {
      applyAudioTrack(track);
      if (track.language) {
        saveSettings({ audioLanguage: track.language });
      }
    },

    /** Null turns subtitles off. So does a forced track, for the films that follow. */
    selectSubtitleTrack: (track) => {
      applySubtitleTrack(track);
      saveSettings({ subtitleLanguage: track && !track.isForced ? track.language : SUBTITLES_OFF });
    },
  };
};
