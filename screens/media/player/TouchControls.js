import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import IconButton from '../../../components/controls/IconButton';
import { SEEK_STEP_SEC } from '../../../components/controls/SeekBar';
import BackButton from '../../../components/layout/BackButton';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { applyOpacity, BRAND_COLORS } from '../../../styles/colors';
import { createStylesHook } from '../../../styles/createStylesHook';
import PlayerTitle from './PlayerTitle';
import Timeline from './Timeline';

const SCRIM_COLORS = [0.8, 0.25, 0.25, 0.85].map((opacity) =>
  applyOpacity(BRAND_COLORS.black, opacity),
);

/** `controls` comes from useControlsVisibility. Taps between the buttons reach the picture. */
const TouchControls = ({ session, item, controls, onSeekBy, onOpenMenu, onPlayNext }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const padding = usePagePadding();
  const isPaused = useStore(session.store, (state) => state.isPaused);

  const seekTo = (positionSec) => {
    session.seekTo(positionSec);
    controls.show();
  };

  return (
    <>
      <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.3, 0.65, 1]} style={styles.scrim} />
      <View
        style={[
          styles.controls,
          padding.horizontal,
          { paddingTop: padding.top, paddingBottom: padding.bottom },
        ]}
      >
        <View style={styles.header}>
          <BackButton />
          <PlayerTitle item={item} variant="heading" />
          {onPlayNext && (
            <IconButton
              icon="play-skip-forward-outline"
              label={t('player.nextEpisode')}
              onPress={onPlayNext}
            />
          )}
          <IconButton
            icon="chatbox-ellipses-outline"
            label={t('player.menu')}
            onPress={onOpenMenu}
          />
        </View>
        <View style={styles.transport}>
          <IconButton
            icon="play-back"
            label={t('player.seekBack', { seconds: SEEK_STEP_SEC })}
            style={styles.seekButton}
            onPress={() => onSeekBy(-SEEK_STEP_SEC)}
          />
          <IconButton
            variant="primary"
            icon={isPaused ? 'play' : 'pause'}
            iconSize={34}
            label={isPaused ? t('player.play') : t('player.pause')}
            style={styles.playButton}
            onPress={session.togglePause}
          />
          <IconButton
            icon="play-forward"
            label={t('player.seekForward', { seconds: SEEK_STEP_SEC })}
            style={styles.seekButton}
            onPress={() => onSeekBy(SEEK_STEP_SEC)}
          />
        </View>
        <View style={styles.timeline}>
          <Timeline session={session} onSeek={seekTo} onDragStart={controls.showWhileDragging} />
        </View>
      </View>
    </>
  );
};

const useStyles = createStylesHook(() => ({
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  controls: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, pointerEvents: 'box-none' },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 36,
    pointerEvents: 'box-none',
  },
  seekButton: { width: 56, height: 56, backgroundColor: BRAND_COLORS.badge },
  playButton: { width: 72, height: 72 },
  timeline: { paddingHorizontal: 12 },
}));

export default TouchControls;
