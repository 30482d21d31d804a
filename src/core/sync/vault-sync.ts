import pLimit from "p-limit";
import type { Session } from "@/core/account/session";
import { hasApiErrorCode } from "@/core/api/api-error";
import type { SessionApi, Vault } from "@/core/api/backend";
import { type Cipher, KEY_BYTES } from "@/core/crypto/cipher";
import { toBuffer } from "@/core/encoding/buffer";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPersistedStore, type ReadonlyStore } from "@/core/storage/persisted-store";
import { readDocument, writeDocument } from "@/core/storage/stored-document";
import type { LocalReplica } from "./local-replica";
import { isSameJson } from "./merge";
import { hasSyncErrorCode, SyncError } from "./sync-error";
import { DATA_KEY_FORMAT, SYNC_STATE_FORMAT, type SyncState } from "./sync-state";
import {
  decryptPayload,
  encryptPayload,
  unwrapDataKey,
  type VaultKey,
  type VaultSecret,
  wrapWithPassword,
  wrapWithRecoveryKey,
} from "./vault-crypto";
import { EMPTY_PAYLOAD } from "./vault-payload";

const MAX_CONFLICT_RETRIES = 8;

interface VaultSyncDependencies {
  session: Session;
  replica: LocalReplica;
  cipher: Cipher;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
}

export interface NewVault {
  password: string;
  recoveryKey: string;
  /** Discards the account's vault. Otherwise an existing vault causes "vault-exists". */
  replacesExisting: boolean;
}

/** Operations run one at a time. Those that take a password block the thread while Argon2id runs. */
export interface VaultSync extends ReadonlyStore<SyncState> {
  /** Whether this device holds the data key of the account that is signed in. */
  isUnlocked(): boolean;
  hasPendingChanges(): boolean;
  /** If so, ask the user before `createVault` or `unlockVault`, which lead to an upload of the local servers. */
  hasSyncedOtherAccount(): boolean;
  /** Stores an empty vault and unlocks it. */
  createVault(newVault: NewVault): Promise<void>;
  /** Stores the data key, and nothing at all if the vault does not open. */
  unlockVault(secret: VaultSecret): Promise<void>;
  /** Removes the data key. Servers stay on the device. */
  lockVault(): Promise<void>;
  /** Queues the change for the next `synchronize`. */
  changePassword(password: string): Promise<void>;
  /** Merges in both directions. Locks the vault if it is missing or no longer opens with the data key. */
  synchronize(): Promise<void>;
}

export async function loadVaultSync(dependencies: VaultSyncDependencies): Promise<VaultSync> {
  const { session, replica, cipher, storage, secureStorage } = dependencies;
  const { update, ...store } = await loadPersistedStore(storage, SYNC_STATE_FORMAT, { isUnlocked: false });
  const runExclusively = pLimit(1);

  function runAuthorized(operation: (api: SessionApi, userId: string) => Promise<void>): Promise<void> {
    return runExclusively(() => session.authorize(operation));
  }

  function isUnlocked(): boolean {
    return store.getState().isUnlocked && store.getState().userId === session.getState().account?.id;
  }

  function hasPendingChanges(): boolean {
    const { lastSync, pendingPasswordWrap } = store.getState();
    return pendingPasswordWrap !== undefined || lastSync?.localRevision !== replica.getRevision();
  }

  async function readKey(userId: string): Promise<VaultKey> {
    const storedKey = isUnlocked() ? await readDocument(secureStorage, DATA_KEY_FORMAT) : null;
    if (storedKey?.userId !== userId) throw new SyncError("vault-locked");
    return { userId, dataKey: Buffer.from(storedKey.dataKey, "base64") };
  }

  async function storeKey({ userId, dataKey }: VaultKey): Promise<void> {
    // Drops a pending password wrap first, since it may hold the previous data key.
    await update((state) => ({ ...state, pendingPasswordWrap: undefined }));
    await writeDocument(secureStorage, DATA_KEY_FORMAT, { userId, dataKey: toBuffer(dataKey).toString("base64") });
    await session.updateAccount(userId, { syncEnabled: true });
    await update(() => ({ userId, isUnlocked: true }));
  }

  async function removeKey(): Promise<void> {
    await update((state) => (state.isUnlocked ? { userId: state.userId, isUnlocked: false } : state));
    await secureStorage.removeItem(DATA_KEY_FORMAT.key);
  }

  async function openVault(userId: string, vault: Vault | null, secret: VaultSecret): Promise<void> {
    if (!vault) throw new SyncError("vault-missing");
    const key = { userId, dataKey: unwrapDataKey(cipher, userId, vault, secret) };
    decryptPayload(cipher, key, vault);
    await storeKey(key);
  }

  async function createVault(api: SessionApi, userId: string, newVault: NewVault): Promise<void> {
    const { password, recoveryKey, replacesExisting } = newVault;
    const existingVault = await api.getVault();
    try {
      // The vault is ours if an earlier attempt stored it and its reply was lost.
      if (existingVault && !replacesExisting) return await openVault(userId, existingVault, { recoveryKey });
      const key = { userId, dataKey: cipher.generateRandomBytes(KEY_BYTES) };
      const expectedVersion = existingVault?.version ?? 0;
      await api.putVault({
        ...wrapWithPassword(cipher, key, password),
        wrappedKeyByRecovery: wrapWithRecoveryKey(cipher, key, recoveryKey),
        ...encryptPayload(cipher, key, EMPTY_PAYLOAD, expectedVersion + 1),
        expectedVersion,
      });
      await storeKey(key);
    } catch (error) {
      const hasOtherVault = hasApiErrorCode(error, "versionConflict") || hasSyncErrorCode(error, "unlock-failed");
      throw hasOtherVault && !replacesExisting ? new SyncError("vault-exists") : error;
    }
  }

  async function exchangeChanges(api: SessionApi, key: VaultKey): Promise<void> {
    const vault = await api.getVault();
    await session.updateAccount(key.userId, { syncEnabled: vault !== null });
    if (!vault) throw new SyncError("vault-missing");
    const { lastSync, pendingPasswordWrap } = store.getState();
    if (lastSync?.vaultNonce === vault.nonce && !hasPendingChanges()) {
      return update((state) => ({ ...state, lastSync: { ...lastSync, completedAt: Date.now() } }));
    }

    const remotePayload = decryptPayload(cipher, key, vault);
    const { payload, revision, readError } = await replica.mergePayload(remotePayload, Date.parse(vault.updatedAt));
    let { version, nonce } = vault;
    if (pendingPasswordWrap || !isSameJson(payload, remotePayload)) {
      const { salt, kdfParams, wrappedKeyByPassword } = pendingPasswordWrap ?? vault;
      const wrappedKeys = { salt, kdfParams, wrappedKeyByPassword, wrappedKeyByRecovery: vault.wrappedKeyByRecovery };
      const encrypted = encryptPayload(cipher, key, payload, version + 1);
      await api.putVault({ ...wrappedKeys, ...encrypted, expectedVersion: version });
      version += 1;
      nonce = encrypted.nonce;
    }
    const localRevision = readError ? "" : revision;
    await update((state) => ({
      ...state,
      pendingPasswordWrap: undefined,
      lastSync: { vaultVersion: version, vaultNonce: nonce, localRevision, completedAt: Date.now() },
    }));
    if (readError) throw readError;
  }

  async function synchronize(api: SessionApi, userId: string, retryCount = 0): Promise<void> {
    try {
      await exchangeChanges(api, await readKey(userId));
    } catch (error) {
      if (hasApiErrorCode(error, "versionConflict") && retryCount < MAX_CONFLICT_RETRIES) {
        return synchronize(api, userId, retryCount + 1);
      }
      if (hasSyncErrorCode(error, "vault-missing", "vault-locked", "unlock-failed")) await removeKey();
      throw error;
    }
  }

  return {
    ...store,
    isUnlocked,
    hasPendingChanges,
    hasSyncedOtherAccount: () => ![undefined, session.getState().account?.id].includes(store.getState().userId),
    createVault: (newVault) => runAuthorized((api, userId) => createVault(api, userId, newVault)),
    unlockVault: (secret) => runAuthorized(async (api, userId) => openVault(userId, await api.getVault(), secret)),
    lockVault: () => runExclusively(removeKey),
    changePassword: (password) =>
      runAuthorized(async (_api, userId) => {
        const pendingPasswordWrap = wrapWithPassword(cipher, await readKey(userId), password);
        await update((state) => ({ ...state, pendingPasswordWrap }));
      }),
    synchronize: () => runAuthorized(synchronize),
  };
}
