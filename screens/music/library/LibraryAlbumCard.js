import { memo } from 'react';

import { useMusicRowAtIndex } from '../../../queries/musicQueries';
import { formatArtist } from '../../../utils/describeMusic';
import AlbumCard from './AlbumCard';

const LibraryAlbumCard = ({ index }) => {
  const album = useMusicRowAtIndex('albums', index);
  return <AlbumCard album={album} detail={album && formatArtist(album.artist)} />;
};

export default memo(LibraryAlbumCard);
