import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabScreen } from '../../context/ScreenContext';
import { useServices } from '../../context/ServicesContext';
import { DarkThemeProvider, useTheme } from '../../context/ThemeContext';
import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import { joinDetails } from '../../utils/joinDetails';
import Thumbnail from '../artwork/Thumbnail';
import IconButton from '../controls/IconButton';
import FocusableView from '../focus/FocusableView';
import ThemedText from '../ThemedText';
import PlayPauseButton from './PlayPauseButton';
import TrackProgressLine from './TrackProgressLine';
import { useNowPlaying, useOpenNowPlaying } from './useNowPlaying';

/** The bar at the bottom of a phone's screens while a track or a station is loaded. */
const MiniPlayer = ({ isAboveFooter }) => {
  const { t } = useTranslation();
  const { audio } = useServices();
  const { isLandscape } = useTheme();
  const nowPlaying = useNowPlaying();
  const openNowPlaying = useOpenNowPlaying();
  const insets = useSafeAreaInsets();
  const isAboveBar = useIsTabScreen() || isAboveFooter;
  const styles = useStyles();

  // Two bars would leave a landscape window no room for its content.
  if (!nowPlaying || (isLandscape && isAboveFooter)) {
    return null;
  }
  const { title, detail, artwork, track } = nowPlaying;
  const insetStyle = {
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: isAboveBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.container, insetStyle]}>
      <DarkThemeProvider>
        <View style={styles.bar}>
          <FocusableView
            label={joinDetails(t('audio.nowPlaying'), title, detail)}
            style={styles.summary}
            focusedStyle={styles.focusedSummary}
            onPress={openNowPlaying}
          >
            <Thumbnail {...artwork} />
            <View style={styles.texts}>
              <ThemedText variant="button" numberOfLines={1}>
                {title}
              </ThemedText>
              <ThemedText variant="caption" color="bodyText" numberOfLines={1}>
                {detail}
              </ThemedText>
            </View>
          </FocusableView>
          <PlayPauseButton />
          <IconButton
            icon={track ? 'play-skip-forward' : 'stop'}
            iconSize={22}
            label={track ? t('audio.next') : t('audio.stop')}
            onPress={track ? audio.skipToNext : audio.stopPlayback}
          />
          {track && <TrackProgressLine style={styles.progress} />}
        </View>
      </DarkThemeProvider>
    </View>
  );
};

const useStyles = createStylesHook(({ isLandscape }) => ({
  container: { marginTop: 'auto', paddingHorizontal: 8, paddingTop: 4, paddingBottom: 6 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: RADII.large,
    backgroundColor: BRAND_COLORS.navy,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: isLandscape ? 4 : 8,
    borderRadius: RADII.large,
  },
  focusedSummary: { backgroundColor: BRAND_COLORS.midnight },
  texts: { flex: 1 },
  progress: { position: 'absolute', left: 16, right: 16, bottom: 2, height: 2 },
}));

export default MiniPlayer;
