import { PRODUCT_IDS } from "@/core/account/billing";
import { isHigherTier } from "@/core/account/tiers";
import { ApiError } from "@/core/api/api-error";
import type { Account, Backend, ServerEvent, SessionApi, Vault } from "@/core/api/backend";

export const SIGN_IN_CODE = "123456";

interface MemoryUser extends Omit<Account, "syncEnabled"> {
  vault: Vault | null;
}

interface MemorySocket {
  token: string;
  send(event: ServerEvent): void;
  close(error: ApiError): void;
}

/** The state of the API server. Devices that share one see each other's changes. */
export class MemoryApi {
  readonly usersByEmail = new Map<string, MemoryUser>();
  readonly usersByToken = new Map<string, MemoryUser>();
  readonly emailsWithCode = new Set<string>();
  readonly receiptOwners = new Map<string, MemoryUser>();
  readonly sockets = new Set<MemorySocket>();
  /** The server's clock. */
  getTime = (): number => Date.now();

  getUser(token: string): MemoryUser {
    const user = this.usersByToken.get(token);
    if (!user) throw new ApiError("unauthorized", "The token is revoked");
    return user;
  }

  publishEvent(user: MemoryUser, event: ServerEvent): void {
    for (const socket of this.sockets) if (this.usersByToken.get(socket.token) === user) socket.send(event);
  }

  revokeTokens(shouldRevoke: (token: string, user: MemoryUser) => boolean): void {
    for (const [token, user] of this.usersByToken) if (shouldRevoke(token, user)) this.usersByToken.delete(token);
    for (const socket of this.sockets) {
      if (!this.usersByToken.has(socket.token)) socket.close(new ApiError("unauthorized", "closeCode=4401"));
    }
  }
}

/** One device's link to a MemoryApi. */
export interface MemoryBackend extends Backend {
  api: MemoryApi;
  isReachable: boolean;
  /** The name of each operation that the device has attempted. */
  requestLog: string[];
  /** Carries every request. Replace it to delay a request or to lose its reply. */
  sendRequest<T>(operationName: string, handleRequest: () => T): Promise<Awaited<T>>;
}

function toAccount({ vault, ...account }: MemoryUser): Account {
  return { ...account, syncEnabled: vault !== null };
}

function createSessionApi(backend: MemoryBackend, token: string): SessionApi {
  const { api } = backend;
  const send = <T>(operationName: keyof SessionApi, handleRequest: (user: MemoryUser) => T): Promise<Awaited<T>> =>
    backend.sendRequest(operationName, () => handleRequest(api.getUser(token)));

  return {
    revokeSession: () => send("revokeSession", () => api.revokeTokens((candidate) => candidate === token)),
    revokeOtherSessions: () =>
      send("revokeOtherSessions", (user) =>
        api.revokeTokens((candidate, owner) => owner === user && candidate !== token),
      ),
    getAccount: () => send("getAccount", toAccount),
    deleteAccount: () =>
      send("deleteAccount", (user) => {
        api.usersByEmail.delete(user.email);
        api.revokeTokens((_token, owner) => owner === user);
      }),
    getVault: () => send("getVault", (user) => user.vault),
    putVault: ({ expectedVersion, ...content }) =>
      send("putVault", (user) => {
        if (user.tier === "free") throw new ApiError("tierRequired", "tier=free");
        const version = user.vault?.version ?? 0;
        if (expectedVersion !== version) throw new ApiError("versionConflict", `version=${version}`);
        user.vault = { ...content, version: version + 1, updatedAt: new Date(api.getTime()).toISOString() };
        api.publishEvent(user, { type: "vaultChanged", vaultVersion: version + 1 });
      }),
    verifyPurchase: ({ signedData }) =>
      send("verifyPurchase", (user) => {
        if ((api.receiptOwners.get(signedData) ?? user) !== user) throw new ApiError("purchaseClaimed", signedData);
        api.receiptOwners.set(signedData, user);
        const tier = JSON.parse(signedData).productId === PRODUCT_IDS.pro ? "pro" : "personal";
        if (isHigherTier(tier, user.tier)) user.tier = tier;
        api.publishEvent(user, { type: "tierChanged", tier: user.tier });
        return toAccount(user);
      }),
    streamEvents: (onEvent, signal) =>
      send("streamEvents", (user) => {
        const socket: MemorySocket = { token, send: onEvent, close: () => undefined };
        return new Promise<void>((resolve, reject) => {
          if (signal.aborted) return resolve();
          socket.close = reject;
          signal.addEventListener("abort", () => resolve());
          api.sockets.add(socket);
          onEvent({ type: "ready", tier: user.tier, vaultVersion: user.vault?.version ?? 0 });
        }).finally(() => api.sockets.delete(socket));
      }),
  };
}

export function createMemoryBackend(api = new MemoryApi()): MemoryBackend {
  const backend: MemoryBackend = {
    api,
    isReachable: true,
    requestLog: [],
    async sendRequest<T>(operationName: string, handleRequest: () => T): Promise<Awaited<T>> {
      backend.requestLog.push(operationName);
      if (!backend.isReachable) throw new ApiError("unreachable", "isReachable=false");
      return await handleRequest();
    },
    requestCode: (email) => backend.sendRequest("requestCode", () => void api.emailsWithCode.add(email)),
    verifyCode: (email, code) =>
      backend.sendRequest("verifyCode", () => {
        if (!api.emailsWithCode.has(email)) throw new ApiError("codeExpired", "No usable code");
        if (code !== SIGN_IN_CODE) throw new ApiError("codeIncorrect", "Wrong code");
        api.emailsWithCode.delete(email);
        const user = api.usersByEmail.get(email) ?? { id: crypto.randomUUID(), email, tier: "free", vault: null };
        const token = crypto.randomUUID();
        api.usersByEmail.set(email, user);
        api.usersByToken.set(token, user);
        return { token, account: toAccount(user) };
      }),
    createSessionApi: (token) => createSessionApi(backend, token),
  };
  return backend;
}
