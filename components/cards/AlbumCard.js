import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../navigation/routeNames';
import { getAlbumArtwork } from '../audio/describeAudio';
import Card from './Card';

/** Without `album` it is a skeleton. */
const AlbumCard = ({ album, ...cardProps }) => {
  const navigation = useNavigation();
  const albumProps = album && {
    artwork: getAlbumArtwork(album),
    title: album.title,
    isUnreachable: !album.isReachable,
    onPress: () => navigation.navigate(ROUTES.trackList, { albumId: album.id }),
  };
  return <Card shape="square" {...albumProps} {...cardProps} />;
};

export default AlbumCard;
