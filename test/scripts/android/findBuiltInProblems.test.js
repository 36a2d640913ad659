import { dependencies } from 'react-native/package.json';

import { findBuiltInProblems } from '../../../scripts/android/findBuiltInProblems';
import { HERMES_RELEASE_LINE } from '../../../scripts/android/missingBuiltIns';

const findModuleProblems = (text, source = '/utils/example.js') =>
  findBuiltInProblems({ sources: [source], sourcesContent: [text] });

test("the list of missing built-ins describes React Native's Hermes", () => {
  expect(dependencies['hermes-compiler'].replace(/\.\d+$/, '')).toBe(HERMES_RELEASE_LINE);
});

test.each([
  ['rows.toSorted(compareRows)', 'toSorted'],
  ['Object.groupBy(rows, getKey)', 'Object.groupBy'],
  ['new Intl.ListFormat(language)', 'Intl.ListFormat'],
  ['new FinalizationRegistry(release)', 'FinalizationRegistry'],
  ['crypto.randomUUID()', 'crypto'],
  ['rowsById.values().map(getKey)', 'values().map'],
])('reports %s', (text, expectedName) => {
  expect(findModuleProblems(text)).toEqual([
    `/utils/example.js uses ${expectedName}, which Hermes lacks`,
  ]);
});

test.each([
  'rows.toReversed()',
  'groupBy(rows, getKey)',
  'Object.values(rowsById).map(getKey)',
  'new Intl.Collator(language)',
  '// Hermes has no Intl.DisplayNames.',
])('accepts %s', (text) => {
  expect(findModuleProblems(text)).toEqual([]);
});

test("accepts a library's reviewed use", () => {
  expect(findModuleProblems('signal.throwIfAborted()', '/node_modules/p-queue/a.js')).toEqual([]);
});

test('reports another use in the same library', () => {
  expect(findModuleProblems('tasks.toSorted()', '/node_modules/p-queue/a.js')).toHaveLength(1);
});
