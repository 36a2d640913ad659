import { findDissonances } from '../../scripts/album/harmony';
import { parseChord, parseSequence, parseTheme } from '../../scripts/album/notation';

test('a rest delays the next note', () => {
  expect(parseSequence('r:3 C4', 4).events).toEqual([{ symbol: 'C4', startStep: 3, stepCount: 1 }]);
});

test('a bar with too few steps is rejected', () => {
  expect(() => parseSequence('C4:4 | D4:3', 4)).toThrow('Bar "D4:3" does not have 4 steps.');
});

test('a melody shorter than its chords is rejected', () => {
  expect(() => parseTheme({ chords: 'C | G', melody: 'C4:4' }, 4)).toThrow('different bar count');
});

test('a slash chord has its own bass note', () => {
  expect(parseChord('Bb/D')).toEqual({ pitchClasses: [10, 2, 5], bassPitchClass: 2 });
});

test('a held fourth is dissonant with a major chord', () => {
  const theme = parseTheme({ chords: 'C', melody: 'F5:2 E5:2' }, 4);
  expect(findDissonances(theme).map((note) => note.symbol)).toEqual(['F5']);
});
