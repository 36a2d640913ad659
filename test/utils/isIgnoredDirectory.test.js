import { isIgnoredDirectory } from '../../utils/isIgnoredDirectory';

describe('isIgnoredDirectory', () => {
  test.each([
    '$RECYCLE.BIN',
    'System Volume Information',
    'FOUND.000',
    '.Trashes',
    '__MACOSX',
    '.Trash-1000',
    'lost+found',
    'LOST.DIR',
    '@eaDir',
    '#recycle',
  ])('ignores %s', (name) => {
    expect(isIgnoredDirectory(name)).toBe(true);
  });

  test.each([
    'Films',
    'Trash (2014)',
    '#Winter',
    '$5 Tower',
    '...And Winter',
    'Found.2012',
    'Extras',
  ])('enters %s', (name) => {
    expect(isIgnoredDirectory(name)).toBe(false);
  });
});
