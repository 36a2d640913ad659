/** Returns the key of the text that says how to grant access to paths of source `kind`. */
export const getAccessHelpKey = (kind) =>
  kind === 'games' ? 'picker.allFilesAccessHelp' : 'picker.mediaAccessHelp';
