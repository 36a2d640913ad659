import { UserFacingError } from '../../utils/UserFacingError';

// A three-hour film has about 200 KB of subtitles, or twice that in UTF-16.
const MAXIMUM_FILE_BYTES = 1024 * 1024;

/** Returns the cues of a sidecar track, or rejects with a UserFacingError that names the file. */
export const loadSidecarCues = async (storage, { location, name }) => {
  const bytes = await storage
    .readBytes(location, { offset: 0, length: MAXIMUM_FILE_BYTES + 1 })
    .catch((cause) => {
      throw new UserFacingError(`Reading subtitles at ${location} failed`, {
        messageKey: 'player.errors.subtitlesUnreadable',
        values: { name },
        cause,
      });
    });
  if (bytes.length > MAXIMUM_FILE_BYTES) {
    throw new UserFacingError(`${location} exceeds ${MAXIMUM_FILE_BYTES} bytes`, {
      messageKey: 'player.errors.subtitlesTooLarge',
      values: { name },
    });
  }
  // The encoding tables are large, so they load with the first subtitle file.
  const cues = require('../../utils/parseSubtitles').parseSubtitles(bytes);
  if (cues.length === 0) {
    throw new UserFacingError(`${location} has no cues`, {
      messageKey: 'player.errors.subtitlesEmpty',
      values: { name },
    });
  }
  return cues;
};
