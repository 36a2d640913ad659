import { useTranslation } from 'react-i18next';

import { formatStationDetails, getStationArtwork } from '../../components/audio/describeAudio';
import { useStationActions } from '../../components/audio/useStationActions';
import { useFavouriteStations } from '../../queries/radioQueries';

/** Home's row of favourite stations (see useHomeRows). */
export const useFavouriteStationRows = () => {
  const { t } = useTranslation();
  const query = useFavouriteStations();
  const { getStationCardProps } = useStationActions();

  const entries = (query.data ?? []).map((station) => ({
    card: getStationCardProps(station),
    hero: {
      artwork: getStationArtwork(station),
      title: station.name,
      details: formatStationDetails(station),
      action: { label: t('radio.listen'), icon: 'play' },
    },
  }));
  return { query, rows: [{ title: t('radio.favourites'), shape: 'square', entries }] };
};
