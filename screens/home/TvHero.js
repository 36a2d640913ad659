import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Backdrop from '../../components/artwork/Backdrop';
import DetailsLine from '../../components/layout/DetailsLine';
import TvStatusBar from '../../components/layout/TvStatusBar';
import ThemedText from '../../components/ThemedText';
import { MINUTE_MS, useNow } from '../../hooks/useNow';
import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';

// Passing over cards must not decode a backdrop for each.
const FOCUS_REST_MS = 300;

const useRestingPosition = (focusStore) => {
  const [position, setPosition] = useState(null);

  useEffect(() => {
    let timeout;
    const unsubscribe = focusStore.subscribe((state) => {
      clearTimeout(timeout);
      timeout = setTimeout(() => setPosition(state.position), FOCUS_REST_MS);
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [focusStore]);

  return position;
};

/** The backdrop and description of the card on which focus rests. */
const TvHero = ({ rows, focusStore }) => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const styles = useStyles();
  const nowMs = useNow(MINUTE_MS);
  const position = useRestingPosition(focusStore);

  const focusedRow = rows.find(({ title }) => title === position?.rowTitle);
  const { hero, card } = focusedRow?.entries[position.index] ?? rows[0].entries[0];
  const highlight = card.isUnreachable ? t('common.driveNotFound') : hero.getHighlight?.(nowMs);

  return (
    <>
      <Backdrop artwork={hero.artwork} />
      <View style={[styles.hero, padding.horizontal]}>
        <TvStatusBar style={styles.statusBar} />
        <View style={styles.texts}>
          <ThemedText variant="hero" numberOfLines={hero.overview ? 1 : 2}>
            {hero.title}
          </ThemedText>
          <DetailsLine text={hero.details} highlight={highlight} />
          {Boolean(hero.overview) && (
            <ThemedText color="bodyText" numberOfLines={3} style={styles.overview}>
              {hero.overview}
            </ThemedText>
          )}
        </View>
      </View>
    </>
  );
};

const useStyles = createStylesHook(({ metrics }) => ({
  hero: { height: 244, paddingTop: metrics.verticalMargin },
  statusBar: { justifyContent: 'flex-end' },
  texts: { flex: 1, justifyContent: 'center', gap: 6, width: 500, paddingBottom: 14 },
  overview: { width: 420 },
}));

export default TvHero;
