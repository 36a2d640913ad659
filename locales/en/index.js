import audio from './audio.json';
import backup from './backup.json';
import common from './common.json';
import device from './device.json';
import gamePage from './gamePage.json';
import gamePlayer from './gamePlayer.json';
import games from './games.json';
import grocery from './grocery.json';
import hub from './hub.json';
import media from './media.json';
import metadata from './metadata.json';
import music from './music.json';
import originalGames from './originalGames.json';
import player from './player.json';
import recipes from './recipes.json';
import search from './search.json';
import settings from './settings.json';

export const ENGLISH = {
  ...audio,
  ...backup,
  ...common,
  ...device,
  ...gamePage,
  ...gamePlayer,
  ...games,
  ...grocery,
  ...hub,
  ...media,
  ...metadata,
  ...music,
  ...originalGames,
  ...player,
  ...recipes,
  ...search,
  ...settings,
};
