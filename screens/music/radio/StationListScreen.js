import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from '../../../components/controls/Chip';
import TextField from '../../../components/controls/TextField';
import FocusGroup from '../../../components/focus/FocusGroup';
import Screen from '../../../components/layout/Screen';
import Banner from '../../../components/status/Banner';
import QueryView from '../../../components/status/QueryView';
import StatusView from '../../../components/status/StatusView';
import { useTheme } from '../../../context/ThemeContext';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsConnected } from '../../../hooks/useIsConnected';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { useSetting } from '../../../hooks/useSetting';
import { useStations } from '../../../queries/radioQueries';
import { formatGenreName } from '../../../services/radio/selectGenres';
import { createStylesHook } from '../../../styles/createStylesHook';
import CountrySheet from './CountrySheet';
import StationList from './StationList';
import StationListSkeleton from './StationListSkeleton';

const SEARCH_DELAY_MS = 400;
const MAXIMUM_SEARCH_LENGTH = 100;

/** The stations of the genre `tag`, or without one, all stations. */
const StationListScreen = ({ route }) => {
  const { tag } = route.params;
  const { t } = useTranslation();
  const { isLandscape } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();
  const isConnected = useIsConnected();
  const [country, setCountry] = useSetting('radioCountry');
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const [searchText, setSearchText] = useState('');
  const name = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  const filter = { tag, name, countryCode: country?.code };
  const stationsQuery = useStations(filter, isConnected);
  const emptyStatus = {
    illustration: 'search',
    title: t('radio.noStationsTitle'),
    message: t('radio.noStationsMessage'),
  };

  return (
    <Screen title={tag ? formatGenreName(tag) : t('radio.allStations')}>
      <FocusGroup style={[styles.toolbar, padding.horizontal]}>
        <TextField
          isSearch
          isPreferred={!tag}
          isDisabled={!isConnected}
          label={t('radio.searchStations')}
          value={searchText}
          maxLength={MAXIMUM_SEARCH_LENGTH}
          style={isLandscape && styles.wideSearch}
          onChangeText={setSearchText}
        />
        <View style={styles.country}>
          <Chip
            icon="globe-outline"
            label={country?.name ?? t('radio.allCountries')}
            isSelected={Boolean(country)}
            isDisabled={!isConnected}
            onPress={() => setIsChoosingCountry(true)}
          />
        </View>
      </FocusGroup>
      {!isConnected && (
        <View style={[styles.banner, padding.horizontal]}>
          <Banner text={t('radio.offline')} />
        </View>
      )}
      {isConnected || stationsQuery.data ? (
        <QueryView
          query={stationsQuery}
          emptyStatus={!stationsQuery.hasNextPage && emptyStatus}
          skeleton={<StationListSkeleton />}
        >
          {() => (
            <StationList
              // Another filter starts at the top.
              key={JSON.stringify(filter)}
              stationsQuery={stationsQuery}
              isFirstRowPreferred={Boolean(tag) && !name}
            />
          )}
        </QueryView>
      ) : (
        <StatusView
          illustration="offline"
          title={t('radio.offlineTitle')}
          message={t('radio.offlineMessage')}
        />
      )}
      {isChoosingCountry && (
        <CountrySheet
          country={country}
          onChange={setCountry}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </Screen>
  );
};

const useStyles = createStylesHook(({ isLandscape }) => ({
  toolbar: isLandscape
    ? { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: 8 }
    : { gap: 4 },
  wideSearch: { flex: 1 },
  country: { alignItems: 'flex-start' },
  banner: { paddingVertical: 4 },
}));

export default StationListScreen;
