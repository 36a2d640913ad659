import { View } from 'react-native';

import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import Artwork from '../artwork/Artwork';
import Backdrop from '../artwork/Backdrop';
import IconButton from '../controls/IconButton';
import PillButton from '../controls/PillButton';
import FocusGroup from '../focus/FocusGroup';
import FocusScrollView from '../focus/FocusScrollView';
import ThemedText from '../ThemedText';
import DetailsLine from './DetailsLine';
import Screen from './Screen';
import TvStatusBar from './TvStatusBar';

const TvDetailLayout = ({
  poster,
  backdrop,
  title,
  details,
  highlight,
  overview,
  notice,
  actions,
  children,
}) => {
  const padding = usePagePadding();
  const styles = useStyles();
  // With nothing below it, the summary has the whole screen.
  const isSpacious = !children;

  return (
    <Screen background={<Backdrop artwork={backdrop} />}>
      <TvStatusBar style={[styles.statusBar, padding.horizontal]} />
      <FocusScrollView
        contentContainerStyle={[styles.content, isSpacious && styles.spaciousContent]}
      >
        <FocusGroup scrollSnapAlign="start" style={[styles.summary, padding.horizontal]}>
          <Artwork
            shape="poster"
            style={[styles.poster, isSpacious && styles.spaciousPoster]}
            {...poster}
          />
          <View style={styles.texts}>
            <ThemedText role="heading" variant="hero" numberOfLines={2} style={styles.title}>
              {title}
            </ThemedText>
            <View style={styles.details}>
              <DetailsLine text={details} highlight={highlight} />
            </View>
            {Boolean(overview) && (
              <ThemedText
                color="bodyText"
                numberOfLines={isSpacious ? 6 : 3}
                style={styles.overview}
              >
                {overview}
              </ThemedText>
            )}
            <View style={styles.notice}>{notice}</View>
            <View style={styles.actions}>
              {actions.map(({ key, isIconOnly, isInFooter, ...buttonProps }, index) =>
                isIconOnly ? (
                  <IconButton
                    key={key}
                    variant="filled"
                    iconSize={20}
                    style={styles.opaqueButton}
                    {...buttonProps}
                  />
                ) : (
                  <PillButton
                    key={key}
                    variant={index === 0 ? 'primary' : 'secondary'}
                    isPreferred={index === 0}
                    style={index > 0 && styles.opaqueButton}
                    {...buttonProps}
                  />
                ),
              )}
            </View>
          </View>
        </FocusGroup>
        {children}
      </FocusScrollView>
    </Screen>
  );
};

const useStyles = createStylesHook(({ colors, metrics }) => ({
  statusBar: { justifyContent: 'flex-end', marginTop: metrics.verticalMargin },
  content: { flexGrow: 1, paddingBottom: 16 },
  spaciousContent: { justifyContent: 'center', paddingBottom: 56 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 24, paddingBottom: 36 },
  poster: { width: 132, height: 198, borderRadius: RADII.card },
  spaciousPoster: { width: 200, height: 300, borderRadius: RADII.large },
  texts: { flex: 1, gap: 6 },
  title: { maxWidth: 500 },
  details: { maxWidth: 460 },
  overview: { maxWidth: 460 },
  notice: { alignItems: 'flex-start', maxWidth: 520 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 4 },
  // A bright backdrop would show through the usual translucent fill.
  opaqueButton: { backgroundColor: colors.opaqueControl },
}));

export default TvDetailLayout;
