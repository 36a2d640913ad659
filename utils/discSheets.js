// The scanner and the game page must agree on which files a .cue or an .m3u refers to.

const CUE_FILE_PATTERN = /^FILE\s+(?:"([^"]*)"|(\S+))/i;
// A PS1 disc starts with a mode 2 track. Music CDs and other consoles' discs have none.
const MODE_2_TRACK_PATTERN = /^TRACK\s+\d+\s+MODE2/i;
// Text that was copied from a terminal has colour codes, and from a web page non-breaking spaces.
const COLOR_CODE_PATTERN = /\x1b\[[\d;]*m/g;

/** Sheets are read with plain spaces, so the file names that they are compared with need them too. */
export const replaceNonBreakingSpaces = (text) => text.replace(/\u00a0/g, ' ');

const splitLines = (text) =>
  replaceNonBreakingSpaces(text)
    .replace(COLOR_CODE_PATTERN, '')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);

export const parseCueSheet = (text) => {
  const lines = splitLines(text);
  return {
    references: lines
      .map((line) => CUE_FILE_PATTERN.exec(line))
      .filter(Boolean)
      .map((match) => match[1] ?? match[2]),
    hasMode2Track: lines.some((line) => MODE_2_TRACK_PATTERN.test(line)),
  };
};

/** Returns the cue sheet `text` with each file's path replaced by `getPath(reference)`. */
export const replaceCueReferences = (text, getPath) =>
  splitLines(text)
    .map((line) =>
      line.replace(CUE_FILE_PATTERN, (_, quoted, bare) => `FILE "${getPath(quoted ?? bare)}"`),
    )
    .map((line) => `${line}\n`)
    .join('');

/** Returns the paths in an .m3u, without the "|label" that RetroArch allows after each. */
export const parsePlaylist = (text) =>
  splitLines(text)
    .filter((line) => !line.startsWith('#'))
    .map((line) => line.split('|')[0].trim());
