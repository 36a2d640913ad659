import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/controls/IconButton';
import { useFavouriteStations, useSetFavouriteStation } from '../../../queries/radioQueries';

const FavouriteButton = ({ station, ...buttonProps }) => {
  const { t } = useTranslation();
  const setFavourite = useSetFavouriteStation();
  const isFavourite = useFavouriteStations().data?.some(({ uuid }) => uuid === station.uuid);
  const { name } = station;

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'accentText' : 'secondaryText'}
      label={isFavourite ? t('radio.removeFavourite', { name }) : t('radio.addFavourite', { name })}
      onPress={() => setFavourite({ station, isFavourite: !isFavourite })}
      {...buttonProps}
    />
  );
};

export default FavouriteButton;
