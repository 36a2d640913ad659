import { View } from 'react-native';

import Artwork from '../../../components/artwork/Artwork';
import Banner from '../../../components/status/Banner';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import HeroTitle from '../HeroTitle';
import PlayButtons from './PlayButtons';

/**
 * The picture, names and play buttons above an album's, a directory's or an artist's list.
 * `artwork` holds Artwork props, and `warning` is the text of a banner.
 */
const CollectionHeader = ({
  artwork,
  isArtworkRound = false,
  title,
  subtitle,
  details,
  warning,
  trackIds,
  isReachable,
  onOpenOptions,
}) => {
  const { isLandscape } = useTheme();
  const styles = useStyles();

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
        <Artwork
          shape="square"
          {...artwork}
          style={[styles.artwork, isArtworkRound && styles.round, !isReachable && styles.dimmed]}
        />
        <View style={styles.texts}>
          <HeroTitle title={title} />
          {Boolean(subtitle) && (
            <ThemedText variant="label" color="bodyText" numberOfLines={2}>
              {subtitle}
            </ThemedText>
          )}
          <ThemedText variant="metadata" color="secondaryText">
            {details}
          </ThemedText>
          {isLandscape && buttons}
        </View>
      </View>
      {!isLandscape && buttons}
      {Boolean(warning) && <Banner icon="alert-circle" text={warning} />}
    </View>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  header: { gap: 16, paddingTop: isTv ? 0 : 6, paddingBottom: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: isTv ? 24 : 16 },
  artwork: { width: isTv ? 152 : 132, aspectRatio: 1, borderRadius: RADII.card },
  round: { borderRadius: RADII.pill },
  dimmed: { opacity: 0.4 },
  texts: { flex: 1, gap: 3 },
  inlineButtons: { marginTop: 10 },
}));

export default CollectionHeader;
