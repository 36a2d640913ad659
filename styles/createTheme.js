import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { PHONE_METRICS, TV_DESIGN_SIZE, TV_METRICS } from './metrics';
import { PHONE_TYPOGRAPHY, TV_TYPOGRAPHY } from './typography';

/**
 * Returns the design tokens for one layout and window. Tokens and stylesheets are in design units.
 * On a phone a unit is 1 dp; on a TV the window is 960 by 540 units at any reported density, and
 * `toDp` converts a length for an inline style or a prop.
 */
export const createTheme = ({ isTv, isDark, isMotionReduced, width, height }) => {
  const scale = isTv ? Math.min(width / TV_DESIGN_SIZE.width, height / TV_DESIGN_SIZE.height) : 1;
  return {
    isTv,
    isDark,
    isMotionReduced,
    isLandscape: width > height,
    isLandscapePhone: width > height && !isTv,
    window: { width: width / scale, height: height / scale },
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    metrics: isTv ? TV_METRICS : PHONE_METRICS,
    typography: isTv ? TV_TYPOGRAPHY : PHONE_TYPOGRAPHY,
    toDp: (length) => length * scale,
  };
};
