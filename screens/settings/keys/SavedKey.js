import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../styles/metrics';

const MASK = '•'.repeat(16);

const SavedKey = ({ suffix }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible aria-label={t('keys.savedLabel', { suffix })} style={styles.field}>
      <ThemedText variant="metadata" color="secondaryText">
        {t('keys.saved')}
      </ThemedText>
      <View style={styles.frame}>
        <Icon name="lock-closed" size={18} color="secondaryText" />
        <ThemedText variant="label">{MASK + suffix}</ThemedText>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isTv }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: isTv ? 44 : MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));

export default SavedKey;
