import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';

import { ROUTES } from '../../navigation/routeNames';
import { usePlayback } from '../../queries/audioQueries';
import { formatStationStatus, getStationArtwork, getTrackArtwork } from './describeAudio';

/** Describes the loaded station or track, or returns null. Only one of the two is set. */
export const useNowPlaying = () => {
  const [station, track, status] = usePlayback(
    useShallow((state) => [state.station, state.track, state.status]),
  );
  const isPaused = status === 'paused';

  if (station) {
    const detail = formatStationStatus(status);
    return { station, title: station.name, detail, artwork: getStationArtwork(station), isPaused };
  }
  return (
    track && {
      track,
      title: track.title,
      detail: track.artist,
      artwork: getTrackArtwork(track),
      isPaused,
    }
  );
};

/** Returns a function that shows Now Playing, and goes back to it if it is already open. */
export const useOpenNowPlaying = () => {
  const navigation = useNavigation();
  return () => navigation.navigate(ROUTES.nowPlaying, undefined, { pop: true });
};
