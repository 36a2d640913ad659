const MIME_TYPES = new Map([
  ['mp3', 'audio/mpeg'],
  ['flac', 'audio/flac'],
  ['m4a', 'audio/mp4'],
  ['ogg', 'audio/ogg'],
  ['opus', 'audio/ogg'],
  ['wav', 'audio/wav'],
]);

/** Returns undefined unless `fileName` has the extension of a format that Snug plays. */
export const getAudioMimeType = (fileName) => {
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0 ? MIME_TYPES.get(fileName.slice(dotIndex + 1).toLowerCase()) : undefined;
};
