import { findLanguage } from './languages';

/** The value of the `subtitleLanguage` setting once the user has turned subtitles off. */
export const SUBTITLES_OFF = 'off';

const UNDETERMINED_LANGUAGE = 'und';

/** Gives a track of the `video` adapter the fields of a sidecar track. */
export const describeEmbeddedTrack = (track) => {
  const isTagged = Boolean(track.language) && track.language !== UNDETERMINED_LANGUAGE;
  const language = isTagged
    ? (findLanguage(track.language) ?? { code: track.language, name: track.languageName })
    : null;
  return {
    ...track,
    language: language?.code ?? null,
    languageName: language?.name ?? null,
    isForced: /\bforced\b/i.test(track.name),
    isSdh: /\b(sdh|cc)\b/i.test(track.name),
  };
};

/** The library does not say which audio track it chose; Media3 prefers the flagged one. */
export const findDefaultAudioTrack = (tracks) =>
  tracks.find((track) => track.isDefault) ?? tracks[0];

export const findPreferredAudioTrack = (tracks, language) => {
  const matches = tracks.filter((track) => language !== null && track.language === language);
  return findDefaultAudioTrack(matches.length > 0 ? matches : tracks);
};

/**
 * Prefers the remembered language, then a sidecar that names no language, since someone put it
 * there to be read. Forced subtitles translate foreign dialogue, so they follow the audio.
 */
export const findPreferredSubtitleTrack = (tracks, { subtitleLanguage, audioLanguage }) => {
  const fullTracks =
    subtitleLanguage === SUBTITLES_OFF ? [] : tracks.filter((track) => !track.isForced);
  const matches = fullTracks.filter(({ language }) => language && language === subtitleLanguage);
  return (
    matches.find((track) => !track.isSdh) ??
    matches[0] ??
    fullTracks.find((track) => track.location && track.language === null) ??
    tracks.find((track) => track.isForced && track.language === audioLanguage)
  );
};
