import { removeFileExtension } from '../../utils/filePaths';
import { composeAccents } from '../../utils/titleKeys';
import { findLanguage } from './languages';

const SUBTITLE_DIRECTORY_PATTERN = /^(?:sub(?:title)?s?\/(?:([^/]+)\/)?)?$/i;
const SEPARATOR_PATTERN = /[\s._\-,()[\]]+/;
const FORCED_WORDS = ['forced', 'foreign'];
const SDH_WORDS = ['sdh', 'cc'];
const FLAG_WORDS = [...FORCED_WORDS, ...SDH_WORDS, 'default'];

const getComparableName = (name) => composeAccents(name).toLowerCase();

const getStem = (name) => getComparableName(removeFileExtension(name));

const startsWithStem = (name, stem) => {
  const comparableName = getComparableName(name);
  return (
    comparableName.startsWith(stem) && SEPARATOR_PATTERN.test(comparableName.charAt(stem.length))
  );
};

/** Returns the stem of the video that `file` belongs to, or undefined. */
const findOwnerStem = (file, videoStems) => {
  const match = SUBTITLE_DIRECTORY_PATTERN.exec(file.subdirectory);
  if (!match) {
    return undefined;
  }
  const directoryName = match[1] && getComparableName(match[1]);
  return videoStems.length === 1
    ? videoStems[0]
    : videoStems.find((stem) => stem === directoryName || startsWithStem(file.name, stem));
};

/** Returns the words of `name` that describe the subtitles and are not part of a title. */
const listDescriptiveWords = (name, videoStem) => {
  const splitWords = (text) => text.split(SEPARATOR_PATTERN).filter(Boolean);
  if (startsWithStem(name, videoStem)) {
    return splitWords(getStem(name).slice(videoStem.length));
  }
  const words = splitWords(getStem(name));
  const lastWordIndex = words.findLastIndex((word) => ![...FLAG_WORDS, 'hi'].includes(word));
  return words.slice(Math.max(0, lastWordIndex));
};

const toTrack = (file, videoStem) => {
  const words = listDescriptiveWords(file.name, videoStem);
  const language = words.map(findLanguage).find(Boolean);
  return {
    id: file.location,
    location: file.location,
    name: file.name,
    language: language?.code ?? null,
    languageName: language?.name ?? null,
    isForced: words.some((word) => FORCED_WORDS.includes(word)),
    // After another language, "hi" stands for hearing impaired and not for Hindi.
    isSdh: words.some(
      (word) => SDH_WORDS.includes(word) || (word === 'hi' && language.code !== 'hi'),
    ),
  };
};

/** Returns the subtitle tracks of the video `videoName`, among `files` from listSubtitleCandidates. */
export const findSidecarTracks = (videoName, files) => {
  const videoStem = getStem(videoName);
  const stems = files
    .filter((file) => file.role === 'primary' && file.subdirectory === '')
    .map((file) => getStem(file.name));
  // Longest first, so that "Film 2.srt" belongs to "Film 2.mkv" and not to "Film.mkv".
  const videoStems = [...new Set(stems)].sort((first, second) => second.length - first.length);

  return files
    .filter((file) => file.role === 'companion' && findOwnerStem(file, videoStems) === videoStem)
    .map((file) => toTrack(file, videoStem));
};
