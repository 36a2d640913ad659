const FADE_DURATION_MS = 30_000;

/**
 * JavaScript timers stop on a locked phone, so this stores a deadline, and `checkDeadline` compares it
 * with the clock at each status from the player.
 */
export const createSleepTimer = ({ audio, playbackStore, onExpire }) => {
  const getRemainingMs = () => (playbackStore.getState().sleepDeadlineMs ?? Infinity) - Date.now();

  /** Null turns the timer off. */
  const setDuration = (durationMs) => {
    playbackStore.setState({ sleepDeadlineMs: durationMs && Date.now() + durationMs });
    audio.setVolume(1);
  };

  // A deadline that passed during a pause must not stop what the listener starts afterwards.
  playbackStore.subscribe(({ status }, previousState) => {
    if (previousState.status === 'paused' && status !== 'paused' && getRemainingMs() <= 0) {
      setDuration(null);
    }
  });

  const checkDeadline = () => {
    const remainingMs = getRemainingMs();
    if (remainingMs <= 0) {
      onExpire();
      setDuration(null);
    } else if (remainingMs < FADE_DURATION_MS) {
      // Loudness is not linear in amplitude; the square sounds like an even fade.
      audio.setVolume((remainingMs / FADE_DURATION_MS) ** 2);
    }
  };

  return { setDuration, checkDeadline };
};
