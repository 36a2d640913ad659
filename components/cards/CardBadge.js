import { View } from 'react-native';

import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

/** An amber label at the top of a card, or with only `icon`, a round mark at its top right. */
const CardBadge = ({ icon, text }) => {
  const styles = useStyles();

  return text ? (
    <View style={[styles.badge, styles.warning]}>
      <Icon name={icon} size={12} color="onWarning" />
      <ThemedText variant="badge" color="onWarning" numberOfLines={2} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  ) : (
    <View style={[styles.badge, styles.mark]}>
      <Icon name={icon} size={14} color={BRAND_COLORS.cream} />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  badge: { position: 'absolute', top: 7, flexDirection: 'row', alignItems: 'center' },
  warning: {
    left: 5,
    maxWidth: '92%',
    gap: 2,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.warning,
  },
  text: { flexShrink: 1, fontSize: 11, lineHeight: 14 },
  mark: { right: 7, padding: 4, borderRadius: RADII.pill, backgroundColor: BRAND_COLORS.badge },
}));

export default CardBadge;
