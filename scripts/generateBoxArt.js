// Writes the original games' covers to assets/games/. Run: npx tsx scripts/generateBoxArt.js
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import path from 'node:path';
import sharp from 'sharp';

import { getChromiumLaunchOptions } from '../test/support/chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/games');

const generateBoxArt = async () => {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'drawBoxArt.js')],
    bundle: true,
    write: false,
    globalName: 'boxArt',
    loader: { '.ttf': 'dataurl' },
  });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ content: outputFiles[0].text });
    for (const { id, base64 } of await page.evaluate(() => window.boxArt.drawCovers())) {
      await sharp(Buffer.from(base64, 'base64'))
        .png({ compressionLevel: 9 })
        .toFile(path.join(OUTPUT_DIRECTORY, `${id}.png`));
    }
  } finally {
    await browser.close();
  }
};

generateBoxArt();
