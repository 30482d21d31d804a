import * as z from "zod/mini";
import { TIERS } from "@/core/account/tiers";
import { NETWORK_TIMEOUT_MS } from "@/core/async/timeout";
import { getErrorMessage } from "@/core/remote/remote-error";
import { ApiError } from "./api-error";
import type { ServerEvent } from "./backend";
import type { components } from "./schema.gen";

const UNAUTHORIZED_CLOSE_CODE = 4401;

const serverEventSchema: z.ZodMiniType<ServerEvent> = z.union([
  z.object({ type: z.literal("ready"), tier: z.enum(TIERS), vaultVersion: z.int() }),
  z.object({ type: z.literal("vaultChanged"), vaultVersion: z.int() }),
  z.object({ type: z.literal("tierChanged"), tier: z.enum(TIERS) }),
]);

/** Implements `SessionApi.streamEvents`. The token travels in the first message, never in `url`. */
export function streamSocketEvents(
  url: string,
  token: string,
  onEvent: (event: ServerEvent) => void,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return resolve();
    const socket = new WebSocket(url);
    const readyTimer = setTimeout(
      () => closeSocket(new ApiError("unreachable", `No event within ${NETWORK_TIMEOUT_MS} ms`)),
      NETWORK_TIMEOUT_MS,
    );
    const handleAbort = (): void => closeSocket();

    function closeSocket(error?: ApiError): void {
      clearTimeout(readyTimer);
      signal.removeEventListener("abort", handleAbort);
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      if (error) reject(error);
      else resolve();
    }

    signal.addEventListener("abort", handleAbort);
    socket.onopen = () => {
      const message: components["schemas"]["AuthenticateMessage"] = { type: "authenticate", token };
      socket.send(JSON.stringify(message));
    };
    socket.onmessage = ({ data }) => {
      clearTimeout(readyTimer);
      try {
        // A newer server can send event types that this release does not know.
        const { data: event } = serverEventSchema.safeParse(JSON.parse(data));
        if (event) onEvent(event);
      } catch (error) {
        closeSocket(new ApiError("unreachable", getErrorMessage(error)));
      }
    };
    socket.onclose = ({ code }) =>
      closeSocket(new ApiError(code === UNAUTHORIZED_CLOSE_CODE ? "unauthorized" : "unreachable", `closeCode=${code}`));
  });
}
