import { readCountries, readStations } from '../../api/radioBrowserRecords';

const RECORD = {
  stationuuid: '9617a958-0601-11e8-ae97-52543be04c81',
  name: 'Jazz FM',
  url_resolved: 'https://example.com/jazz.mp3',
  tags: 'jazz,smooth',
  codec: 'MP3',
  bitrate: 128,
};

test('a record becomes a station', () => {
  expect(readStations([RECORD])).toEqual([
    {
      uuid: RECORD.stationuuid,
      name: 'Jazz FM',
      streamUrl: 'https://example.com/jazz.mp3',
      isHls: false,
      tags: ['jazz', 'smooth'],
      codec: 'MP3',
      bitrate: 128,
      country: null,
    },
  ]);
});

test.each([
  ['a padded name is trimmed', { name: '\t Jazz  FM ' }, { name: 'Jazz FM' }],
  ['a long name is clipped', { name: '🎷'.repeat(399) }, { name: '🎷'.repeat(100) }],
  ['a bitrate of 0 is unknown', { bitrate: 0 }, { bitrate: null }],
  ['a bitrate in bits a second is converted', { bitrate: 64_000 }, { bitrate: 64 }],
  ['the codec UNKNOWN is unknown', { codec: 'UNKNOWN' }, { codec: null }],
  ['a field of the wrong type is ignored', { tags: 7, codec: {} }, { tags: [], codec: null }],
  ['a country loses its article', { country: 'The Netherlands' }, { country: 'Netherlands' }],
  [
    'a country with a formal name gets its common one',
    { country: 'The United States Of America', countrycode: 'US' },
    { country: 'United States' },
  ],
  [
    'an empty resolved address gives way to the submitted one',
    { url_resolved: '', url: 'http://example.com/a' },
    { streamUrl: 'http://example.com/a' },
  ],
])('%s', (_title, fields, expected) => {
  expect(readStations([{ ...RECORD, ...fields }])).toMatchObject([expected]);
});

test.each([
  ['a television channel', { ...RECORD, codec: 'AAC,H.264' }],
  ['a blank name', { ...RECORD, name: '   ' }],
  ['a file address', { ...RECORD, url_resolved: 'file:///music/one.mp3' }],
  ['a content address', { ...RECORD, url_resolved: 'content://media/1' }],
  ['an address without a scheme', { ...RECORD, url_resolved: 'timer_alarm' }],
  ['a null record', null],
])('%s is left out', (_title, record) => {
  expect(readStations([record])).toEqual([]);
});

test('a listed country with a formal name gets its common one', () => {
  const name = 'The United Kingdom Of Great Britain And Northern Ireland';
  expect(readCountries([{ name, iso_3166_1: 'GB' }])).toEqual([
    { code: 'GB', name: 'United Kingdom' },
  ]);
});
