import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { applyOpacity, BRAND_COLORS } from '../../../styles/colors';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import PlayerTitle from './PlayerTitle';
import Timeline from './Timeline';

const SCRIM_COLORS = [0, 0.7, 0.9].map((opacity) => applyOpacity(BRAND_COLORS.black, opacity));

/** Shows what the remote does. Nothing here takes focus; the cream button stands for OK. */
const TvControls = ({ session, item }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPaused = useStore(session.store, (state) => state.isPaused);

  return (
    <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.45, 1]} style={styles.panel}>
      <View style={styles.heading}>
        <View style={styles.okButton}>
          <Icon name={isPaused ? 'play' : 'pause'} size={24} color="onFocus" />
        </View>
        <PlayerTitle item={item} variant="title" />
        <View style={styles.hint}>
          <Icon name="chevron-up" size={18} />
          <ThemedText variant="cardTitle">{t('player.menu')}</ThemedText>
        </View>
      </View>
      <Timeline session={session} />
    </LinearGradient>
  );
};

const useStyles = createStylesHook(({ colors, metrics }) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: 10,
    paddingTop: 84,
    paddingHorizontal: metrics.margin,
    paddingBottom: metrics.verticalMargin,
    pointerEvents: 'none',
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  okButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: RADII.pill,
    backgroundColor: colors.focus,
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: metrics.chipHeight,
    paddingLeft: 12,
    paddingRight: 16,
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
}));

export default TvControls;
