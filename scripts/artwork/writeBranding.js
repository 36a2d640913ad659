import path from 'node:path';

import sharp from 'sharp';

import {
  drawAdaptiveForeground,
  drawBanner,
  drawIcon,
  drawMonochromeMask,
  drawSplashIcon,
  ICON_SIZE,
} from './branding';
import { recreateDirectory } from './files';
import { BRAND_FONT_PATH, rasterize } from './rasterize';
import { NAVY } from './svg';

const renderMonochromeIcon = async () => {
  const alphaChannel = await rasterize(drawMonochromeMask()).extractChannel('red').png().toBuffer();
  const create = { width: ICON_SIZE, height: ICON_SIZE, channels: 3, background: '#FFFFFF' };
  return sharp({ create }).joinChannel(alphaChannel);
};

const renderBanner = () => {
  const text = {
    text: `<span foreground="${NAVY}">Snug</span>`,
    font: 'Figtree ExtraBold 60',
    fontfile: BRAND_FONT_PATH,
    rgba: true,
  };
  return rasterize(drawBanner()).composite([{ input: { text }, left: 147, top: 66 }]);
};

export const writeBranding = async (directory) => {
  const images = {
    'icon.png': rasterize(drawIcon()),
    'adaptive-icon-foreground.png': rasterize(drawAdaptiveForeground()),
    'adaptive-icon-monochrome.png': await renderMonochromeIcon(),
    'splash-icon.png': rasterize(drawSplashIcon()),
    'tv-banner.png': renderBanner(),
  };
  await recreateDirectory(directory);
  for (const [fileName, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(directory, fileName));
  }
};
