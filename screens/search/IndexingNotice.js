import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import ThemedText from '../../components/ThemedText';
import { useTheme } from '../../context/ThemeContext';
import { createStylesHook } from '../../styles/createStylesHook';

/** Explains the wait of a search that starts before the background indexing has ended. */
const IndexingNotice = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.notice}>
      <ActivityIndicator size="large" color={colors.accent} />
      <ThemedText color="secondaryText" style={styles.text}>
        {t('search.indexing')}
      </ThemedText>
    </View>
  );
};

const useStyles = createStylesHook(() => ({
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 20 },
  text: { textAlign: 'center' },
}));

export default IndexingNotice;
