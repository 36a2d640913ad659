import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

const HIDE_DELAY_MS = 4000;

/** The controls show at the start and after each action, and stay while paused or seeking. */
export const useControlsVisibility = (session) => {
  // Each new object restarts the delay. Null while the controls are hidden.
  const [showing, setShowing] = useState({ isDragging: false });
  const isHeld = useStore(
    session.store,
    (state) => state.isPaused || state.seekPreviewSec !== null,
  );

  useEffect(
    () =>
      session.store.subscribe((state, previousState) => {
        if (state.isPaused !== previousState.isPaused) {
          setShowing({ isDragging: false });
        }
      }),
    [session],
  );

  useEffect(() => {
    if (!showing || showing.isDragging || isHeld) {
      return undefined;
    }
    const timeout = setTimeout(() => setShowing(null), HIDE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [showing, isHeld]);

  return {
    isVisible: showing !== null,
    show: () => setShowing({ isDragging: false }),
    showWhileDragging: () => setShowing({ isDragging: true }),
    hide: () => setShowing(null),
    toggle: () => setShowing((current) => (current ? null : { isDragging: false })),
  };
};
