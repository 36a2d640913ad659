import { TILE_PALETTES } from '../styles/tilePalettes';
import { ROUTES } from './routeNames';

/** Snug's areas. Each is a tab and a shortcut on Home; `sourceKind` is the kind of source it lists. */
export const AREAS = [
  {
    route: ROUTES.mediaLibrary,
    sourceKind: 'video',
    icon: 'film',
    titleKey: 'areas.media',
    summaryKey: 'areas.mediaSummary',
    palette: TILE_PALETTES[5],
  },
  {
    route: ROUTES.gamesLibrary,
    sourceKind: 'games',
    icon: 'game-controller',
    titleKey: 'areas.games',
    summaryKey: 'areas.gamesSummary',
    palette: TILE_PALETTES[2],
  },
  {
    route: ROUTES.recipesBrowse,
    icon: 'restaurant',
    titleKey: 'areas.recipes',
    summaryKey: 'areas.recipesSummary',
    palette: TILE_PALETTES[4],
  },
  {
    route: ROUTES.music,
    sourceKind: 'music',
    icon: 'musical-notes',
    titleKey: 'areas.music',
    summaryKey: 'areas.musicSummary',
    palette: TILE_PALETTES[3],
  },
];
