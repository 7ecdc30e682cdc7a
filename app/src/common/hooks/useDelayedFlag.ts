import { useEffect, useState } from "react";

import { SPINNER_DELAY_MS } from "../theme/metrics";

/** Returns true once `flag` has been true for `delayMs`, and false as soon as it is false. */
export function useDelayedFlag(flag: boolean, delayMs: number = SPINNER_DELAY_MS): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!flag) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [flag, delayMs]);

  return flag && hasElapsed;
}
