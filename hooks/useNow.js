import { useEffect, useState } from 'react';

export const MINUTE_MS = 60_000;

/** Returns the time in milliseconds, and renders again at each multiple of `intervalMs`. */
export const useNow = (intervalMs) => {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timeout = setTimeout(() => setNowMs(Date.now()), intervalMs - (nowMs % intervalMs));
    return () => clearTimeout(timeout);
  }, [nowMs, intervalMs]);

  return nowMs;
};
