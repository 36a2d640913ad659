import { View } from 'react-native';

import FocusableView from '../../components/focus/FocusableView';
import FocusGroup from '../../components/focus/FocusGroup';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import { joinDetails } from '../../utils/joinDetails';

/** A full-width link between Home's rows. */
const HomeBanner = ({ icon, title, detail, style, onPress }) => {
  const styles = useStyles();

  return (
    <FocusGroup scrollSnapAlign="start" trappedDirections={['right']} style={style}>
      <FocusableView
        label={joinDetails(title, detail)}
        style={styles.banner}
        focusedStyle={styles.focused}
        onPress={onPress}
      >
        {(isFocused) => {
          const detailColor = isFocused ? 'onFocus' : 'secondaryText';
          return (
            <>
              <View style={styles.icon}>
                <Icon name={icon} size={22} color="onAccent" />
              </View>
              <View style={styles.texts}>
                <ThemedText variant="heading" color={isFocused ? 'onFocus' : 'text'}>
                  {title}
                </ThemedText>
                <ThemedText variant="caption" color={detailColor}>
                  {detail}
                </ThemedText>
              </View>
              <Icon name="chevron-forward" size={20} color={detailColor} />
            </>
          );
        }}
      </FocusableView>
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  focused: { backgroundColor: colors.focus },
  icon: { padding: 9, borderRadius: RADII.pill, backgroundColor: colors.accent },
  texts: { flex: 1 },
}));

export default HomeBanner;
