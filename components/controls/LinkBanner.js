import { View } from 'react-native';

import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import { joinDetails } from '../../utils/joinDetails';
import FocusableView from '../focus/FocusableView';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

/** A full-width card that opens a screen. `leading` is the icon or picture before its text. */
const LinkBanner = ({ leading, overline, title, detail, ...focusProps }) => {
  const styles = useStyles();

  return (
    <FocusableView
      label={joinDetails(title, overline, detail)}
      style={styles.banner}
      focusedStyle={styles.focused}
      {...focusProps}
    >
      {(isFocused) => {
        const getColor = (restingColor) => (isFocused ? 'onFocus' : restingColor);
        return (
          <>
            {leading}
            <View style={styles.texts}>
              {Boolean(overline) && (
                <ThemedText variant="badge" color={getColor('accentText')} style={styles.overline}>
                  {overline}
                </ThemedText>
              )}
              <ThemedText variant="heading" color={getColor('text')}>
                {title}
              </ThemedText>
              <ThemedText variant="caption" color={getColor('secondaryText')}>
                {detail}
              </ThemedText>
            </View>
            <Icon name="chevron-forward" size={20} color={getColor('secondaryText')} />
          </>
        );
      }}
    </FocusableView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 12,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  focused: { backgroundColor: colors.focus },
  texts: { flex: 1 },
  overline: { marginBottom: 2, textTransform: 'uppercase', letterSpacing: 0.8 },
}));

export default LinkBanner;
