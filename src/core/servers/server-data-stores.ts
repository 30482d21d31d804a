import type { CredentialStore } from "./credential-store";
import type { KnownHostStore } from "./known-hosts";
import type { ServerStore } from "./server-store";

/** The stores whose content sync, a backup and an import carry. */
export interface ServerDataStores {
  servers: ServerStore;
  credentials: CredentialStore;
  knownHosts: KnownHostStore;
}
