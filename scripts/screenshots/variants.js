import { PHONE_OPTIONS, TV_OPTIONS } from '../../test/e2e/support/previewTest';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
// A status bar, a three-button navigation bar and, in landscape, a camera cutout.
const PORTRAIT_INSETS = { top: 32, bottom: 48 };
const LANDSCAPE_INSETS = { top: 24, left: 32, right: 48 };

/** The screens with the least room to spare, which the `isTightOnly` variants capture. */
export const TIGHT_SCENE_NAMES = [
  'home-first-run',
  'home',
  'media',
  'media-matching',
  'film',
  'show',
  'show-long-text',
  'fix-match',
  'player',
  'player-subtitles-dialog',
  'player-next-episode',
  'games',
  'game-long-text',
  'game-player',
  'game-player-dialog',
  'core-manager',
  'recipes',
  'recipe',
  'cook-mode',
  'fridge',
  'grocery-long-text',
  'music',
  'stations',
  'artist',
  'album-long-text',
  'now-playing',
  'now-playing-long-text',
  'queue-full',
  'settings',
  'sources',
  'keys-empty',
];

/** A scene is opened once in each layout, and then captured in each of its variants. */
export const LAYOUTS = {
  tv: {
    viewport: TV_OPTIONS.viewport,
    variants: {
      tv: {},
      'tv-large-text': { textScale: 1.3, isTightOnly: true },
    },
  },
  phone: {
    viewport: PHONE_OPTIONS.viewport,
    variants: {
      'phone-light': {},
      'phone-dark': { colorScheme: 'dark' },
      'phone-insets': { insets: PORTRAIT_INSETS },
      'phone-landscape': { viewport: LANDSCAPE_VIEWPORT, insets: LANDSCAPE_INSETS },
      'phone-small': { viewport: SMALL_VIEWPORT, isTightOnly: true },
      'phone-large-text': { viewport: SMALL_VIEWPORT, textScale: 1.3, isTightOnly: true },
    },
  },
  // These come last, because a change of language fetches every poster again.
  'tv-german': {
    viewport: TV_OPTIONS.viewport,
    variants: { 'tv-german': { language: 'de', isTightOnly: true } },
  },
  'phone-german': {
    viewport: SMALL_VIEWPORT,
    variants: { 'phone-german': { language: 'de', isTightOnly: true } },
  },
};
