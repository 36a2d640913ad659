import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { ASPECT_RATIOS, RADII } from '../../styles/metrics';
import { joinDetails } from '../../utils/joinDetails';
import Artwork from '../artwork/Artwork';
import FocusableView from '../focus/FocusableView';
import ProgressBar from '../status/ProgressBar';
import ThemedText from '../ThemedText';
import CardBadge from './CardBadge';
import FocusOutline, { CARD_FOCUS_SCALE } from './FocusOutline';

/**
 * The card of every row and grid; it takes its parent's width. `shape` is a key of ASPECT_RATIOS.
 * A poster shows `title` and `detail` on its tile, and other shapes show them below. Without
 * `artwork` (Artwork props) it is a skeleton, which keeps focus while its data loads.
 * `mark` is `{ icon, label }`, such as the check of a watched film.
 */
const Card = ({
  shape,
  artwork,
  title,
  detail,
  progress = 0,
  mark,
  isUnreachable = false,
  ...focusProps
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPoster = shape === 'poster';
  const warning = isUnreachable ? t('common.driveNotFound') : null;

  return (
    <FocusableView
      label={artwork ? joinDetails(title, detail, mark?.label, warning) : t('common.loading')}
      focusedScale={CARD_FOCUS_SCALE}
      {...focusProps}
    >
      {(isFocused) => (
        <>
          <View
            style={[
              styles.picture,
              isUnreachable && styles.unreachablePicture,
              { aspectRatio: ASPECT_RATIOS[shape] },
            ]}
          >
            {artwork && (
              <Artwork
                shape={shape === 'photo' ? 'landscape' : shape}
                tileTitle={isPoster ? title : undefined}
                tileCaption={detail}
                style={[styles.artwork, isUnreachable && styles.unreachable]}
                {...artwork}
              />
            )}
            {progress > 0 && (
              <ProgressBar
                isOnArtwork
                progress={progress}
                style={[styles.progress, isPoster && styles.posterProgress]}
              />
            )}
            {warning ? (
              <CardBadge icon="alert-circle" text={warning} />
            ) : (
              mark && <CardBadge icon={mark.icon} />
            )}
            {isFocused && <FocusOutline />}
          </View>
          {!isPoster && (
            // A space keeps an empty line's height, so that every card in a row is as tall.
            <View style={styles.captions}>
              <ThemedText variant="cardTitle" numberOfLines={1}>
                {title || ' '}
              </ThemedText>
              <ThemedText variant="caption" color="secondaryText" numberOfLines={1}>
                {detail || ' '}
              </ThemedText>
            </View>
          )}
        </>
      )}
    </FocusableView>
  );
};

const useStyles = createStylesHook(({ colors, isTv }) => ({
  picture: { borderRadius: RADII.card, backgroundColor: colors.surface },
  artwork: { position: 'absolute', inset: 0, borderRadius: RADII.card },
  // Dimmed artwork over a light surface would leave a tile's cream title illegible.
  unreachablePicture: { backgroundColor: BRAND_COLORS.midnight },
  unreachable: { opacity: 0.4 },
  progress: { position: 'absolute', left: 10, right: 10, bottom: 10 },
  posterProgress: { bottom: 6 },
  captions: { paddingTop: isTv ? 10 : 8 },
}));

export default Card;
