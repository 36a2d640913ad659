export const ROUTES = {
  tabs: 'Tabs',
  home: 'Home',

  mediaLibrary: 'MediaLibrary',
  titleDetail: 'TitleDetail',
  player: 'Player',
  watchlist: 'Watchlist',
  fixMatch: 'FixMatch',

  gamesLibrary: 'GamesLibrary',
  gameDetail: 'GameDetail',
  gamePlayer: 'GamePlayer',
  coreManager: 'CoreManager',
  controllers: 'Controllers',

  recipesBrowse: 'RecipesBrowse',
  recipeDetail: 'RecipeDetail',
  cookMode: 'CookMode',
  fridgeMatch: 'FridgeMatch',
  groceryList: 'GroceryList',

  music: 'Music',
  artist: 'Artist',
  trackList: 'TrackList',
  queue: 'Queue',
  stationList: 'StationList',
  nowPlaying: 'NowPlaying',

  settings: 'Settings',
  sources: 'Sources',
  keys: 'Keys',
};
