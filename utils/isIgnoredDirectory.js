const SYSTEM_DIRECTORY_NAMES = new Set([
  // Windows
  '$recycle.bin',
  '$windows.~bt',
  '$windows.~ws',
  'config.msi',
  'recycled',
  'recycler',
  'system volume information',
  // macOS
  '__macosx',
  'backups.backupdb',
  'network trash folder',
  'temporary items',
  // Linux and Android
  'lost+found',
  'lost.dir',
  // Synology and QNAP
  '#recycle',
  '#snapshot',
  '@eadir',
  '@recently-snapshot',
  '@recycle',
  '@sharesnap',
  '@tmp',
]);

// chkdsk writes recovered fragments to FOUND.000, FOUND.001 and so on.
const RECOVERY_DIRECTORY_PATTERN = /^found\.\d{3}$/;

/** Returns true if `name` starts with a dot. A leading ellipsis ("...And Then") starts a title. */
export const isHiddenName = (name) => name.startsWith('.') && !name.startsWith('...');

/** Returns true if `name` is a hidden, system or trash directory, which no scan enters. */
export const isIgnoredDirectory = (name) => {
  const lowerCaseName = name.toLowerCase();
  return (
    isHiddenName(name) ||
    SYSTEM_DIRECTORY_NAMES.has(lowerCaseName) ||
    RECOVERY_DIRECTORY_PATTERN.test(lowerCaseName)
  );
};
