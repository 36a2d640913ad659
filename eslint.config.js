const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const {
  MISSING_GLOBALS,
  MISSING_METHODS,
  MISSING_STATIC_MEMBERS,
} = require('./scripts/android/missingBuiltIns');

const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

// Each layer imports only from the layers after it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'queries', 'hooks', 'context', 'styles'],
  ['services', 'stores'],
  ['database', 'api'],
  ['utils'],
];
const FEATURES = ['home', 'media', 'games', 'recipes', 'music', 'settings', 'search'];

const createZone = (targets, sources, message) => ({
  target: targets.map((directory) => `./${directory}`),
  from: sources.map((directory) => `./${directory}`),
  message,
});

// Shared components and hooks navigate, so they may read the route names.
const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => ({
      ...createZone(layer, [directory], 'A layer imports only from lower layers.'),
      except: index === 0 && directory === 'navigation' ? ['./routeNames.js'] : [],
    })),
);
const featureZones = FEATURES.map((feature) =>
  createZone(
    [`screens/${feature}`],
    FEATURES.filter((other) => other !== feature).map((other) => `screens/${other}`),
    'Move code that two features use to components/, queries/ or services/.',
  ),
);
const applicationPaths = [...LAYERS.flat(), 'webview', 'App.js'];

// Expo's preset declares the browser's globals, which only the preview has.
const BROWSER_GLOBALS = ['document', 'localStorage', 'location', 'navigator', 'window'];
const HERMES_MESSAGE = 'Hermes on Android lacks this.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[...MISSING_GLOBALS, ...BROWSER_GLOBALS].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
    ),
  ],
};

module.exports = defineConfig([
  { ignores: ['android/', '**/dist/', '**/.expo/', 'assets/generated/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            createZone(['screens', 'components'], ['database', 'api'], 'Use a hook in queries/.'),
            createZone(applicationPaths, ['device'], 'Only index.js imports device/.'),
            createZone(
              [...applicationPaths, 'device', 'index.js'],
              TOOLING_DIRECTORIES,
              'Production code imports no development or test code.',
            ),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: [
            'Alert',
            'Button',
            'Pressable',
            'TouchableHighlight',
            'TouchableNativeFeedback',
            'TouchableOpacity',
            'TouchableWithoutFeedback',
          ],
          message: 'Use the shared components, which handle touch, the remote and TalkBack.',
        },
      ],
    },
  },
  {
    files: [
      ...[...LAYERS.flat(), 'device', 'locales'].map((directory) => `${directory}/**`),
      'App.js',
      'index.js',
    ],
    rules: hermesRules,
  },
  {
    files: ['components/focus/FocusableView.js'],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    files: ['webview/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: [
      ...TOOLING_DIRECTORIES.map((directory) => `${directory}/**`),
      'plugins/**',
      '*.config.js',
    ],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: { 'no-console': 'off' },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
  },
]);
