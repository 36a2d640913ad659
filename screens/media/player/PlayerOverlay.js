import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SEEK_STEP_SEC } from '../../../components/controls/SeekBar';
import FocusableView from '../../../components/focus/FocusableView';
import LoadingView from '../../../components/status/LoadingView';
import { useTheme } from '../../../context/ThemeContext';
import { useBackKey } from '../../../hooks/useBackKey';
import { useRemoteKeys } from '../../../hooks/useRemoteKeys';
import DirectionKeys from './DirectionKeys';
import DoubleTapZone from './DoubleTapZone';
import PlayerMenu from './PlayerMenu';
import SubtitleText from './SubtitleText';
import TouchControls from './TouchControls';
import TvControls from './TvControls';
import { useControlsVisibility } from './useControlsVisibility';

/** Everything above the picture: subtitles, controls, the menu, and the keys and taps for them. */
const PlayerOverlay = ({ session, item, onPlayNext, onLeave }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const isPaused = useStore(session.store, (state) => state.isPaused);
  const isBuffering = useStore(session.store, (state) => state.isBuffering);
  const controls = useControlsVisibility(session);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const openMenu = () => {
    controls.hide();
    setIsMenuOpen(true);
  };

  const seekBy = (offsetSec) => {
    session.seekBy(offsetSec);
    controls.show();
  };

  const mediaKeyActions = {
    playPause: session.handlePlayPauseKey,
    play: session.play,
    pause: session.pause,
    rewind: () => seekBy(-SEEK_STEP_SEC),
    fastForward: () => seekBy(SEEK_STEP_SEC),
    previous: () => seekBy(-Infinity),
    next: onPlayNext,
    stop: onLeave,
    menu: openMenu,
    info: controls.toggle,
  };
  useRemoteKeys(({ key }) => mediaKeyActions[key]?.());
  useBackKey(controls.hide, controls.isVisible);

  const pauseLabel = isPaused ? t('player.play') : t('player.pause');
  const controlsLabel = controls.isVisible ? t('player.hideControls') : t('player.showControls');

  return (
    <>
      {/* Android sends keys only while a view has focus. A dialog takes the D-pad with the focus. */}
      <FocusableView
        isPreferred
        label={isTv ? pauseLabel : controlsLabel}
        pressedScale={1}
        style={styles.picture}
        onPress={isTv ? session.togglePause : controls.toggle}
      >
        {(isFocused) =>
          isFocused && (
            <DirectionKeys session={session} onShowControls={controls.show} onOpenMenu={openMenu} />
          )
        }
      </FocusableView>
      {!isTv && (
        <>
          <DoubleTapZone direction={-1} onSeek={session.seekBy} onTap={controls.toggle} />
          <DoubleTapZone direction={1} onSeek={session.seekBy} onTap={controls.toggle} />
        </>
      )}
      {controls.isVisible && isTv && <TvControls session={session} item={item} />}
      {controls.isVisible && !isTv && (
        <TouchControls
          session={session}
          item={item}
          controls={controls}
          onSeekBy={seekBy}
          onOpenMenu={openMenu}
          onPlayNext={onPlayNext}
        />
      )}
      <SubtitleText session={session} isRaised={controls.isVisible} isMenuOpen={isMenuOpen} />
      {isBuffering && (isTv || !controls.isVisible) && (
        <View style={styles.spinner}>
          <LoadingView />
        </View>
      )}
      {isMenuOpen && (
        <PlayerMenu
          session={session}
          onPlayNext={onPlayNext}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0 },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

export default PlayerOverlay;
