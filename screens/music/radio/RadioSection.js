import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/cards/Card';
import Chip from '../../../components/controls/Chip';
import FocusGroup from '../../../components/focus/FocusGroup';
import SectionHeading from '../../../components/layout/SectionHeading';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import Banner from '../../../components/status/Banner';
import { useIsConnected } from '../../../hooks/useIsConnected';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { ROUTES } from '../../../navigation/routeNames';
import { useRadioGenres } from '../../../queries/radioQueries';
import { formatGenreName } from '../../../services/radio/selectGenres';
import { createStylesHook } from '../../../styles/createStylesHook';
import { getErrorText } from '../../../utils/getErrorText';
import FavouriteStationRow from './FavouriteStationRow';

// Shown disabled when the provider's genres are unknown, and counted for the loading skeleton.
const OFFLINE_GENRES = ['pop', 'rock', 'news', 'dance', 'jazz', 'classical', 'country', 'folk'].map(
  (tag) => ({ tag }),
);

/** The body of the Music screen's Radio chip: favourites, then genres. */
const RadioSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const padding = usePagePadding();
  const styles = useStyles();
  const isConnected = useIsConnected();
  const { data, error, refetch } = useRadioGenres(isConnected);

  const hasFailed = isConnected && Boolean(error) && !data;
  const isOffline = !isConnected || hasFailed;
  const genres = data ?? OFFLINE_GENRES;

  const renderGenre = (index) => {
    const { tag, stationCount } = genres[index];
    const cardProps = {
      artwork: { motif: 'radio', seed: tag },
      title: formatGenreName(tag),
      detail: stationCount && t('radio.stationCount', { count: stationCount }),
      isDisabled: isOffline,
      onPress: () => navigation.navigate(ROUTES.stationList, { tag }),
    };
    return <Card shape="landscape" {...((data || isOffline) && cardProps)} />;
  };

  const header = (
    <>
      <FavouriteStationRow style={{ marginLeft: -padding.left, marginRight: -padding.right }} />
      <FocusGroup style={styles.genresHeading}>
        <SectionHeading title={t('radio.genres')} style={styles.title} />
        {hasFailed ? (
          <Chip icon="refresh" label={t('common.retry')} onPress={() => refetch()} />
        ) : (
          <Chip
            icon="search-outline"
            label={t('radio.searchStations')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate(ROUTES.stationList, {})}
          />
        )}
      </FocusGroup>
    </>
  );

  return (
    <>
      {isOffline && (
        <View style={[styles.banner, padding.horizontal]}>
          <Banner text={hasFailed ? getErrorText(error) : t('radio.offline')} />
        </View>
      )}
      <VirtualGrid
        shape="landscape"
        itemCount={genres.length}
        header={header}
        renderItem={renderGenre}
      />
    </>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  banner: { paddingVertical: 4 },
  genresHeading: { flexDirection: 'row', alignItems: 'center', marginBottom: isTv ? 14 : 6 },
  title: { flex: 1 },
}));

export default RadioSection;
