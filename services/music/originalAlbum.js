// The files come from scripts/renderAlbum.js. See docs/original-music.md.
export const ORIGINAL_ALBUM = {
  id: 'evenings-in',
  title: 'Evenings In',
  artist: 'Snug',
  year: 2027,
  cover: require('../../assets/music/cover.jpg'),
  tracks: [
    {
      id: 'lamplight-walk',
      title: 'Lamplight Walk',
      trackNumber: 1,
      durationSec: 134,
      asset: require('../../assets/music/lamplight-walk.mp3'),
    },
    {
      id: 'kettle-on',
      title: 'Kettle On',
      trackNumber: 2,
      durationSec: 136,
      asset: require('../../assets/music/kettle-on.mp3'),
    },
    {
      id: 'rain-on-the-skylight',
      title: 'Rain on the Skylight',
      trackNumber: 3,
      durationSec: 130,
      asset: require('../../assets/music/rain-on-the-skylight.mp3'),
    },
    {
      id: 'cat-on-the-stairs',
      title: 'Cat on the Stairs',
      trackNumber: 4,
      durationSec: 130,
      asset: require('../../assets/music/cat-on-the-stairs.mp3'),
    },
    {
      id: 'last-bus-home',
      title: 'Last Bus Home',
      trackNumber: 5,
      durationSec: 127,
      asset: require('../../assets/music/last-bus-home.mp3'),
    },
    {
      id: 'embers',
      title: 'Embers',
      trackNumber: 6,
      durationSec: 129,
      asset: require('../../assets/music/embers.mp3'),
    },
  ],
};
