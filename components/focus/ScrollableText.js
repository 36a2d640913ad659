import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import { splitIntoParagraphs } from '../../utils/splitIntoParagraphs';
import ThemedText from '../ThemedText';
import FocusableView from './FocusableView';

// A paragraph of this length fits a sheet on a TV, so that none of it is out of reach.
const MAXIMUM_PARAGRAPH_LENGTH = 360;

/** Long text inside a scrolling view. On a TV each paragraph takes focus, so the D-pad scrolls. */
const ScrollableText = ({ text }) => {
  const { isTv } = useTheme();
  const styles = useStyles();

  if (!isTv) {
    return <ThemedText color="bodyText">{text}</ThemedText>;
  }
  return (
    <View style={styles.paragraphs}>
      {splitIntoParagraphs(text, MAXIMUM_PARAGRAPH_LENGTH).map((paragraph, index) => (
        <FocusableView
          key={index}
          role="none"
          label={paragraph}
          pressedScale={1}
          style={styles.paragraph}
          focusedStyle={styles.focusedParagraph}
        >
          <ThemedText color="bodyText">{paragraph}</ThemedText>
        </FocusableView>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  paragraphs: { marginHorizontal: -10 },
  paragraph: { padding: 8, borderRadius: RADII.card, borderWidth: 2, borderColor: 'transparent' },
  focusedParagraph: { borderColor: colors.focus },
}));

export default ScrollableText;
