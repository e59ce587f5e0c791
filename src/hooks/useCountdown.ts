import { useEffect, useState } from "react";

const TICK_MS = 1000;

/** Returns the whole seconds left until `endTime`. It reads the clock, as timers stop in the background. */
export function useCountdown(endTime: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (now >= endTime) return;
    const timer = setTimeout(() => setNow(Date.now()), TICK_MS);
    return () => clearTimeout(timer);
  }, [now, endTime]);

  return Math.max(0, Math.ceil((endTime - now) / 1000));
}
