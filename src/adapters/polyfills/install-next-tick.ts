function scheduleMicrotask(callback: (...args: unknown[]) => void, ...args: unknown[]): void {
  queueMicrotask(() => callback(...args));
}

// readable-stream schedules with the `process` package, whose nextTick is setTimeout(0):
// frame-aligned on Android, and suspended while the activity is paused. ssh2 uses the global one.
for (const target of [process, require("process/")]) target.nextTick = scheduleMicrotask;
