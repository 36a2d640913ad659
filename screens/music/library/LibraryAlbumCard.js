import { memo } from 'react';

import AlbumCard from '../../../components/cards/AlbumCard';
import { useMusicRowAtIndex } from '../../../queries/musicQueries';
import { formatArtist } from '../../../utils/describeMusic';

const LibraryAlbumCard = ({ index }) => {
  const album = useMusicRowAtIndex('albums', index);
  return <AlbumCard album={album} detail={album && formatArtist(album.artist)} />;
};

export default memo(LibraryAlbumCard);
