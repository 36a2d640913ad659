/** Colours that are the same in both themes, for use on artwork and in players. */
export const BRAND_COLORS = {
  coral: '#E76A54',
  navy: '#213E4D',
  midnight: '#0E1A21',
  cream: '#FFF5E8',
  mutedCream: '#D9D4CB',
  amber: '#F4B13E',
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.5)',
  badge: 'rgba(14, 26, 33, 0.72)',
  artworkTrack: 'rgba(255, 255, 255, 0.28)',
};

export const DARK_COLORS = {
  background: BRAND_COLORS.midnight,
  surface: '#162933',
  control: 'rgba(255, 245, 232, 0.12)',
  // `control` over `background`.
  opaqueControl: '#2B3439',
  divider: '#22343E',
  switchTrack: '#647985',
  text: BRAND_COLORS.cream,
  bodyText: BRAND_COLORS.mutedCream,
  secondaryText: '#A9BAC4',
  accent: BRAND_COLORS.coral,
  onAccent: BRAND_COLORS.midnight,
  accentText: BRAND_COLORS.coral,
  selected: '#2C4F63',
  onSelected: BRAND_COLORS.cream,
  focus: BRAND_COLORS.cream,
  onFocus: BRAND_COLORS.midnight,
  warning: BRAND_COLORS.amber,
  onWarning: BRAND_COLORS.midnight,
  warningText: BRAND_COLORS.amber,
  successText: '#9ADBD0',
};

export const LIGHT_COLORS = {
  background: BRAND_COLORS.white,
  surface: '#F5F6FA',
  control: 'rgba(33, 62, 77, 0.07)',
  opaqueControl: '#EFF1F3',
  divider: '#E6E8EC',
  switchTrack: '#87939A',
  text: BRAND_COLORS.navy,
  bodyText: '#35525F',
  secondaryText: '#666666',
  accent: BRAND_COLORS.coral,
  onAccent: BRAND_COLORS.midnight,
  accentText: '#BF4530',
  selected: BRAND_COLORS.navy,
  onSelected: BRAND_COLORS.white,
  focus: BRAND_COLORS.midnight,
  onFocus: BRAND_COLORS.cream,
  warning: BRAND_COLORS.amber,
  onWarning: BRAND_COLORS.midnight,
  warningText: '#8A5A00',
  successText: '#1F7A63',
};

/** Returns the six-digit `hexColor` with an `opacity` from 0 to 1. */
export const applyOpacity = (hexColor, opacity) =>
  hexColor +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
