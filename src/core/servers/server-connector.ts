import type { ConnectOptions, ConnectRemote, LoginOptions } from "@/core/remote/connect-options";
import type { RemoteClient } from "@/core/remote/remote-client";
import { RemoteError } from "@/core/remote/remote-error";
import type { CredentialStore } from "./credential-store";
import type { KnownHostStore } from "./known-hosts";
import { type CredentialAnswer, createLoginOptions, hasLoginSecret, type LoginPrompts } from "./login-options";
import type { Credential, Server, ServerSettings } from "./server";
import { findServer, type ServerStore } from "./server-store";

interface ConnectorDependencies {
  connectRemote: ConnectRemote;
  servers: ServerStore;
  credentials: CredentialStore;
  knownHosts: KnownHostStore;
  loginPrompts: LoginPrompts;
}

/** Opens connections with the stored credentials and known hosts, and asks the user for whatever is missing. */
export interface ServerConnector {
  connectSavedServer(serverId: string, onClose: ConnectOptions["onClose"]): Promise<RemoteClient>;
  /** Connects outside the pool with settings that need not be saved. The caller closes the client. */
  connectWithSettings(settings: ServerSettings, credential: Credential): Promise<RemoteClient>;
}

/** One host on the route to a server. */
interface Hop {
  settings: ServerSettings;
  credential: Credential;
  /** Present if the user was asked for the credential. */
  answer?: CredentialAnswer;
  /** Absent for unsaved settings. */
  serverId?: string;
}

/** Returns the jump hosts of `settings`, starting with the one next to it. */
function getJumpServers(servers: Server[], settings: ServerSettings): Server[] {
  const jumpServers: Server[] = [];
  let jumpServerId = settings.jumpServerId;
  while (jumpServerId) {
    const jumpServer = findServer(servers, jumpServerId);
    if (jumpServer?.protocol !== "sftp" || jumpServers.includes(jumpServer)) {
      throw new RemoteError("jump-host-missing", { details: `jumpServerId=${jumpServerId}` });
    }
    jumpServers.push(jumpServer);
    jumpServerId = jumpServer.jumpServerId;
  }
  return jumpServers;
}

export function createServerConnector(dependencies: ConnectorDependencies): ServerConnector {
  const { connectRemote, servers, credentials, loginPrompts } = dependencies;

  async function createHop(settings: ServerSettings, credential: Credential): Promise<Hop> {
    if (settings.username && hasLoginSecret(settings, credential)) return { settings, credential };
    const answer = await loginPrompts.credential.ask(settings);
    if (!answer) throw new RemoteError("cancelled");
    return { settings: { ...settings, ...answer.login }, credential: answer.credential, answer };
  }

  async function createSavedHop(server: Server): Promise<Hop> {
    const credential = await credentials.getCredential(server.id);
    return { ...(await createHop(server, credential ?? {})), serverId: server.id };
  }

  function createRouteOptions([hop, ...jumpHops]: Hop[]): LoginOptions {
    const jumpHost = jumpHops.length > 0 ? createRouteOptions(jumpHops) : undefined;
    return { ...createLoginOptions(dependencies, hop.settings, hop.credential), jumpHost };
  }

  async function recordLogin({ serverId, answer }: Hop): Promise<void> {
    if (!serverId) return;
    if (answer?.shouldSave) {
      await servers.editServer(serverId, answer.login, answer.credential);
    } else if (answer && !servers.getServer(serverId).username) {
      await servers.editServer(serverId, { username: answer.login.username });
    }
    await servers.recordConnection(serverId);
  }

  async function connectHop(targetHop: Hop, onClose?: ConnectOptions["onClose"]): Promise<RemoteClient> {
    const hops = [targetHop];
    for (const jumpServer of getJumpServers(servers.getState(), targetHop.settings)) {
      hops.push(await createSavedHop(jumpServer));
    }
    const client = await connectRemote({ ...createRouteOptions(hops), onClose });
    try {
      await Promise.all(hops.map(recordLogin));
    } catch (error) {
      await client.close();
      throw error;
    }
    return client;
  }

  return {
    connectSavedServer: async (serverId, onClose) =>
      connectHop(await createSavedHop(servers.getServer(serverId)), onClose),
    connectWithSettings: async (settings, credential) => connectHop(await createHop(settings, credential)),
  };
}
