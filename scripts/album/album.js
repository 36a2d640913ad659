import { CAT_ON_THE_STAIRS } from './scores/catOnTheStairs';
import { EMBERS } from './scores/embers';
import { KETTLE_ON } from './scores/kettleOn';
import { LAMPLIGHT_WALK } from './scores/lamplightWalk';
import { LAST_BUS_HOME } from './scores/lastBusHome';
import { RAIN_ON_THE_SKYLIGHT } from './scores/rainOnTheSkylight';

// The album ships inside the app, so it adds to every download.
export const MAXIMUM_ALBUM_BYTES = 12_000_000;

export const ALBUM_TAGS = {
  album: 'Evenings In',
  artist: 'Snug',
  album_artist: 'Snug',
  date: '2027',
  genre: 'Instrumental',
};

export const SCORES = [
  LAMPLIGHT_WALK,
  KETTLE_ON,
  RAIN_ON_THE_SKYLIGHT,
  CAT_ON_THE_STAIRS,
  LAST_BUS_HOME,
  EMBERS,
];
