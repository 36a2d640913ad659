import { useTranslation } from 'react-i18next';

import AlbumCard from '../../../components/cards/AlbumCard';
import Card from '../../../components/cards/Card';
import FocusScrollView from '../../../components/focus/FocusScrollView';
import CardRow from '../../../components/lists/CardRow';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { usePlayItem } from '../../../hooks/usePlayItem';
import { formatArtist } from '../../../utils/describeMusic';
import { formatDuration } from '../../../utils/formatTime';
import { joinDetails } from '../../../utils/joinDetails';
import { getItemCardProps } from '../getItemCardProps';

const TimeFitRows = ({ episodes, films, albums }) => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const playItem = usePlayItem();

  const renderVideo = (item) => (
    <Card shape="landscape" {...getItemCardProps(item)} onPress={() => playItem(item)} />
  );
  const renderAlbum = (album) => (
    <AlbumCard
      album={album}
      detail={joinDetails(formatDuration(album.durationSec), formatArtist(album.artist))}
    />
  );
  const rows = [
    { title: t('timeFit.episodes'), shape: 'landscape', items: episodes, renderCard: renderVideo },
    { title: t('timeFit.films'), shape: 'landscape', items: films, renderCard: renderVideo },
    { title: t('timeFit.albums'), shape: 'square', items: albums, renderCard: renderAlbum },
  ].filter(({ items }) => items.length > 0);

  return (
    <FocusScrollView contentContainerStyle={{ paddingBottom: padding.bottom }}>
      {rows.map(({ title, shape, items, renderCard }) => (
        <CardRow
          key={title}
          title={title}
          shape={shape}
          itemCount={items.length}
          renderItem={(index) => renderCard(items[index])}
        />
      ))}
    </FocusScrollView>
  );
};

export default TimeFitRows;
