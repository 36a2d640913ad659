// Longer than the media session's wait for a double press.
const SESSION_RESPONSE_TIMEOUT_MS = 400;
// The session acts when a key goes down, and JavaScript hears of it when it comes up.
const KEY_PRESS_DURATION_MS = 600;

/**
 * Android gives a media key to the app and also to the media session, which plays and pauses by
 * itself. So Play/Pause toggles here only if `reportSessionToggle` was not called around that time.
 */
export const createMediaKeyHandler = ({ togglePlayback, ...actionsByKey }) => {
  let sessionToggleMs = -Infinity;
  let toggleTimeout = null;

  const cancelToggle = () => clearTimeout(toggleTimeout);

  return {
    handleKey: (key) => {
      if (key !== 'playPause') {
        actionsByKey[key]?.();
      } else if (Date.now() - sessionToggleMs > KEY_PRESS_DURATION_MS) {
        cancelToggle();
        toggleTimeout = setTimeout(togglePlayback, SESSION_RESPONSE_TIMEOUT_MS);
      }
    },
    reportSessionToggle: () => {
      sessionToggleMs = Date.now();
      cancelToggle();
    },
    cancelToggle,
  };
};
