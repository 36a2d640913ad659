/** Splits `relativePath` into `directoryNames`, `fileName`, its `stem` and lower-case `extension`. */
export const splitMediaPath = (relativePath) => {
  const directoryNames = relativePath.split('/');
  const fileName = directoryNames.pop();
  const dotOffset = fileName.lastIndexOf('.');
  const stemLength = dotOffset > 0 ? dotOffset : fileName.length;
  return {
    directoryNames,
    fileName,
    stem: fileName.slice(0, stemLength),
    extension: fileName.slice(stemLength + 1).toLowerCase(),
  };
};
