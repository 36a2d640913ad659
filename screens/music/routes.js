import { ROUTES } from '../../navigation/routeNames';

export const MUSIC_SCREENS = [
  { name: ROUTES.music, getComponent: () => require('./library/MusicScreen').default },
  { name: ROUTES.trackList, getComponent: () => require('./library/TrackListScreen').default },
  { name: ROUTES.artist, getComponent: () => require('./library/ArtistScreen').default },
  { name: ROUTES.nowPlaying, getComponent: () => require('./nowPlaying/NowPlayingScreen').default },
  { name: ROUTES.queue, getComponent: () => require('./nowPlaying/QueueScreen').default },
  { name: ROUTES.stationList, getComponent: () => require('./radio/StationListScreen').default },
];
