import { FONT_ASSETS } from '../../styles/typography';

const SANS_SERIF_FONTS = ['Roboto', 'Noto Sans', 'Arial', 'Liberation Sans', 'DejaVu Sans'];
// Greek and Cyrillic, which Figtree lacks.
const FALLBACK_RANGE = 'U+0370-052F';

/** Android draws a missing character in its sans-serif font, where a browser would use a serif. */
export const addFontFallback = () => {
  for (const family of Object.keys(FONT_ASSETS)) {
    const suffix = Number(family.slice(-3)) >= 600 ? ' Bold' : '';
    const source = SANS_SERIF_FONTS.map((name) => `local("${name}${suffix}")`).join(',');
    document.fonts.add(new FontFace(family, source, { unicodeRange: FALLBACK_RANGE }));
  }
};
