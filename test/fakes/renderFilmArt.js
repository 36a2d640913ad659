import path from 'node:path';

import sharp from 'sharp';

import { BRAND_FONT_PATH } from '../../scripts/artwork/rasterize';

const TILES_DIRECTORY = path.join(__dirname, '../../assets/tiles');

const renderTitle = (title, width) =>
  sharp({
    text: {
      text: `<span foreground="#FFF5E8" letter_spacing="1024">${title.toUpperCase()}</span>`,
      font: 'Figtree ExtraBold',
      fontfile: BRAND_FONT_PATH,
      width: Math.round(width * 0.8),
      height: Math.round(width * 0.3),
      align: 'centre',
      rgba: true,
    },
  })
    .extend({ bottom: Math.round(width * 0.15), background: '#0000' })
    .png()
    .toBuffer();

/** Resolves to a JPEG of the tile named `artwork`, with `title` lettered across its foot. */
export const renderPoster = async (artwork, title, width) =>
  sharp(path.join(TILES_DIRECTORY, 'filmPosters', `${artwork}.webp`))
    .resize(width)
    .composite([{ input: await renderTitle(title, width), gravity: 'south' }])
    .jpeg()
    .toBuffer();

/** Resolves to a 16:9 JPEG of the tile named `artwork`. */
export const renderScene = (artwork, width) =>
  sharp(path.join(TILES_DIRECTORY, 'film', `${artwork}.webp`))
    .resize(width)
    .jpeg()
    .toBuffer();
