import * as z from "zod/mini";
import { shallow } from "zustand/vanilla/shallow";
import { ApiError, hasApiErrorCode } from "@/core/api/api-error";
import type { Account, Backend, SessionApi } from "@/core/api/backend";
import type { DeviceStatus } from "@/core/device/device-status";
import type { Language } from "@/core/settings/languages";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPersistedStore, type ReadonlyStore } from "@/core/storage/persisted-store";
import { type DocumentFormat, readDocument, writeDocument } from "@/core/storage/stored-document";
import { startRevocationQueue } from "./revocation-queue";
import { TIERS } from "./tiers";

interface SessionState {
  /** As last reported by the API. Absent while signed out. */
  account?: Account;
  /** Set if the session ended without the user signing out on this device. */
  expiredEmail?: string;
}

const SESSION_FORMAT: DocumentFormat<SessionState> = {
  key: "session",
  formatVersion: 1,
  schema: z.looseObject({
    account: z.optional(
      z.looseObject({
        id: z.string(),
        email: z.string(),
        tier: z.enum(TIERS),
        purchasedAt: z.optional(z.string()),
        syncEnabled: z.boolean(),
      }),
    ),
    expiredEmail: z.optional(z.string()),
  }),
};

/** Kept in secure storage. */
const TOKEN_FORMAT: DocumentFormat<{ userId: string; token: string }> = {
  key: "session-token",
  formatVersion: 1,
  schema: z.object({ userId: z.string(), token: z.string() }),
};

export interface Session extends ReadonlyStore<SessionState> {
  requestCode(email: string, language: Language): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Works offline. The token is revoked once the API is reachable. */
  signOut(): Promise<void>;
  signOutOtherDevices(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Runs `operation` with the token, and ends the session if the token is missing, expired or revoked. */
  authorize<T>(operation: (api: SessionApi, userId: string) => Promise<T>): Promise<T>;
  /** Does nothing unless `userId` is still signed in. */
  updateAccount(userId: string, changes: Partial<Account>): Promise<void>;
}

interface SessionDependencies {
  /** Null in a build without an API address. */
  backend: Backend | null;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  deviceStatus: ReadonlyStore<DeviceStatus>;
}

export async function loadSession(dependencies: SessionDependencies): Promise<Session> {
  const { backend, storage, secureStorage } = dependencies;
  const { update, ...store } = await loadPersistedStore(storage, SESSION_FORMAT, {});
  const revocations = startRevocationQueue(dependencies, (token) =>
    getBackend().createSessionApi(token).revokeSession(),
  );
  // Stops a late 401 for an earlier session from ending the current one.
  let endedSessionCount = 0;

  function getBackend(): Backend {
    if (!backend) throw new ApiError("unreachable", "EXPO_PUBLIC_API_URL was not set for this build");
    return backend;
  }

  function clearAccount(expiredEmail?: string): Promise<void> {
    endedSessionCount += 1;
    return update(() => ({ expiredEmail }));
  }

  /** For a token that the API no longer accepts. */
  async function discardSession(expiredEmail?: string): Promise<void> {
    await clearAccount(expiredEmail);
    await secureStorage.removeItem(TOKEN_FORMAT.key);
  }

  async function moveTokenToRevocationQueue(): Promise<void> {
    const storedToken = await readDocument(secureStorage, TOKEN_FORMAT);
    if (!storedToken) return;
    await revocations.enqueueToken(storedToken.token);
    await secureStorage.removeItem(TOKEN_FORMAT.key);
  }

  async function authorize<T>(operation: (api: SessionApi, userId: string) => Promise<T>): Promise<T> {
    const { account } = store.getState();
    if (!account) throw new ApiError("unauthorized", "No account is signed in");
    const initialEndedSessionCount = endedSessionCount;
    try {
      const storedToken = await readDocument(secureStorage, TOKEN_FORMAT);
      // An Android restore brings back the account without its token.
      if (storedToken?.userId !== account.id) throw new ApiError("unauthorized", "Secure storage has no token");
      return await operation(getBackend().createSessionApi(storedToken.token), account.id);
    } catch (error) {
      const isCurrentSession = endedSessionCount === initialEndedSessionCount;
      if (hasApiErrorCode(error, "unauthorized") && isCurrentSession) await discardSession(account.email);
      throw error;
    }
  }

  // A token remains after an interrupted sign-out and, on iOS, after an uninstall.
  if (!store.getState().account) await Promise.allSettled([moveTokenToRevocationQueue()]);

  return {
    ...store,
    authorize,
    requestCode: async (email, language) => getBackend().requestCode(email, language),
    async signIn(email, code) {
      const { token, account } = await getBackend().verifyCode(email, code);
      await writeDocument(secureStorage, TOKEN_FORMAT, { userId: account.id, token });
      await update(() => ({ account }));
    },
    async signOut() {
      await clearAccount();
      // If secure storage fails, the next start repeats this.
      await Promise.allSettled([moveTokenToRevocationQueue()]);
    },
    signOutOtherDevices: () => authorize((api) => api.revokeOtherSessions()),
    async deleteAccount() {
      await authorize((api) => api.deleteAccount());
      await discardSession();
    },
    updateAccount: (userId, changes) =>
      update((state) => {
        if (state.account?.id !== userId) return state;
        const account = { ...state.account, ...changes };
        return shallow(account, state.account) ? state : { ...state, account };
      }),
  };
}
