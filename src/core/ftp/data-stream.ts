import { createInactivityWatchdog } from "@/core/async/inactivity-watchdog";
import { createTimeoutError } from "@/core/async/timeout";
import type { Socket } from "@/core/remote/socket";
import type { ControlConnection } from "./control-connection";

export type DataStream = Pick<Socket, "read" | "write" | "end">;

/**
 * Runs `transferData`, and closes `connection` if a read or a write on `socket` makes no progress for `timeoutMs`.
 * The time that `transferData` spends on anything else does not count.
 */
export async function watchDataStream(
  connection: ControlConnection,
  socket: Socket,
  timeoutMs: number,
  transferData: (stream: DataStream) => Promise<void>,
): Promise<void> {
  let pendingCount = 0;
  const watchdog = createInactivityWatchdog(timeoutMs, () => {
    if (pendingCount > 0) connection.close(createTimeoutError(timeoutMs));
  });

  async function watchOperation<T>(operation: Promise<T>): Promise<T> {
    watchdog.recordActivity();
    pendingCount += 1;
    const result = await operation;
    pendingCount -= 1;
    watchdog.recordActivity();
    connection.recordActivity();
    return result;
  }

  watchdog.start();
  await transferData({
    read: () => watchOperation(socket.read()),
    write: (bytes) => watchOperation(socket.write(bytes)),
    end: () => socket.end(),
  }).finally(watchdog.stop);
}
