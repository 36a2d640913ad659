import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useToast } from '../../hooks/useToast';
import { usePlayback } from '../../queries/audioQueries';
import { formatStreamQuality, getStationArtwork } from './describeAudio';
import { useOpenNowPlaying } from './useNowPlaying';

/**
 * Returns `selectStation(station)`, which plays it or, if it is already on, opens Now Playing, and
 * `getStationCardProps(station)` for a square Card that does the same.
 */
export const useStationActions = () => {
  const { t } = useTranslation();
  const { audio } = useServices();
  const { showToast } = useToast();
  const isConnected = useIsConnected();
  const openNowPlaying = useOpenNowPlaying();
  const playingUuid = usePlayback(({ station, status }) =>
    status === 'paused' ? undefined : station?.uuid,
  );

  const selectStation = (station) => {
    if (station.uuid === playingUuid) {
      openNowPlaying();
    } else if (isConnected) {
      audio.playStation(station);
    } else {
      showToast(t('radio.offline'));
    }
  };

  const getStationCardProps = (station) => ({
    artwork: getStationArtwork(station),
    title: station.name,
    detail: formatStreamQuality(station),
    mark:
      station.uuid === playingUuid ? { icon: 'stats-chart', label: t('radio.live') } : undefined,
    onPress: () => selectStation(station),
  });

  return { selectStation, getStationCardProps };
};
