// Paths here are relative and use forward slashes. A directory is empty or ends in a slash.

/** Also accepts backslashes, which sheets and zip files made on Windows have. */
export const getFileName = (path) => path.split(/[/\\]/).pop();

/** Returns the extension in lower case, without its dot. */
export const getFileExtension = (path) => /\.([^./]*)$/.exec(path)?.[1].toLowerCase() ?? '';

export const removeFileExtension = (path) => path.replace(/\.[^./]*$/, '');

export const splitDirectory = (directory) => directory.split('/').filter(Boolean);

/** Resolves `reference`, which may hold backslashes, "." and "..", against `directory`. */
export const resolvePath = (directory, reference) => {
  const names = splitDirectory(directory);
  for (const name of reference.split(/[/\\]/)) {
    if (name === '..') {
      names.pop();
    } else if (name !== '.' && name !== '') {
      names.push(name);
    }
  }
  return names.join('/');
};

/** Returns the path that leads from `directory` to `path`. */
export const getRelativePath = (directory, path) => {
  const fromNames = splitDirectory(directory);
  const toNames = path.split('/');
  let sharedCount = 0;
  while (sharedCount < fromNames.length && fromNames[sharedCount] === toNames[sharedCount]) {
    sharedCount += 1;
  }
  return '../'.repeat(fromNames.length - sharedCount) + toNames.slice(sharedCount).join('/');
};
