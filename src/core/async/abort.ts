import { RemoteError } from "@/core/remote/remote-error";

/** Rejects with "cancelled" as soon as `signal` is aborted. Does not stop `operation`. */
export function rejectOnAbort<T>(operation: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new RemoteError("cancelled"));
    if (signal.aborted) handleAbort();
    signal.addEventListener("abort", handleAbort);
    void operation.then(resolve, reject).then(() => signal.removeEventListener("abort", handleAbort));
  });
}
