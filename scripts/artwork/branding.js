import {
  AMBER,
  CORAL,
  CREAM,
  NAVY,
  drawCircle,
  drawDocument,
  drawLine,
  drawOutlined,
  drawPath,
  drawRectangle,
  drawTransformed,
} from './svg';

export const ICON_SIZE = 1024;
const BANNER_SIZE = { width: 320, height: 180 };

const BRAND_COLORS = { outline: NAVY, chair: CORAL, cushion: AMBER, play: CREAM };
// Used as an alpha channel: white is opaque and black is transparent.
const MASK_COLORS = { outline: '#000000', chair: '#FFFFFF', cushion: '#FFFFFF', play: '#000000' };

/** Draws the mark, an armchair with a play symbol, within a circle of radius `100 * scale`. */
const drawMark = (x, y, scale, colors = BRAND_COLORS, legColor = colors.outline) =>
  drawTransformed(
    `translate(${x} ${y}) scale(${scale})`,
    drawLine('M-44 60L-50 78M44 60L50 78', legColor, 12),
    drawOutlined(
      colors.outline,
      8.5,
      drawPath('M-56 30V-38Q-56-78-16-78H16Q56-78 56-38V30Z', colors.chair),
      drawPath('M-16-55V-9L24-32Z', colors.play),
      drawRectangle(-48, 12, 96, 32, colors.cushion, 13),
      drawPath(
        'M-74 15A20 20 0 1 1-44-2V36H44V-2A20 20 0 1 1 74 15V42Q74 62 54 62H-54Q-74 62-74 42Z',
        colors.chair,
      ),
    ),
  );

const CENTER = ICON_SIZE / 2;
// An adaptive icon's safe zone is a circle of 66/108 of its size.
const ADAPTIVE_SCALE = 2.85;

export const drawIcon = () =>
  drawDocument(
    ICON_SIZE,
    ICON_SIZE,
    drawRectangle(0, 0, ICON_SIZE, ICON_SIZE, CREAM),
    drawMark(CENTER, CENTER, 4.3),
  );

export const drawAdaptiveForeground = () =>
  drawDocument(ICON_SIZE, ICON_SIZE, drawMark(CENTER, CENTER, ADAPTIVE_SCALE));

export const drawMonochromeMask = () =>
  drawDocument(
    ICON_SIZE,
    ICON_SIZE,
    drawRectangle(0, 0, ICON_SIZE, ICON_SIZE, MASK_COLORS.outline),
    drawMark(CENTER, CENTER, ADAPTIVE_SCALE, MASK_COLORS, MASK_COLORS.chair),
  );

// Android 12 masks the splash icon to a circle of two thirds of its size.
export const drawSplashIcon = () =>
  drawDocument(
    ICON_SIZE,
    ICON_SIZE,
    drawCircle(CENTER, CENTER, 336, CREAM),
    drawMark(CENTER, CENTER, 2.6),
  );

export const drawBanner = () =>
  drawDocument(
    BANNER_SIZE.width,
    BANNER_SIZE.height,
    drawRectangle(0, 0, BANNER_SIZE.width, BANNER_SIZE.height, CREAM),
    drawMark(80, 90, 0.6),
  );
