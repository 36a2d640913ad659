import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import ListRow from '../../../components/controls/ListRow';
import ThemedText from '../../../components/ThemedText';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useToast } from '../../../hooks/useToast';
import { useCurrentTrackId } from '../../../queries/audioQueries';
import { useTrackAtIndex } from '../../../queries/musicQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { formatTimestamp } from '../../../utils/formatTime';
import { joinDetails } from '../../../utils/joinDetails';
import { getUnreachableText } from '../../../utils/getUnreachableText';
import { getLoadingRowProps } from './rowProps';
import TrackMarker from './TrackMarker';

const getDiscNumber = (track) => track?.discNumber ?? 1;

const TrackRow = ({ trackList, index, onOpenOptions }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const { audio } = useServices();
  const { showToast } = useToast();
  const styles = useStyles();
  const track = useTrackAtIndex(trackList, index);
  const previousTrack = useTrackAtIndex(trackList, Math.max(0, index - 1));
  const isCurrent = useCurrentTrackId() === track?.id;

  const { isAlbum, discCount, subtitle, trackIds } = trackList;
  const isFirstOnDisc =
    index === 0 || (previousTrack && getDiscNumber(previousTrack) !== getDiscNumber(track));
  const hasDiscHeading = track && isAlbum && discCount > 1 && isFirstOnDisc;

  const openOptions = () => track && onOpenOptions({ title: track.title, trackIds: [track.id] });
  const playTrack = () =>
    track.isReachable
      ? audio.playTracks(trackIds, { startIndex: trackIds.indexOf(track.id) })
      : showToast(getUnreachableText(track));

  const getRowProps = () => {
    const detail = track.artist === subtitle ? null : track.artist;
    const value = track.durationSec ? formatTimestamp(track.durationSec) : null;
    const restingColor = track.isReachable ? 'text' : 'secondaryText';
    return {
      title: track.title,
      titleColor: isCurrent ? 'accentText' : restingColor,
      detail,
      value,
      label: joinDetails(track.title, detail, value, isCurrent && t('music.playing')),
      renderLeading: (isFocused) => (
        <TrackMarker
          number={isAlbum ? track.trackNumber : index + 1}
          isCurrent={isCurrent}
          isFocused={isFocused}
        />
      ),
      onPress: playTrack,
      onLongPress: openOptions,
    };
  };

  return (
    <>
      {hasDiscHeading && (
        <ThemedText role="heading" variant="cardTitle" color="secondaryText" style={styles.disc}>
          {t('music.disc', { discNumber: getDiscNumber(track) })}
        </ThemedText>
      )}
      <View style={styles.row}>
        <ListRow
          titleLineCount={1}
          style={styles.track}
          {...(track ? getRowProps() : getLoadingRowProps())}
        />
        {!isTv && track && (
          <IconButton
            icon="ellipsis-vertical"
            iconSize={20}
            color="secondaryText"
            label={t('common.optionsFor', { title: track.title })}
            style={styles.options}
            onPress={openOptions}
          />
        )}
      </View>
    </>
  );
};

const useStyles = createStylesHook(() => ({
  disc: { paddingTop: 10, paddingBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1 },
  options: { marginLeft: 4, marginRight: -12 },
}));

export default memo(TrackRow);
