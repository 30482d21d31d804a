import pDefer from "p-defer";
import { type BackgroundContext, isForeground } from "./background-context";

/** iOS grants a processing task about 5 minutes, and Android 10. */
export const TASK_DURATION_MS = 4 * 60_000;

/** Runs the suspended jobs until they end or the time is over, then suspends those that nothing else keeps running. */
export async function runBackgroundTask(
  context: BackgroundContext,
  expiration: Promise<void>,
  isServiceRunning: () => boolean,
): Promise<void> {
  const { transfers } = context;
  const timeout = pDefer<void>();
  const timer = setTimeout(timeout.resolve, TASK_DURATION_MS);
  transfers.resumeSuspended();
  await Promise.race([transfers.waitUntilIdle(), timeout.promise, expiration]);
  clearTimeout(timer);
  if (!isForeground(context) && !isServiceRunning()) await transfers.suspendJobs();
}
