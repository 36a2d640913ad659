import uuid from 'react-native-uuid';

/** The adapter hashes only files, in native code, which is far faster than Hermes. */
export const computeBytesSha256 = async (appFiles, bytes) => {
  const path = `cache/backup/${uuid.v4()}`;
  await appFiles.writeBytes(path, bytes);
  try {
    return await appFiles.computeSha256(path);
  } finally {
    await appFiles.remove(path);
  }
};

/** Returns null when `path` is null or its file is missing. */
const findFileSha256 = async (appFiles, path) =>
  path && (await appFiles.exists(path)) ? appFiles.computeSha256(path) : null;

/** Adds `sha256` and `thumbSha256` to each of `saves`, and leaves out those whose file is missing. */
export const addChecksums = async (appFiles, saves) => {
  const savesWithChecksums = [];
  for (const save of saves) {
    const sha256 = await findFileSha256(appFiles, save.filePath);
    if (sha256) {
      const thumbSha256 = await findFileSha256(appFiles, save.thumbPath);
      savesWithChecksums.push({ ...save, sha256, thumbSha256 });
    }
  }
  return savesWithChecksums;
};
