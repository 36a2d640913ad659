// These packages ship JSX, Flow or ES modules only, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'entities',
  'music-metadata',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'file-type',
  '@borewit',
  '@tokenizer',
  'win-guid',
  'media-typer',
  'content-type',
  'srt-parser-2',
  'p-queue',
  'p-timeout',
];

module.exports = {
  preset: 'jest-expo/android',
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  testTimeout: 60_000,
};
