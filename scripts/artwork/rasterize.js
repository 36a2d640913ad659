import sharp from 'sharp';

export const BRAND_FONT_PATH =
  require.resolve('@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf');

/** Returns a sharp pipeline for the SVG document `markup`. */
export const rasterize = (markup) => sharp(Buffer.from(markup));
