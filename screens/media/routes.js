import { ROUTES } from '../../navigation/routeNames';

export const MEDIA_SCREENS = [
  {
    name: ROUTES.mediaLibrary,
    getComponent: () => require('./library/MediaLibraryScreen').default,
  },
  { name: ROUTES.titleDetail, getComponent: () => require('./detail/TitleDetailScreen').default },
  { name: ROUTES.watchlist, getComponent: () => require('./watchlist/WatchlistScreen').default },
  { name: ROUTES.fixMatch, getComponent: () => require('./fixMatch/FixMatchScreen').default },
  {
    name: ROUTES.player,
    getComponent: () => require('./player/PlayerScreen').default,
    // Android cannot fade the surface that video is drawn on.
    options: { animation: 'none' },
  },
];
