import { parseAlbumDirectory, parseTrackName } from '../../utils/parseTrackPath';

test.each([
  ['07 Low Tide.mp3', 'Low Tide', '', null, 7],
  ['07. Low Tide.flac', 'Low Tide', '', null, 7],
  ['07 - Low Tide.mp3', 'Low Tide', '', null, 7],
  ['07_Low_Tide.mp3', 'Low Tide', '', null, 7],
  ['2-07 Low Tide.m4a', 'Low Tide', '', 2, 7],
  ['07 - Boats - Low Tide.mp3', 'Low Tide', 'Boats', null, 7],
  ['Boats - Low Tide.mp3', 'Low Tide', 'Boats', null, null],
  ['Boats - Slack Water - 07 - Low Tide.mp3', 'Low Tide', 'Boats', null, 7],
  ['03 1979.mp3', '1979', '', null, 3],
  ['1979.mp3', '1979', '', null, null],
  ['07.mp3', '07', '', null, 7],
  ['01 Самовар.ogg', 'Самовар', '', null, 1],
])('the file name %s is the title %s', (fileName, title, artist, discNumber, trackNumber) => {
  expect(parseTrackName(fileName)).toEqual({ title, artist, discNumber, trackNumber });
});

test.each([
  ['Music/Boats/Slack Water', { artist: 'Boats', album: 'Slack Water', discNumber: null }],
  ['Music/Slack Water', { artist: '', album: 'Slack Water' }],
  ['Music/Boats - Slack Water (2019)', { artist: 'Boats', album: 'Slack Water', year: 2019 }],
  ['Boats/2019 - Slack Water', { artist: 'Boats', album: 'Slack Water', year: 2019 }],
  ['Boats/Slack Water - Live', { artist: 'Boats', album: 'Slack Water - Live' }],
  ['Boats/1984', { artist: 'Boats', album: '1984', year: null }],
  ['Boats/Live/CD2', { artist: 'Boats', album: 'Live', discNumber: 2 }],
  ['Boats/Live/Disc 2 - Encores', { artist: 'Boats', album: 'Live', discNumber: 2 }],
  ['Boats/Live (Disc 2)', { albumNames: ['Boats', 'Live'], discNumber: 2 }],
  ['Boats/Disco 2', { album: 'Disco 2', discNumber: null }],
])('the directory %s names %j', (directory, expected) => {
  expect(parseAlbumDirectory(directory.split('/'))).toMatchObject(expected);
});
