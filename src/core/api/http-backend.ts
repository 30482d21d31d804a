import createClient from "openapi-fetch";
import { NETWORK_TIMEOUT_MS } from "@/core/async/timeout";
import { getErrorMessage } from "@/core/remote/remote-error";
import { ApiError, hasApiErrorCode } from "./api-error";
import type { Backend, SessionApi } from "./backend";
import { streamSocketEvents } from "./event-socket";
import type { components, paths } from "./schema.gen";

interface FetchResult<T> {
  data?: T;
  /** Has another shape if a proxy or a captive portal replied. */
  error?: Partial<components["schemas"]["Error"]>;
  response: Response;
}

async function sendRequest<T>(send: (signal: AbortSignal) => Promise<FetchResult<T>>): Promise<T> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), NETWORK_TIMEOUT_MS);
  const { data, error, response } = await send(controller.signal)
    .catch((cause) => {
      const hasTimedOut = controller.signal.aborted;
      throw new ApiError(
        "unreachable",
        hasTimedOut ? `No response within ${NETWORK_TIMEOUT_MS} ms` : getErrorMessage(cause),
      );
    })
    .finally(() => clearTimeout(timer));

  if (response.ok) return data as T;
  const retryAfterSeconds = Number(response.headers.get("Retry-After"));
  throw new ApiError(error?.code ?? "unreachable", error?.message ?? `status=${response.status}`, retryAfterSeconds);
}

function createSessionApi(baseUrl: string, token: string): SessionApi {
  const client = createClient<paths>({ baseUrl, headers: { Authorization: `Bearer ${token}` } });
  const eventsUrl = `${baseUrl.replace(/^http/, "ws").replace(/\/$/, "")}/events`;
  return {
    revokeSession: () => sendRequest((signal) => client.POST("/auth/logout", { signal })),
    revokeOtherSessions: () => sendRequest((signal) => client.POST("/auth/logout-others", { signal })),
    getAccount: () => sendRequest((signal) => client.GET("/account", { signal })),
    deleteAccount: () => sendRequest((signal) => client.DELETE("/account", { signal })),
    getVault: () =>
      sendRequest((signal) => client.GET("/vault", { signal })).catch((error) => {
        if (hasApiErrorCode(error, "vaultNotFound")) return null;
        throw error;
      }),
    async putVault(body) {
      await sendRequest((signal) => client.PUT("/vault", { body, signal }));
    },
    verifyPurchase: (body) => sendRequest((signal) => client.POST("/purchase/verify", { body, signal })),
    streamEvents: (onEvent, signal) => streamSocketEvents(eventsUrl, token, onEvent, signal),
  };
}

export function createHttpBackend(baseUrl: string): Backend {
  const client = createClient<paths>({ baseUrl });
  return {
    requestCode: (email, language) =>
      sendRequest((signal) => client.POST("/auth/code", { body: { email, language }, signal })),
    verifyCode: (email, code) =>
      sendRequest((signal) => client.POST("/auth/verify", { body: { email, code }, signal })),
    createSessionApi: (token) => createSessionApi(baseUrl, token),
  };
}
