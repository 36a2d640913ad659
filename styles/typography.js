import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

// Android does not pick a weight within a loaded family, so each weight is a family.
export const FONT_ASSETS = {
  Figtree400: Figtree_400Regular,
  Figtree500: Figtree_500Medium,
  Figtree600: Figtree_600SemiBold,
  Figtree700: Figtree_700Bold,
  Figtree800: Figtree_800ExtraBold,
};

export const createFont = (fontSize, lineHeight, weight) => ({
  fontFamily: `Figtree${weight}`,
  fontSize,
  lineHeight,
});

const SHARED_TYPOGRAPHY = {
  screenTitle: createFont(28, 34, 700),
  title: createFont(24, 30, 700),
  subtitle: createFont(20, 26, 600),
  heading: createFont(18, 24, 600),
  label: createFont(16, 22, 500),
  button: createFont(15, 20, 700),
  cardTitle: createFont(14, 18, 600),
  metadata: createFont(14, 18, 500),
  badge: createFont(12, 16, 700),
  tab: createFont(12, 16, 500),
};

export const TV_TYPOGRAPHY = {
  ...SHARED_TYPOGRAPHY,
  hero: { ...createFont(34, 40, 800), letterSpacing: -0.6 },
  body: createFont(16, 22, 400),
  caption: createFont(13, 17, 400),
  tileTitle: createFont(16, 18, 800),
};

export const PHONE_TYPOGRAPHY = {
  ...SHARED_TYPOGRAPHY,
  hero: createFont(24, 30, 700),
  body: createFont(15, 22, 400),
  caption: createFont(13, 17, 400),
  tileTitle: createFont(15, 17, 800),
};
