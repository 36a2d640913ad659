import AlbumCard from '../../../components/cards/AlbumCard';
import { formatArtist } from '../../../utils/describeMusic';

const AlbumResult = ({ record, shape }) => (
  <AlbumCard shape={shape} album={record} detail={formatArtist(record.artist)} />
);

export default AlbumResult;
