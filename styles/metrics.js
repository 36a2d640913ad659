export const TV_DESIGN_SIZE = { width: 960, height: 540 };

/** Strong enough to leave the colours of box art and none of its lettering. */
export const BACKDROP_BLUR_RADIUS = 40;

export const RADII = { small: 8, card: 12, large: 16, sheet: 20, pill: 999 };

export const DURATIONS_MS = { press: 100, focus: 150, crossfade: 400 };

/** Width divided by height, for each card shape. */
export const ASPECT_RATIOS = { poster: 2 / 3, landscape: 16 / 9, square: 1, photo: 4 / 3 };

export const TV_METRICS = {
  // Televisions may crop this much of each edge.
  margin: 48,
  verticalMargin: 27,
  railWidth: 88,
  // Distance from the rail to a tab's content.
  railGap: 16,
  gap: 20,
  // Space around a row, so that a scaled card and its outline are not clipped.
  focusInset: 12,
  buttonHeight: 44,
  iconButtonSize: 44,
  chipHeight: 36,
  rowHeight: 52,
  rowCardWidths: { poster: 118, landscape: 187, square: 118, photo: 187 },
  gridCardWidths: { poster: 118, landscape: 187, square: 118, photo: 187 },
};

export const PHONE_METRICS = {
  margin: 16,
  verticalMargin: 8,
  railWidth: 0,
  railGap: 16,
  gap: 12,
  focusInset: 6,
  buttonHeight: 52,
  iconButtonSize: 48,
  chipHeight: 36,
  rowHeight: 56,
  rowCardWidths: { poster: 111, landscape: 260, square: 132, photo: 173 },
  gridCardWidths: { poster: 111, landscape: 173, square: 173, photo: 173 },
};

export const MINIMUM_TOUCH_SIZE = 48;
