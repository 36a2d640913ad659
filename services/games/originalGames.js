import { STATE_VERSIONS } from '../../webview/originals/stateVersions';

/** The games that come with Snug. The game page runs them by `id`, with no core. */
export const ORIGINAL_GAMES = [
  {
    id: 'quilt-quarrel',
    titleKey: 'originalGames.quiltQuarrel.title',
    descriptionKey: 'originalGames.quiltQuarrel.description',
    stringsKey: 'originalGames.quiltQuarrel.strings',
    boxArt: require('../../assets/games/quilt-quarrel.png'),
    maximumPlayerCount: 4,
    stateVersion: STATE_VERSIONS['quilt-quarrel'],
  },
  {
    id: 'ember-watch',
    titleKey: 'originalGames.emberWatch.title',
    descriptionKey: 'originalGames.emberWatch.description',
    stringsKey: 'originalGames.emberWatch.strings',
    boxArt: require('../../assets/games/ember-watch.png'),
    maximumPlayerCount: 4,
    stateVersion: STATE_VERSIONS['ember-watch'],
  },
  {
    id: 'tuck-in',
    titleKey: 'originalGames.tuckIn.title',
    descriptionKey: 'originalGames.tuckIn.description',
    stringsKey: 'originalGames.tuckIn.strings',
    boxArt: require('../../assets/games/tuck-in.png'),
    maximumPlayerCount: 1,
    stateVersion: STATE_VERSIONS['tuck-in'],
  },
];
