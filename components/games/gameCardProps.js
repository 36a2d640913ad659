import i18next from 'i18next';

import { getSystemName } from '../../utils/gameSystems';

/** Artwork props. Boxes come in every shape, so box art is never cropped. */
export const getGameArtwork = (game) => ({
  image: game.boxArt ?? game.thumbnailPath,
  contentFit: game.boxArt ? 'contain' : 'cover',
  motif: 'game',
  seed: game.title,
  paletteSeed: game.system ?? game.title,
});

/** Returns a game's system, or "Original game". */
export const getGameSystemLabel = (game) =>
  game.isOriginal ? i18next.t('games.original') : getSystemName(game.system);
