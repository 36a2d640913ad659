import { TILE_PALETTES } from '../../../styles/tilePalettes';

const getColor = (paletteIndex) => TILE_PALETTES[paletteIndex].background;

export const CACHE_KINDS = [
  { kind: 'filmArtwork', titleKey: 'storage.filmArtwork', color: getColor(0) },
  { kind: 'recipePictures', titleKey: 'storage.recipePictures', color: getColor(3) },
  { kind: 'albumCovers', titleKey: 'storage.albumCovers', color: getColor(2) },
  { kind: 'temporaryCopies', titleKey: 'storage.temporaryCopies', color: getColor(7) },
];

export const DATA_KINDS = [
  { kind: 'gameSaves', titleKey: 'storage.gameSaves', color: getColor(1) },
  { kind: 'cores', titleKey: 'storage.cores', color: getColor(4) },
  { kind: 'database', titleKey: 'storage.database', color: getColor(5) },
];
