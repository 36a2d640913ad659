import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import QrCode from '../../../components/QrCode';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { useToast } from '../../../hooks/useToast';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';

const KEY_PAGE_ADDRESS = 'themoviedb.org/settings/api';
const KEY_PAGE_URL = `https://www.${KEY_PAGE_ADDRESS}`;

/** Where to get a key, as text and a QR code. Only a phone opens it: many TVs have no browser. */
const KeyHelp = ({ style }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const { showError } = useToast();
  const styles = useStyles();

  return (
    <View style={[styles.panel, style]}>
      <ThemedText role="heading" variant="heading" style={styles.text}>
        {t('keys.helpHeading')}
      </ThemedText>
      <ThemedText variant="metadata" color="secondaryText" style={styles.text}>
        {t('keys.helpMessage')}
      </ThemedText>
      <QrCode text={KEY_PAGE_URL} label={t('keys.qrLabel')} size={124} />
      <ThemedText variant="button" selectable={!isTv} style={styles.text}>
        {KEY_PAGE_ADDRESS}
      </ThemedText>
      {isTv ? (
        <ThemedText variant="caption" color="secondaryText" style={styles.text}>
          {t('keys.helpTip')}
        </ThemedText>
      ) : (
        <PillButton
          label={t('keys.openPage')}
          icon="open-outline"
          onPress={() => Linking.openURL(KEY_PAGE_URL).catch(showError)}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: 12,
    padding: 20,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  text: { textAlign: 'center' },
}));

export default KeyHelp;
