import type { HostIdentity } from "@/core/servers/known-hosts";
import type { Credential, Server } from "@/core/servers/server";
import type { RemoteClient } from "./remote-client";

export type Endpoint = Pick<
  Server,
  "protocol" | "host" | "port" | "username" | "ftpsMode" | "passiveMode" | "allowsLegacyAlgorithms"
>;

/** One round of SSH keyboard-interactive authentication (RFC 4256). */
export interface LoginChallenge {
  instructions: string;
  fields: { label: string; isSecret: boolean }[];
}

export interface PresentedIdentity extends HostIdentity {
  /** Set for a certificate that differs from the pin, but whose chain and hostname the system accepts. */
  isTrustedBySystem?: boolean;
}

/** Everything needed to log in to one host. The connection timeout is suspended while a callback is pending. */
export interface LoginOptions {
  endpoint: Endpoint;
  credential: Credential;
  /** The stored host key or certificate pin. */
  trustedIdentity?: HostIdentity;
  /**
   * Called before any credential is sent, for each SSH host key and for each certificate that differs from
   * `trustedIdentity` or, without one, that the system rejects. A rejection ends the attempt with that error.
   */
  verifyIdentity: (identity: PresentedIdentity) => Promise<void>;
  /** Returns one answer for each field. A rejection ends the connection attempt with that error. */
  answerChallenge: (challenge: LoginChallenge) => Promise<string[]>;
  /** The SSH server to tunnel through. */
  jumpHost?: LoginOptions;
}

export interface ConnectOptions extends LoginOptions {
  /** Limits connecting, and the server's silence afterwards. Defaults to NETWORK_TIMEOUT_MS. */
  timeoutMs?: number;
  /** Called once when a client that was returned can no longer be used. FTP logs in again by itself, which can be refused. */
  onClose?: (reason?: unknown) => void;
}

export type ConnectRemote = (options: ConnectOptions) => Promise<RemoteClient>;
