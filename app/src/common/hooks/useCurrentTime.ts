import { useEffect, useState } from "react";

const REFRESH_INTERVAL_MS = 60_000;

/** Milliseconds since the epoch, refreshed once a minute. */
export function useCurrentTime(): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return timeMs;
}
