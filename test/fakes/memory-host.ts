import { NETWORK_TIMEOUT_MS, withTimeout } from "@/core/async/timeout";
import type { ConnectRemote } from "@/core/remote/connect-options";
import type { RemoteClient } from "@/core/remote/remote-client";
import { RemoteError } from "@/core/remote/remote-error";
import type { RemoteShell } from "@/core/remote/remote-shell";
import type { HostIdentity } from "@/core/servers/known-hosts";
import { MemoryFileSystem } from "./memory-file-system";
import { createMemoryRemoteClient, MEMORY_HOME_DIRECTORY } from "./memory-remote-client";

/** A server in memory. Tests change its fields to simulate a timeout, a refused login or a changed host key. */
export interface MemoryHost {
  files: MemoryFileSystem;
  identity: HostIdentity;
  password: string;
  isResponsive: boolean;
  shell?: RemoteShell;
  loginAttemptCount: number;
  connectRemote: ConnectRemote;
  dropConnections(): Promise<void>;
}

export function createMemoryHost(): MemoryHost {
  const clients: RemoteClient[] = [];
  const host: MemoryHost = {
    files: new MemoryFileSystem(),
    identity: { keyType: "ssh-ed25519", fingerprintSha256: "a1".repeat(32) },
    password: "correct password",
    isResponsive: true,
    loginAttemptCount: 0,
    async connectRemote({ endpoint, credential, verifyIdentity, onClose }) {
      if (!host.isResponsive) await withTimeout(new Promise(() => undefined), NETWORK_TIMEOUT_MS);
      if (endpoint.protocol !== "ftp") await verifyIdentity(host.identity);
      host.loginAttemptCount += 1;
      if (!credential.privateKey && credential.password !== host.password) throw new RemoteError("login-refused");
      const client = { ...createMemoryRemoteClient(host.files, onClose), shell: host.shell };
      clients.push(client);
      return client;
    },
    async dropConnections() {
      await Promise.all(clients.splice(0).map((client) => client.close()));
    },
  };
  host.files.addDirectory(MEMORY_HOME_DIRECTORY);
  return host;
}
