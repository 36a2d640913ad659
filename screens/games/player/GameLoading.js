import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Illustration from '../../../components/artwork/Illustration';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { BRAND_COLORS } from '../../../styles/colors';

/** Covers the page until the game runs. A TV has no menu button, so this names the keys. */
const GameLoading = ({ isCopying }) => {
  const { t } = useTranslation();
  const { isTv, toDp } = useTheme();

  return (
    <View role="progressbar" style={styles.loading}>
      <Illustration name="games" size={toDp(isTv ? 160 : 120)} />
      <View style={styles.status}>
        <ActivityIndicator color={BRAND_COLORS.coral} />
        <ThemedText variant="subtitle" style={styles.text}>
          {isCopying ? t('gamePlayer.copying') : t('gamePlayer.starting')}
        </ThemedText>
      </View>
      {isTv && <ThemedText color="secondaryText">{t('gamePlayer.menuHint')}</ThemedText>}
    </View>
  );
};

const styles = StyleSheet.create({
  loading: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
    backgroundColor: BRAND_COLORS.black,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flexShrink: 1 },
});

export default GameLoading;
