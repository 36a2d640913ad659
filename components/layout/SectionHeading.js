import { View } from 'react-native';

import { createStylesHook } from '../../styles/createStylesHook';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../styles/metrics';
import { joinDetails } from '../../utils/joinDetails';
import FocusableView from '../focus/FocusableView';
import ThemedText from '../ThemedText';

/** `link` is `{ label, onPress }`, shown at the right. */
const SectionHeading = ({ title, link, style }) => {
  const styles = useStyles();

  return (
    <View style={[styles.heading, style]}>
      <ThemedText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </ThemedText>
      {link && (
        <FocusableView
          label={joinDetails(title, link.label)}
          style={styles.link}
          focusedStyle={styles.focusedLink}
          onPress={link.onPress}
        >
          {(isFocused) => (
            <ThemedText variant="cardTitle" color={isFocused ? 'onFocus' : 'accentText'}>
              {link.label}
            </ThemedText>
          )}
        </FocusableView>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isTv }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: isTv ? 24 : MINIMUM_TOUCH_SIZE,
  },
  title: { flex: 1 },
  link: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginRight: -12,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
  },
  focusedLink: { backgroundColor: colors.focus },
}));

export default SectionHeading;
