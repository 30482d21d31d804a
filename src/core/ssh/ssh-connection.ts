import { Client } from "ssh2";
import { getErrorMessage, RemoteError } from "@/core/remote/remote-error";

export type RequestCallback<T> = (error: Error | null | undefined, result: T) => void;

/** An ssh2 client whose requests are promises, all of which reject with the same error when the connection ends. */
export interface SshConnection {
  readonly client: Client;
  /** Aborted when the connection ends. */
  readonly signal: AbortSignal;
  /** Calls `send` and resolves with its callback's result. `mapError` converts an error that the callback receives. */
  request<T = void>(send: (callback: RequestCallback<T>) => void, mapError?: (error: Error) => RemoteError): Promise<T>;
  /** Ends the connection. Only the first call has an effect. */
  close(reason?: unknown): void;
}

function toConnectionError(error: Error & { level?: string }): RemoteError {
  if (error instanceof RemoteError) return error;
  const details = error.message;
  // ssh2 gives negotiation failures no code of their own: "Handshake failed: no matching C->S cipher".
  if (details.startsWith("Handshake failed: no matching")) return new RemoteError("no-common-algorithm", { details });
  const isProtocolError = error.level === "handshake" || error.level === "protocol";
  return new RemoteError(isProtocolError ? "protocol-error" : "connection-lost", { details });
}

export function createSshConnection(): SshConnection {
  const client = new Client();
  const abortController = new AbortController();
  const pendingRejections = new Set<(error: unknown) => void>();
  let closeReason: unknown;

  function close(reason: unknown = new RemoteError("connection-lost")): void {
    if (closeReason) return;
    closeReason = reason;
    for (const reject of pendingRejections) reject(reason);
    pendingRejections.clear();
    abortController.abort();
  }

  function request<T>(send: (callback: RequestCallback<T>) => void, mapError = toConnectionError): Promise<T> {
    if (closeReason) return Promise.reject(closeReason);
    return new Promise((resolve, reject) => {
      pendingRejections.add(reject);
      try {
        send((error, result) => {
          pendingRejections.delete(reject);
          if (error) reject(mapError(error));
          else resolve(result);
        });
      } catch (error) {
        // ssh2 throws when its socket has ended but it has not yet emitted "close".
        close(new RemoteError("connection-lost", { details: getErrorMessage(error) }));
      }
    });
  }

  client.on("error", (error) => close(toConnectionError(error)));
  client.on("close", () => close());
  return { client, signal: abortController.signal, request, close };
}
