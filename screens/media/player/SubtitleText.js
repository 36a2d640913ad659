import { View } from 'react-native';
import { useStore } from 'zustand';

import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { useSetting } from '../../../hooks/useSetting';
import { getCueText } from '../../../services/playback/getCueText';
import { applyOpacity, BRAND_COLORS } from '../../../styles/colors';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';

const SIZE_FACTORS = { small: 0.8, medium: 1, large: 1.3, extraLarge: 1.6 };
const TV_FONT_SIZE = 22;
const PHONE_FONT_SIZE = 18;
const LINE_HEIGHT_FACTOR = 1.3;
const MAXIMUM_LINE_COUNT = 6;

const selectText = ({ cues, positionSec, subtitleDelayMs }) =>
  getCueText(cues, positionSec * 1000 - subtitleDelayMs);

/** Draws sidecar subtitles, and renders only when the cue changes. `isRaised` clears the controls. */
const SubtitleText = ({ session, isRaised, isMenuOpen }) => {
  const { isTv, toDp } = useTheme();
  const styles = useStyles();
  const [size] = useSetting('subtitleSize');
  const text = useStore(session.store, selectText);
  const fontSize = toDp((isTv ? TV_FONT_SIZE : PHONE_FONT_SIZE) * SIZE_FACTORS[size]);

  return (
    text !== '' && (
      <View style={[styles.area, isRaised && styles.raised, isMenuOpen && styles.besideMenu]}>
        <ThemedText
          variant="heading"
          color={BRAND_COLORS.white}
          numberOfLines={MAXIMUM_LINE_COUNT}
          allowFontScaling={false}
          style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT_FACTOR }]}
        >
          {text}
        </ThemedText>
      </View>
    )
  );
};

const useStyles = createStylesHook(({ isLandscape, isTv }) => ({
  area: {
    position: 'absolute',
    left: '8%',
    right: '8%',
    bottom: isTv ? 36 : 20,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  raised: { bottom: isTv ? 144 : 72 },
  // Clear of the sheet, so that size and delay can be judged while they are set.
  besideMenu: isLandscape ? { left: 16, right: 396 } : { bottom: '50%' },
  // React Native cannot outline text, so a backing keeps it readable on a bright picture.
  text: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.small,
    backgroundColor: applyOpacity(BRAND_COLORS.black, 0.6),
    textAlign: 'center',
  },
}));

export default SubtitleText;
