import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useStationActions } from '../../../components/audio/useStationActions';
import ListRow from '../../../components/controls/ListRow';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import StationRow from './StationRow';

// The next page is requested this far from the end, so that it arrives before the D-pad does.
const PREFETCH_ROW_COUNT = 10;

/** The loaded pages of `stationsQuery` (see useStations), which grow as the list scrolls. */
const StationList = ({ stationsQuery, isFirstRowPreferred }) => {
  const { t } = useTranslation();
  const { selectStation } = useStationActions();
  const { data: stations, hasNextPage, fetchNextPage, isFetchNextPageError } = stationsQuery;
  const loadNextPage = useCallback(() => fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  const canPrefetch = hasNextPage && !isFetchNextPageError;

  const renderRow = (index) =>
    index < stations.length ? (
      <StationRow
        station={stations[index]}
        isPreferred={isFirstRowPreferred && index === 0}
        onShow={canPrefetch && index >= stations.length - PREFETCH_ROW_COUNT ? loadNextPage : null}
        onPress={() => selectStation(stations[index])}
      />
    ) : (
      <ListRow
        icon={isFetchNextPageError ? 'refresh' : 'ellipsis-horizontal'}
        title={isFetchNextPageError ? t('radio.moreStationsFailed') : t('radio.moreStations')}
        onPress={loadNextPage}
      />
    );

  return <VirtualGrid itemCount={stations.length + (hasNextPage ? 1 : 0)} renderItem={renderRow} />;
};

export default StationList;
