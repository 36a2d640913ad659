import { useTranslation } from 'react-i18next';

import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import { joinDetails } from '../../utils/joinDetails';
import Artwork from '../artwork/Artwork';
import FocusableView from '../focus/FocusableView';
import Icon from '../Icon';
import ThemedText from '../ThemedText';
import { useNowPlaying, useOpenNowPlaying } from './useNowPlaying';

/** Leads to Now Playing from a TV's status bar while a track or a station is loaded. */
const NowPlayingChip = () => {
  const { t } = useTranslation();
  const nowPlaying = useNowPlaying();
  const openNowPlaying = useOpenNowPlaying();
  const styles = useStyles();

  return (
    nowPlaying && (
      <FocusableView
        label={joinDetails(t('audio.nowPlaying'), nowPlaying.title, nowPlaying.detail)}
        isLastResort
        style={styles.chip}
        focusedStyle={styles.focused}
        onPress={openNowPlaying}
      >
        {(isFocused) => (
          <>
            <Artwork shape="square" style={styles.artwork} {...nowPlaying.artwork} />
            <ThemedText
              variant="cardTitle"
              color={isFocused ? 'onFocus' : 'text'}
              numberOfLines={1}
              style={styles.title}
            >
              {nowPlaying.title}
            </ThemedText>
            <Icon
              name={nowPlaying.isPaused ? 'pause' : 'stats-chart'}
              size={13}
              color={isFocused ? 'onFocus' : 'accent'}
            />
          </>
        )}
      </FocusableView>
    )
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  // As tall as the status bar, so that nothing moves when it appears.
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: 28,
    paddingLeft: 3,
    paddingRight: 12,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.navy,
  },
  focused: { backgroundColor: colors.focus },
  artwork: { width: 22, height: 22, borderRadius: RADII.pill },
  title: { maxWidth: 150 },
}));

export default NowPlayingChip;
