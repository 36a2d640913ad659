import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStationActions } from '../../../components/audio/useStationActions';
import Card from '../../../components/cards/Card';
import CardRow from '../../../components/lists/CardRow';
import OptionSheet from '../../../components/overlay/OptionSheet';
import { useFavouriteStations, useSetFavouriteStation } from '../../../queries/radioQueries';

const FavouriteStationRow = ({ style }) => {
  const { t } = useTranslation();
  const { data: stations = [] } = useFavouriteStations();
  const { getStationCardProps } = useStationActions();
  const setFavourite = useSetFavouriteStation();
  const [menuStation, setMenuStation] = useState(null);

  return (
    stations.length > 0 && (
      <>
        <CardRow
          title={t('radio.favourites')}
          shape="square"
          itemCount={stations.length}
          style={style}
          renderItem={(index) => (
            <Card
              shape="square"
              {...getStationCardProps(stations[index])}
              onLongPress={() => setMenuStation(stations[index])}
            />
          )}
        />
        {menuStation && (
          <OptionSheet
            title={menuStation.name}
            options={[
              {
                title: t('radio.removeFromFavourites'),
                icon: 'heart-dislike-outline',
                onPress: () => setFavourite({ station: menuStation, isFavourite: false }),
              },
            ]}
            onClose={() => setMenuStation(null)}
          />
        )}
      </>
    )
  );
};

export default FavouriteStationRow;
