import sharp from 'sharp';

import { createRandom } from './signal';

const STAR_COUNT = 26;
const LIGHT_COLOR = '#ffcf7d';
const FOREGROUND_COLOR = '#2b1230';

const drawStars = () => {
  const getRandom = createRandom(2026);
  return Array.from({ length: STAR_COUNT }, () => {
    const position = `cx="${360 + 340 * getRandom()}" cy="${140 + 120 * getRandom()}"`;
    return `<circle ${position} r="${2.4 + getRandom()}" fill="#ffd9d6" opacity="0.7"/>`;
  }).join('');
};

const drawWindow = (x, y) => `
  <rect x="${x}" y="${y}" width="44" height="48" rx="5" fill="${LIGHT_COLOR}"/>
  <path d="M${x + 22} ${y}v48M${x} ${y + 24}h44" stroke="${FOREGROUND_COLOR}" stroke-width="4"/>`;

const drawFir = (x, y, scale) => `
  <path transform="translate(${x} ${y}) scale(${scale})" fill="${FOREGROUND_COLOR}"
    d="M0-130 24-80H13L36-36H21L46 8H-46L-21-36H-36L-13-80H-24Z"/>`;

const drawCover = () => `
<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#6d2150"/><stop offset="0.45" stop-color="#cf4868"/>
    <stop offset="0.7" stop-color="#f08a6c"/>
  </linearGradient>
  <rect width="720" height="720" fill="url(#sky)"/>
  ${drawStars()}
  <g fill="#ffc6be">
    <circle cx="500" cy="290" r="250" opacity="0.1"/><circle cx="500" cy="290" r="184" opacity="0.15"/>
    <circle cx="500" cy="290" r="120"/>
  </g>
  <path d="M0 350 130 250 290 385 420 335 570 400 720 300V720H0Z" fill="#a8355d"/>
  <path d="M0 440 110 375 300 470 450 400 600 470 720 410V720H0Z" fill="#7c2450"/>
  <path d="M305 392c-26-30 26-42 4-70s14-44 26-56" fill="none" stroke="#ffc6be" stroke-width="11"
    stroke-linecap="round" opacity="0.55"/>
  <g fill="${FOREGROUND_COLOR}">
    <path d="M0 590Q240 535 460 580T720 570V720H0Z"/>
    <path d="M130 600V496H106L240 388 290 428V406H320V452L374 496H350V600Z"/>
  </g>
  ${drawFir(58, 580, 1)}${drawFir(596, 596, 1.15)}${drawFir(668, 596, 0.85)}
  ${drawWindow(152, 508)}${drawWindow(284, 508)}
  <g fill="${LIGHT_COLOR}">
    <circle cx="240" cy="456" r="14"/><path d="M219 584V529a21 21 0 0 1 42 0V584Z"/>
    <path d="M219 588H261L420 720H190Z" opacity="0.16"/>
    <circle cx="456" cy="492" r="40" opacity="0.2"/><path d="M443 478h26l-5 28h-16Z"/>
  </g>
  <path d="M453 506h6v84h-6ZM438 479l18-15 18 15Z" fill="${FOREGROUND_COLOR}"/>
</svg>`;

export const writeCover = (outputPath, sizePx) =>
  sharp(Buffer.from(drawCover()))
    .resize(sizePx)
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toFile(outputPath);
