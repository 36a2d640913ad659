import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import GeneratedTile from '../../components/artwork/GeneratedTile';
import PillButton from '../../components/controls/PillButton';
import ThemedText from '../../components/ThemedText';
import { useTheme } from '../../context/ThemeContext';
import { ROUTES } from '../../navigation/routeNames';
import { applyOpacity, BRAND_COLORS, DARK_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import { TILE_PALETTES } from '../../styles/tilePalettes';

const [SUNSET_PALETTE] = TILE_PALETTES;

const WelcomeCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTv, isLandscape } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <View style={styles.picture}>
        <GeneratedTile
          shape="landscape"
          scene="mountains"
          palette={SUNSET_PALETTE}
          style={StyleSheet.absoluteFill}
        />
        {isLandscape && (
          <LinearGradient
            colors={[DARK_COLORS.surface, applyOpacity(DARK_COLORS.surface, 0)]}
            locations={[0.01, 0.55]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.scrim}
          />
        )}
      </View>
      <View style={styles.texts}>
        <ThemedText role="heading" variant="title" color={BRAND_COLORS.cream}>
          {isTv ? t('home.welcomeTitle') : t('home.welcomeTitlePhone')}
        </ThemedText>
        <ThemedText color={BRAND_COLORS.mutedCream}>{t('home.welcomeMessage')}</ThemedText>
        <PillButton
          label={t('sources.video.add')}
          icon="folder"
          variant="primary"
          isPreferred
          style={styles.button}
          onPress={() => navigation.navigate(ROUTES.sources, { kind: 'video', isAdding: true })}
        />
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ isLandscape, isTv }) => ({
  card: {
    justifyContent: isLandscape ? 'center' : 'flex-end',
    minHeight: isTv ? 236 : 0,
    // Keeps large text below the picture.
    paddingTop: isLandscape ? 0 : 146,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
    backgroundColor: isLandscape ? DARK_COLORS.surface : SUNSET_PALETTE.foreground,
  },
  picture: {
    position: 'absolute',
    top: 0,
    right: 0,
    ...(isLandscape ? { bottom: 0, width: '64%' } : { left: 0, height: 220 }),
  },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: -1 },
  texts: { alignItems: 'flex-start', gap: 8, maxWidth: 400, padding: isTv ? 32 : 20 },
  button: { marginTop: 12, paddingHorizontal: 22 },
}));

export default WelcomeCard;
