import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import AlbumCard from '../../../components/cards/AlbumCard';
import { useMusicRowAtIndex } from '../../../queries/musicQueries';
import { formatArtist } from '../../../utils/describeMusic';

const LibraryAlbumCard = ({ index }) => {
  // Without this subscription, the memoised card would keep its text when the language changes.
  useTranslation();
  const album = useMusicRowAtIndex('albums', index);
  return <AlbumCard album={album} detail={album && formatArtist(album.artist)} />;
};

export default memo(LibraryAlbumCard);
