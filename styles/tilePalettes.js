import { selectByHash } from '../utils/selectByHash';

// The tile images are rendered from these colours: run scripts/generateArtwork.js after a change.
export const TILE_PALETTES = [
  { highlight: '#F4B13E', background: '#E76A54', midground: '#7A2E3B', foreground: '#2A1B2D' },
  { highlight: '#9ADBD0', background: '#3E8E9A', midground: '#213E4D', foreground: '#0F2230' },
  { highlight: '#F7C9A8', background: '#B565A7', midground: '#4B3478', foreground: '#1C1740' },
  { highlight: '#E9F0B0', background: '#6FAE7B', midground: '#2C6159', foreground: '#12302F' },
  { highlight: '#FFD9A0', background: '#F08A3C', midground: '#A8402E', foreground: '#3A1A1C' },
  { highlight: '#BFD9FF', background: '#5C7FD6', midground: '#2D3C85', foreground: '#141A3F' },
  { highlight: '#FFC6C0', background: '#E0526F', midground: '#7B2450', foreground: '#2B1230' },
  { highlight: '#E8DCC4', background: '#A88F6A', midground: '#4F5B57', foreground: '#1E2A2C' },
];

export const getTilePalette = (seed) => selectByHash(TILE_PALETTES, seed, 'palette');
