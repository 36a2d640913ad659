import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import OptionsRow from '../../../components/controls/OptionsRow';
import ThemedText from '../../../components/ThemedText';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useToast } from '../../../hooks/useToast';
import { useCurrentTrackId } from '../../../queries/audioQueries';
import { useTrackAtIndex } from '../../../queries/musicQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { formatTimestamp } from '../../../utils/formatTime';
import { getUnreachableText } from '../../../utils/getUnreachableText';
import { joinDetails } from '../../../utils/joinDetails';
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

  const openOptions = () => onOpenOptions({ title: track.title, trackIds: [track.id] });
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
      detailLineCount: 1,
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
      onOpenOptions: isTv ? null : openOptions,
    };
  };

  return (
    <>
      {hasDiscHeading && (
        <ThemedText role="heading" variant="cardTitle" color="secondaryText" style={styles.disc}>
          {t('music.disc', { discNumber: getDiscNumber(track) })}
        </ThemedText>
      )}
      <OptionsRow {...(track ? getRowProps() : getLoadingRowProps())} />
    </>
  );
};

const useStyles = createStylesHook(() => ({ disc: { paddingTop: 10, paddingBottom: 4 } }));

export default memo(TrackRow);
