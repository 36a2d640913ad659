import { View } from 'react-native';

import FocusableView from '../components/focus/FocusableView';
import Icon from '../components/Icon';
import ThemedText from '../components/ThemedText';
import { createStylesHook } from '../styles/createStylesHook';
import { RADII } from '../styles/metrics';

const TvRailItem = ({ label, icon, isCurrent, isExpanded, ...focusProps }) => {
  const styles = useStyles();
  const restingColor = isCurrent ? 'accentText' : 'secondaryText';

  return (
    <FocusableView
      label={label}
      aria-selected={isCurrent}
      style={[styles.item, isExpanded && styles.expandedItem]}
      focusedStyle={styles.focusedItem}
      {...focusProps}
    >
      {(isFocused) => (
        <>
          {isCurrent && !isFocused && <View style={styles.marker} />}
          <Icon
            name={isCurrent ? icon : `${icon}-outline`}
            color={isFocused ? 'onFocus' : restingColor}
          />
          {isExpanded && (
            <ThemedText
              variant="button"
              color={isFocused ? 'onFocus' : restingColor}
              numberOfLines={1}
            >
              {label}
            </ThemedText>
          )}
        </>
      )}
    </FocusableView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    width: 50,
    height: 44,
    paddingLeft: 13,
    borderRadius: RADII.pill,
  },
  expandedItem: { width: 196 },
  focusedItem: { backgroundColor: colors.focus },
  marker: {
    position: 'absolute',
    left: 2,
    width: 3,
    height: 18,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));

export default TvRailItem;
