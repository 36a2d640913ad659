import { View } from 'react-native';

import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import { joinDetails } from '../../utils/joinDetails';
import FocusableView from '../focus/FocusableView';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

/**
 * A row of a list, menu or settings page. `leading` replaces the icon, as a thumbnail does.
 * `renderLeading(isFocused)` and `renderTrailing(isFocused)` draw content that follows focus.
 */
const ListRow = ({
  title,
  detail,
  value,
  icon,
  leading,
  renderLeading,
  trailingIcon,
  renderTrailing,
  titleColor = 'text',
  detailColor = 'secondaryText',
  titleLineCount = 2,
  detailLineCount = 2,
  style,
  ...focusProps
}) => {
  const styles = useStyles();

  return (
    <FocusableView
      label={joinDetails(title, detail, value)}
      style={[styles.row, style]}
      focusedStyle={styles.focused}
      {...focusProps}
    >
      {(isFocused) => {
        const getColor = (restingColor) => (isFocused ? 'onFocus' : restingColor);
        return (
          <>
            {renderLeading?.(isFocused)}
            {leading ?? (icon && <Icon name={icon} size={22} color={getColor(titleColor)} />)}
            <View style={styles.texts}>
              <ThemedText
                variant="label"
                color={getColor(titleColor)}
                numberOfLines={titleLineCount}
              >
                {title}
              </ThemedText>
              {Boolean(detail) && (
                <ThemedText
                  variant="caption"
                  color={getColor(detailColor)}
                  numberOfLines={detailLineCount}
                >
                  {detail}
                </ThemedText>
              )}
            </View>
            {Boolean(value) && (
              <ThemedText
                variant="metadata"
                color={getColor('secondaryText')}
                isTabular
                style={styles.value}
              >
                {value}
              </ThemedText>
            )}
            {renderTrailing?.(isFocused)}
            {trailingIcon && (
              <Icon name={trailingIcon} size={20} color={getColor('secondaryText')} />
            )}
          </>
        );
      }}
    </FocusableView>
  );
};

const useStyles = createStylesHook(({ colors, metrics }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: metrics.rowHeight,
    // The highlight extends past the text, which stays aligned with the page.
    marginHorizontal: -12,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.card,
  },
  focused: { backgroundColor: colors.focus },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));

export default ListRow;
