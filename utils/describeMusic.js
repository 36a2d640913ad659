import i18next from 'i18next';

/** `artist` is null for a compilation, and empty when unknown. */
export const formatArtist = (artist) =>
  artist === null ? i18next.t('music.variousArtists') : artist || i18next.t('music.unknownArtist');

/** Returns the directory's own name as `title`, and the path that leads to it as `parentPath`. */
export const describeDirectory = ({ sourceLabel, directory }) => {
  const names = [sourceLabel, ...directory.split('/').filter(Boolean)];
  return { title: names.at(-1), parentPath: names.slice(0, -1).join(' / ') };
};
