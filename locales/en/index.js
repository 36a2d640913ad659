import audio from './audio.json';
import common from './common.json';
import device from './device.json';
import gamePage from './gamePage.json';
import gamePlayer from './gamePlayer.json';
import games from './games.json';
import grocery from './grocery.json';
import media from './media.json';
import metadata from './metadata.json';
import music from './music.json';
import originalGames from './originalGames.json';
import player from './player.json';
import recipes from './recipes.json';

export const ENGLISH = {
  ...audio,
  ...common,
  ...device,
  ...gamePage,
  ...gamePlayer,
  ...games,
  ...grocery,
  ...media,
  ...metadata,
  ...music,
  ...originalGames,
  ...player,
  ...recipes,
};
