import fontUrl from '@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf';

/** Registers the font of drawText. A canvas does not wait for it, so await this before drawing. */
export const loadFont = async () => {
  document.fonts.add(await new FontFace('Figtree', `url(${fontUrl})`, { weight: '800' }).load());
};
