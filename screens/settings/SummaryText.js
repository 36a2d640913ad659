import { View } from 'react-native';

import ThemedText from '../../components/ThemedText';
import { createStylesHook } from '../../styles/createStylesHook';

/** A picture, a headline and a sentence, for a SummaryPage. */
const SummaryText = ({ picture, title, message }) => {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      {picture}
      <View style={styles.texts}>
        <ThemedText role="heading" variant="title" aria-live="polite" style={styles.text}>
          {title}
        </ThemedText>
        <ThemedText color="secondaryText" style={styles.text}>
          {message}
        </ThemedText>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ isLandscapePhone, isTv }) => {
  // On a phone in landscape, a picture above the text would push every row off the screen.
  const isSideBySide = isLandscapePhone;
  return {
    summary: isSideBySide
      ? { flexDirection: 'row', alignItems: 'center', gap: 20 }
      : { alignItems: isTv ? 'flex-start' : 'center', gap: 6 },
    texts: { flexShrink: 1, gap: 6 },
    text: { textAlign: isTv || isSideBySide ? 'left' : 'center' },
  };
});

export default SummaryText;
