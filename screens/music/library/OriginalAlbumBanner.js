import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Artwork from '../../../components/artwork/Artwork';
import { getTrackArtwork } from '../../../components/audio/describeAudio';
import FocusableView from '../../../components/focus/FocusableView';
import FocusGroup from '../../../components/focus/FocusGroup';
import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { ROUTES } from '../../../navigation/routeNames';
import { ORIGINAL_TRACK_LIST } from '../../../services/music/loadTrackList';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { formatDuration } from '../../../utils/formatTime';
import { joinDetails } from '../../../utils/joinDetails';

const OriginalAlbumBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { albumId, title, subtitle, trackIds, durationSec } = ORIGINAL_TRACK_LIST;
  const details = joinDetails(
    subtitle,
    t('music.trackCount', { count: trackIds.length }),
    formatDuration(durationSec),
  );

  return (
    <FocusGroup>
      <FocusableView
        label={joinDetails(title, t('audio.originalMusic'), details)}
        isPreferred
        style={styles.banner}
        focusedStyle={styles.focused}
        onPress={() => navigation.navigate(ROUTES.trackList, { albumId })}
      >
        {(isFocused) => {
          const getColor = (restingColor) => (isFocused ? 'onFocus' : restingColor);
          return (
            <>
              <Artwork {...getTrackArtwork(ORIGINAL_TRACK_LIST)} style={styles.cover} />
              <View style={styles.texts}>
                <ThemedText variant="badge" color={getColor('accentText')} style={styles.eyebrow}>
                  {t('audio.originalMusic')}
                </ThemedText>
                <ThemedText variant="subtitle" color={getColor('text')}>
                  {title}
                </ThemedText>
                <ThemedText variant="caption" color={getColor('secondaryText')}>
                  {details}
                </ThemedText>
              </View>
              <Icon name="chevron-forward" size={20} color={getColor('secondaryText')} />
            </>
          );
        }}
      </FocusableView>
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: 12,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  focused: { backgroundColor: colors.focus },
  cover: { width: 72, height: 72, borderRadius: RADII.small },
  texts: { flex: 1, gap: 2 },
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.8 },
}));

export default OriginalAlbumBanner;
