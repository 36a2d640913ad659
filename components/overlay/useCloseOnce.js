import { useRef } from 'react';

/** Returns `closeWith(action)`, which calls `onClose` and then `action`, for the first call only. */
export const useCloseOnce = (onClose) => {
  const isClosedRef = useRef(false);

  return (action) => {
    if (!isClosedRef.current) {
      isClosedRef.current = true;
      onClose();
      action?.();
    }
  };
};
