import {
  describeEmbeddedTrack,
  findPreferredSubtitleTrack,
} from '../../../services/playback/trackRules';

const TRACKS = [
  { id: 'en-forced', language: 'en', isForced: true },
  { id: 'fr-sdh', language: 'fr', isSdh: true },
  { id: 'fr', language: 'fr' },
  { id: 'de-sdh', language: 'de', isSdh: true },
];

test.each([
  ['fr', 'en', 'fr'],
  ['de', 'en', 'de-sdh'],
  ['off', 'en', 'en-forced'],
  ['it', 'fr', undefined],
  [null, 'fr', undefined],
])('with subtitles %s and audio %s, the track is %s', (subtitleLanguage, audioLanguage, id) => {
  expect(findPreferredSubtitleTrack(TRACKS, { subtitleLanguage, audioLanguage })?.id).toBe(id);
});

test.each([
  ['en-us', 'en-us', { language: 'en', languageName: 'English' }],
  ['sw', 'Swahili', { language: 'sw', languageName: 'Swahili' }],
  ['und', 'und', { language: null, languageName: null }],
  [null, 'Unknown', { language: null, languageName: null }],
])('an embedded track in %s, which Android calls %s, is %j', (language, languageName, expected) => {
  expect(describeEmbeddedTrack({ language, languageName, name: null })).toMatchObject(expected);
});
