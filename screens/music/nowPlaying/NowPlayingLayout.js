import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Artwork from '../../../components/artwork/Artwork';
import BackButton from '../../../components/layout/BackButton';
import PageScrollView from '../../../components/layout/PageScrollView';
import Screen from '../../../components/layout/Screen';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { applyOpacity, BRAND_COLORS } from '../../../styles/colors';
import { createStylesHook } from '../../../styles/createStylesHook';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../styles/metrics';
import { getTilePalette, TILE_PALETTES } from '../../../styles/tilePalettes';
import NowPlayingPanel from './NowPlayingPanel';

const TV_COVER_SIZE = 290;
// The height that the header, the text and the controls need, apart from the cover.
const PHONE_RESERVED_HEIGHTS = { portrait: 440, landscape: 130 };
const MINIMUM_COVER_SIZE = 140;
const ORIGINAL_COVER_PALETTE = TILE_PALETTES[6];
// The tint is faint where the text starts, so that coral text keeps its contrast on any palette.
const TINT_OPACITIES = [0.6, 0.34, 0.17, 0.06, 0];
const TINT_LOCATIONS = [0, 0.22, 0.42, 0.64, 0.9];

/** The colours of a user's own cover are unknown, so it gets the neutral tint. */
const getTintColor = ({ track, artwork }) => {
  if (track?.isOriginal) {
    return ORIGINAL_COVER_PALETTE.midground;
  }
  return artwork.image ? BRAND_COLORS.navy : getTilePalette(artwork.seed).midground;
};

/** The cover above the controls in a portrait window, and beside them in a landscape one. */
const NowPlayingLayout = ({ nowPlaying }) => {
  const { t } = useTranslation();
  const { isTv, isLandscape } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();

  const background = (
    <LinearGradient
      colors={TINT_OPACITIES.map((opacity) => applyOpacity(getTintColor(nowPlaying), opacity))}
      locations={TINT_LOCATIONS}
      start={{ x: 0, y: 0 }}
      end={isLandscape ? { x: 1, y: 0 } : { x: 0, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <Screen background={background} hasMiniPlayer={false}>
      <View style={[styles.header, padding.horizontal, { paddingTop: padding.top }]}>
        {!isTv && (
          <>
            <BackButton icon="chevron-down" />
            <ThemedText variant="heading" style={styles.title}>
              {t('audio.nowPlaying')}
            </ThemedText>
          </>
        )}
      </View>
      <PageScrollView contentStyle={styles.content}>
        <Artwork shape="square" style={styles.cover} {...nowPlaying.artwork} />
        <NowPlayingPanel nowPlaying={nowPlaying} style={styles.panel} />
      </PageScrollView>
    </Screen>
  );
};

const getCoverSize = ({ isTv, isLandscape, window }) => {
  if (isTv) {
    return TV_COVER_SIZE;
  }
  const fittingSize = isLandscape
    ? Math.min(window.height - PHONE_RESERVED_HEIGHTS.landscape, window.width / 3)
    : Math.min(window.height - PHONE_RESERVED_HEIGHTS.portrait, window.width - 48);
  return Math.max(MINIMUM_COVER_SIZE, fittingSize);
};

const useStyles = createStylesHook((theme) => ({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -12 },
  title: { flex: 1, marginRight: MINIMUM_TOUCH_SIZE, textAlign: 'center' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    ...(theme.isLandscape
      ? { flexDirection: 'row', gap: theme.isTv ? 44 : 24 }
      : { justifyContent: 'space-evenly', gap: 12 }),
  },
  cover: {
    width: getCoverSize(theme),
    height: getCoverSize(theme),
    marginLeft: theme.isTv ? 24 : 0,
    borderRadius: RADII.large,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.45)',
  },
  panel: theme.isLandscape
    ? { flex: 1, marginRight: theme.isTv ? 24 : 0 }
    : { alignSelf: 'stretch', paddingHorizontal: 8 },
}));

export default NowPlayingLayout;
