import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange(isForeground)` when the app leaves or returns to the foreground. */
export const useAppStateChange = (onChange) => {
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      handleChange(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
};
