import i18next from 'i18next';

import { BACKDROP_BLUR_RADIUS } from '../../styles/metrics';
import { getSystemName } from '../../utils/gameSystems';
import { joinDetails } from '../../utils/joinDetails';

/** Artwork props. Boxes come in every shape, so box art is never cropped. */
export const getGameArtwork = (game) => ({
  image: game.boxArt ?? game.thumbnailPath,
  contentFit: game.boxArt ? 'contain' : 'cover',
  motif: 'game',
  seed: game.title,
  paletteSeed: game.system ?? game.title,
});

/** Artwork props for a TV's backdrop: the colours of the box, without its lettering. */
export const getGameBackdrop = (game) => ({
  ...getGameArtwork(game),
  contentFit: 'cover',
  blurRadius: BACKDROP_BLUR_RADIUS,
});

/** Returns a game's system, or "Original game". */
export const getGameSystemLabel = (game) =>
  game.isOriginal ? i18next.t('games.original') : getSystemName(game.system);

/** The edition tells apart two regions or revisions of one game. */
export const getGameCardProps = (game) => ({
  artwork: getGameArtwork(game),
  title: game.title,
  detail: joinDetails(getGameSystemLabel(game), game.edition),
  isUnreachable: !game.isReachable,
});
