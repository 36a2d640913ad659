/** The emulated systems, in display order. The names are trade names, so they are not translated. */
export const GAME_SYSTEMS = [
  { id: 'nes', name: 'NES' },
  { id: 'snes', name: 'SNES' },
  { id: 'genesis', name: 'Genesis' },
  { id: 'n64', name: 'N64' },
  { id: 'ps1', name: 'PS1' },
];

export const getSystemName = (system) => GAME_SYSTEMS.find(({ id }) => id === system).name;
