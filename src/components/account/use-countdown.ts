import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 1000;

/** Counts down from mount. It reads the clock on each tick, since timers stop while the user is in their mail app. */
export function useCountdown(durationMs: number): { remainingSeconds: number; restartCountdown(): void } {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [tickedAt, setTickedAt] = useState(startedAt);
  const elapsedMs = Math.max(0, tickedAt - startedAt);
  const remainingSeconds = Math.max(0, Math.round((durationMs - elapsedMs) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setTickedAt(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}
