import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Artwork from '../../../components/artwork/Artwork';
import { getTrackArtwork } from '../../../components/audio/describeAudio';
import Banner from '../../../components/status/Banner';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { formatDuration } from '../../../utils/formatTime';
import { joinDetails } from '../../../utils/joinDetails';
import { getUnreachableText } from '../../../utils/getUnreachableText';
import PlayButtons from './PlayButtons';

const TrackListHeader = ({ trackList, onOpenOptions }) => {
  const { t } = useTranslation();
  const { isLandscape } = useTheme();
  const styles = useStyles();
  const { title, subtitle, year, trackIds, durationSec, isReachable } = trackList;

  const buttons = (
    <PlayButtons
      title={title}
      trackIds={trackIds}
      isDisabled={!isReachable}
      style={isLandscape && styles.inlineButtons}
      onOpenOptions={onOpenOptions}
    />
  );

  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <Artwork shape="square" {...getTrackArtwork(trackList)} style={styles.cover} />
        <View style={styles.texts}>
          <ThemedText role="heading" variant="hero" numberOfLines={isLandscape ? 1 : 3}>
            {title}
          </ThemedText>
          {Boolean(subtitle) && (
            <ThemedText variant="label" color="bodyText" numberOfLines={2}>
              {subtitle}
            </ThemedText>
          )}
          <ThemedText variant="metadata" color="secondaryText">
            {joinDetails(
              year,
              t('music.trackCount', { count: trackIds.length }),
              durationSec && formatDuration(durationSec),
            )}
          </ThemedText>
          {isLandscape && buttons}
        </View>
      </View>
      {!isLandscape && buttons}
      {!isReachable && <Banner icon="alert-circle" text={getUnreachableText(trackList)} />}
    </View>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  header: { gap: 16, paddingTop: isTv ? 0 : 6, paddingBottom: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: isTv ? 24 : 16 },
  cover: { width: isTv ? 152 : 132, aspectRatio: 1, borderRadius: RADII.card },
  texts: { flex: 1, gap: 3 },
  inlineButtons: { marginTop: 10 },
}));

export default TrackListHeader;
