import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { type DocumentFormat, readDocument, writeDocument } from "@/core/storage/stored-document";
import { type Credential, credentialSchema } from "./server";

/** Keeps each server's credential in one secure-store item. */
export interface CredentialStore {
  /** Returns null if there is no item, as after an Android restore. Rejects if the item cannot be read. */
  getCredential(serverId: string): Promise<Credential | null>;
  setCredential(serverId: string, credential: Credential): Promise<void>;
  deleteCredential(serverId: string): Promise<void>;
}

function getFormat(serverId: string): DocumentFormat<Credential> {
  return { key: `credential.${serverId}`, formatVersion: 1, schema: credentialSchema };
}

export function createCredentialStore(secureStorage: KeyValueStorage): CredentialStore {
  return {
    getCredential: (serverId) => readDocument(secureStorage, getFormat(serverId)),
    setCredential: (serverId, credential) => writeDocument(secureStorage, getFormat(serverId), credential),
    deleteCredential: (serverId) => secureStorage.removeItem(getFormat(serverId).key),
  };
}
