import { parseRomName } from '../../utils/parseRomName';

test.each([
  ['Title (USA) [!]', 'Title'],
  ['Legend of X, The (Europe) (En,Fr,De) (Rev 1)', 'The Legend of X'],
  ['Legend of X, The - A Link (USA)', 'The Legend of X - A Link'],
  ['Super_Acorn_Bros._3_(U)_[T+Eng]', 'Super Acorn Bros. 3'],
  ['Hello, Theodore (USA)', 'Hello, Theodore'],
  ['Tide - Disc 2', 'Tide'],
  ['Disco Fever 2', 'Disco Fever 2'],
  ['Abcd 2', 'Abcd 2'],
  ['ドラゴン (Japan)', 'ドラゴン'],
])('%s is titled %s', (name, title) => {
  expect(parseRomName(name).title).toBe(title);
});

test.each([
  ['Tide (USA) (Disc 2)', 2],
  ['Tide [Disc2of3] [U]', 2],
  ['Tide (Disk 2 of 3)', 2],
  ['Tide_CD2', 2],
  ['Tide (Disc B)', 2],
  ['Tide 2 (USA)', null],
])('%s has the disc number %s', (name, discNumber) => {
  expect(parseRomName(name).discNumber).toBe(discNumber);
});

test('tags keep the region and revision, without the disc, serial number or dump mark', () => {
  expect(parseRomName('Tide (USA) (Disc 1) (Rev 1) [SLUS-00892] [!]').tags).toEqual([
    'USA',
    'Rev 1',
  ]);
});
