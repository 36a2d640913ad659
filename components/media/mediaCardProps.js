import i18next from 'i18next';

import { getResumeProgress } from '../../utils/describeMedia';

// Each function takes a title or a playable item. Tiles are seeded by name, so that a title's
// poster, backdrop and episodes share a palette.

export const getPosterArtwork = ({ title, posterPath }) => ({ seed: title, image: posterPath });

export const getBackdropArtwork = ({ title, backdropPath }) => ({
  seed: title,
  image: backdropPath,
});

export const getStillArtwork = (item) => ({
  seed: item.kind === 'episode' ? `${item.title} ${item.season} ${item.episode}` : item.title,
  paletteSeed: item.title,
  image: item.stillPath ?? item.backdropPath,
});

/** The Card props that show how much has been watched, and whether the drive is there. */
export const getStatusCardProps = (media) => ({
  progress: getResumeProgress(media),
  mark: media.isWatched ? { icon: 'checkmark', label: i18next.t('media.watched') } : null,
  isUnreachable: !media.isReachable,
});

export const getTitleCardProps = (title) => ({
  artwork: getPosterArtwork(title),
  title: title.title,
  detail: title.year?.toString(),
  ...getStatusCardProps(title),
});
