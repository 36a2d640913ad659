import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { getErrorText } from '../../../utils/getErrorText';

/** The outcome of a finished test, which succeeded unless it has an `error`. */
const KeyTestResult = ({ error }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  const getTexts = () => {
    if (!error) {
      return { title: t('keys.valid'), hint: t('keys.validHint') };
    }
    return error.reason === 'rejected'
      ? { title: t('keys.rejected'), hint: t('keys.rejectedHint') }
      : { title: getErrorText(error) };
  };
  const { title, hint } = getTexts();

  return (
    <View role="alert" accessible aria-live="polite" style={styles.result}>
      <Icon
        name={error ? 'alert-circle' : 'checkmark-circle'}
        color={error ? 'warningText' : 'successText'}
      />
      <View style={styles.texts}>
        <ThemedText variant="button" color={error ? 'warningText' : 'text'}>
          {title}
        </ThemedText>
        {Boolean(hint) && (
          <ThemedText variant="caption" color="secondaryText">
            {hint}
          </ThemedText>
        )}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
}));

export default KeyTestResult;
