import { useEffect, useState } from 'react';

/** Returns the time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return nowMs;
}
