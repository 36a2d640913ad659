import { DARK_COLORS, LIGHT_COLORS } from '../../styles/colors';
import { getContrastRatio } from '../support/getContrastRatio';

const WCAG_AA_RATIO = 4.5;
const TEXT_COLORS = [
  'text',
  'bodyText',
  'secondaryText',
  'accentText',
  'warningText',
  'successText',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ['text', 'opaqueControl'],
  ['secondaryText', 'opaqueControl'],
  ['onAccent', 'accent'],
  ['onSelected', 'selected'],
  ['onFocus', 'focus'],
  ['onWarning', 'warning'],
];

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('%s on %s meets WCAG AA', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });
});
