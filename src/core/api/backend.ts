import type { components } from "./schema.gen";

type Schemas = components["schemas"];
export type Account = Schemas["Account"];
export type Vault = Schemas["Vault"];
export type VaultWrite = Schemas["VaultWrite"];
export type ServerEvent = Schemas["ServerEvent"];

/** The operations of one session. */
export interface SessionApi {
  revokeSession(): Promise<void>;
  revokeOtherSessions(): Promise<void>;
  getAccount(): Promise<Account>;
  deleteAccount(): Promise<void>;
  /** Returns null if the account has no vault. */
  getVault(): Promise<Vault | null>;
  /** Stores the vault as version `expectedVersion + 1`, or rejects with "versionConflict". */
  putVault(vault: VaultWrite): Promise<void>;
  verifyPurchase(receipt: Schemas["Receipt"]): Promise<Account>;
  /** Delivers events, the first of which is "ready". Resolves when `signal` aborts and rejects if the socket closes. */
  streamEvents(onEvent: (event: ServerEvent) => void, signal: AbortSignal): Promise<void>;
}

/** The API in server/api/openapi.yaml. Every failure is an ApiError. */
export interface Backend {
  requestCode(email: string, language: Schemas["Language"]): Promise<void>;
  verifyCode(email: string, code: string): Promise<Schemas["Session"]>;
  createSessionApi(token: string): SessionApi;
}
