export const COLORS = {
  night: '#0E1A21',
  surface: '#162933',
  navy: '#213E4D',
  cream: '#FFF5E8',
  grey: '#A9BAC4',
  coral: '#E76A54',
  amber: '#F4B13E',
  blush: '#FFC6C0',
  ice: '#BFD9FF',
  shadow: 'rgba(8, 14, 24, 0.28)',
  scrim: 'rgba(14, 26, 33, 0.82)',
};

export const PLAYER_COLORS = [COLORS.coral, COLORS.amber, '#6CC9BC', '#B79BEA'];

// The app's tile palettes: highlight, background, midground, foreground.
export const PALETTES = {
  dusk: ['#F7C9A8', '#B565A7', '#4B3478', '#1C1740'],
  winter: ['#BFD9FF', '#5C7FD6', '#2D3C85', '#141A3F'],
  meadow: ['#E9F0B0', '#6FAE7B', '#2C6159', '#12302F'],
  lake: ['#9ADBD0', '#3E8E9A', '#213E4D', '#0F2230'],
  sunset: ['#F4B13E', '#E76A54', '#7A2E3B', '#2A1B2D'],
};
