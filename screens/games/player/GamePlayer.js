import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import TimerBadge from '../../../components/timers/TimerBadge';
import { useAdapters } from '../../../context/AdaptersContext';
import { useTheme } from '../../../context/ThemeContext';
import { useBackKey } from '../../../hooks/useBackKey';
import { useGamePage } from '../../../hooks/useGamePage';
import { useHasFinishedTimer } from '../../../queries/timerQueries';
import { BRAND_COLORS } from '../../../styles/colors';
import CapturePrompt from '../controllers/CapturePrompt';
import { useControllers } from '../controllers/useControllers';
import GameFailure from './GameFailure';
import GameLoading from './GameLoading';
import KeepAwake from './KeepAwake';
import PauseMenu from './PauseMenu';
import { useGameSession } from './useGameSession';

/** While the game runs, the page is the only focusable view, so that it gets every key. */
const GamePlayer = ({ gameId, slot, onRelaunch, onExit }) => {
  const { GameView } = useAdapters();
  const { isLandscapePhone } = useTheme();
  const page = useGamePage();
  const session = useGameSession({ page, gameId, slot });
  const { status, error, isPaused, game, controllerSettings } = useStore(session.store);
  const controllers = useControllers(page, controllerSettings);
  const hasFinishedTimer = useHasFinishedTimer();
  const { requestFocus } = page;
  const isRunning = status === 'running';
  const isPlaying = isRunning && !isPaused;

  useBackKey(session.pauseByBackKey, isPlaying);

  useEffect(() => {
    if (isPlaying && hasFinishedTimer) session.pause();
  }, [isPlaying, hasFinishedTimer, session]);

  useEffect(() => {
    if (isPlaying) requestFocus();
  }, [isPlaying, requestFocus]);

  if (status === 'failed') {
    return (
      <GameFailure
        gameId={gameId}
        slot={slot}
        error={error}
        hasStarted={Boolean(game)}
        onRelaunch={onRelaunch}
        onExit={onExit}
      />
    );
  }

  return (
    <View style={styles.player}>
      <GameView {...page.viewProps} style={styles.page} />
      {!(isRunning && isPaused) && <KeepAwake />}
      {!isRunning && <GameLoading isCopying={status === 'copying'} />}
      <TimerBadge style={isLandscapePhone && styles.centredBadge} />
      {/* The window that opens last is on top, so the menu would cover the timer's alert. */}
      {isRunning && isPaused && !hasFinishedTimer && (
        <PauseMenu session={session} controllers={controllers} onExit={onExit} />
      )}
      {controllers.isCapturing && (
        <CapturePrompt capture={controllers.capture} onCancel={controllers.cancelCapture} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: BRAND_COLORS.black },
  page: { flex: 1 },
  // The touch gamepad's shoulder buttons take the corners.
  centredBadge: { right: 'auto', alignSelf: 'center', marginTop: 0 },
});

export default GamePlayer;
