import { SOURCES_MIGRATION } from './001-sources';
import { MEDIA_MIGRATION } from './002-media';
import { GAMES_MIGRATION } from './003-games';
import { GAME_SAVES_MIGRATION } from './004-game-saves';
import { RECIPES_MIGRATION } from './005-recipes';
import { MUSIC_MIGRATION } from './006-music';
import { AUDIO_MIGRATION } from './007-audio';
import { SEARCH_MIGRATION } from './008-search';

/** SQL scripts in order. The script at index n takes `user_version` from n to n + 1. */
export const MIGRATIONS = [
  SOURCES_MIGRATION,
  MEDIA_MIGRATION,
  GAMES_MIGRATION,
  GAME_SAVES_MIGRATION,
  RECIPES_MIGRATION,
  MUSIC_MIGRATION,
  AUDIO_MIGRATION,
  SEARCH_MIGRATION,
];
