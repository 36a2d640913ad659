import { View } from 'react-native';

import ThemedText from '../../components/ThemedText';
import { createStylesHook } from '../../styles/createStylesHook';

/** A picture, a headline and a sentence, for a SummaryPage. */
const SummaryText = ({ picture, title, message }) => {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      {picture}
      <ThemedText role="heading" variant="title" aria-live="polite" style={styles.text}>
        {title}
      </ThemedText>
      <ThemedText color="secondaryText" style={styles.text}>
        {message}
      </ThemedText>
    </View>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  summary: { gap: 6, alignItems: isTv ? 'flex-start' : 'center' },
  text: { textAlign: isTv ? 'left' : 'center' },
}));

export default SummaryText;
