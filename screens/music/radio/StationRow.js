import { useEffect } from 'react';
import { View } from 'react-native';

import Thumbnail from '../../../components/artwork/Thumbnail';
import {
  formatStationDetails,
  formatStationStatus,
  getStationArtwork,
} from '../../../components/audio/describeAudio';
import ListRow from '../../../components/controls/ListRow';
import { usePlayback } from '../../../queries/audioQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { joinDetails } from '../../../utils/joinDetails';
import FavouriteButton from './FavouriteButton';

/** Calls `onShow`, if given, when the list draws this row. */
const StationRow = ({ station, onShow, ...rowProps }) => {
  const styles = useStyles();
  const status = usePlayback((state) =>
    state.station?.uuid === station.uuid ? state.status : null,
  );

  useEffect(() => {
    onShow?.();
  }, [onShow]);

  return (
    <View style={styles.container}>
      <ListRow
        title={station.name}
        titleLineCount={1}
        titleColor={status ? 'accentText' : 'text'}
        detail={joinDetails(status && formatStationStatus(status), formatStationDetails(station))}
        leading={<Thumbnail {...getStationArtwork(station)} />}
        style={styles.row}
        {...rowProps}
      />
      <FavouriteButton station={station} iconSize={22} />
    </View>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  container: { flexDirection: 'row', alignItems: 'center', marginRight: -12, gap: isTv ? 8 : 0 },
  row: { flex: 1, marginRight: 0, paddingRight: isTv ? 12 : 0 },
}));

export default StationRow;
