/** The emulated systems, in display order. The names are trade names, so they are not translated. */
export const GAME_SYSTEMS = [
  { id: 'nes', name: 'NES' },
  { id: 'snes', name: 'SNES' },
  { id: 'genesis', name: 'Genesis' },
  { id: 'n64', name: 'N64' },
  { id: 'ps1', name: 'PS1' },
];

export const getSystemName = (system) => GAME_SYSTEMS.find(({ id }) => id === system).name;

/** Stands for a console that Snug does not emulate, whose discs and zip files look like ours. */
export const OTHER_SYSTEM = 'other';

// Each pattern is tested against a directory's lower-case words. The first match wins.
const DIRECTORY_PATTERNS = [
  [
    OTHER_SYSTEM,
    /\b(ps ?[2-5p]|playstation ?([2-5]|portable|vita)|(sega|mega) ?cd|(sega)?32x|saturn|dreamcast|gamecube|gc|wii|xbox|pc ?engine(cd)?|3do|neo ?geo(cd)?|mame|fbneo|arcade|gb[ac]?|game ?boy|atari\w*)\b/,
  ],
  ['snes', /\b(snes(na)?|sfc|super ?(nes|nintendo|famicom))\b/],
  ['nes', /\b(nes|fc|famicom|nintendo entertainment system)\b/],
  ['genesis', /\b(genesis|mega ?drive(jp)?|md)\b/],
  ['n64', /\b(n64|nintendo ?64)\b/],
  ['ps1', /\b(ps|ps ?(1|x|one)|playstation1?)\b/],
];

const matchSystem = (name) => {
  const words = name.toLowerCase().replace(/[^a-z\d]+/g, ' ');
  return DIRECTORY_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
};

/**
 * Returns the system, OTHER_SYSTEM or null that `directoryNames` (outermost first) stand for. The
 * innermost supported system wins, since a game's own directory can be "psx/Arcade Classics".
 */
export const getDirectorySystem = (directoryNames) => {
  const systems = directoryNames.map(matchSystem).filter(Boolean).reverse();
  return systems.find((system) => system !== OTHER_SYSTEM) ?? systems[0] ?? null;
};
