import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import QrCode from '../../../components/QrCode';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { CORE_DOWNLOAD_URL } from '../../../services/games/cores/publishedCores';
import { createStylesHook } from '../../../styles/createStylesHook';

// Zero-width spaces let it wrap between words. A phone's text can be copied, so it stays exact.
const WRAPPABLE_URL = CORE_DOWNLOAD_URL.replaceAll('/', '/\u200b');

const CoreHelp = () => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.help}>
      <ThemedText role="heading" variant="heading">
        {t('cores.helpTitle')}
      </ThemedText>
      <ThemedText color="bodyText">{t('cores.helpMessage')}</ThemedText>
      <ThemedText role="heading" variant="heading" style={styles.laterHeading}>
        {t('cores.downloadTitle')}
      </ThemedText>
      <ThemedText color="bodyText">{t('cores.downloadMessage')}</ThemedText>
      <View style={styles.download}>
        <QrCode text={CORE_DOWNLOAD_URL} label={t('cores.qrLabel')} size={88} />
        <ThemedText variant="metadata" color="secondaryText" selectable={!isTv} style={styles.url}>
          {isTv ? WRAPPABLE_URL : CORE_DOWNLOAD_URL}
        </ThemedText>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ isLandscape }) => ({
  help: { flex: isLandscape ? 1 : undefined, gap: 4 },
  laterHeading: { marginTop: 10 },
  download: { flexDirection: 'row', alignItems: 'center', gap: 16, marginTop: 10 },
  url: { flex: 1, minWidth: 0 },
}));

export default CoreHelp;
