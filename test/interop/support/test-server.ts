import { connectRemote } from "@dev/node/node-services";
import type { ConnectOptions } from "@/core/remote/connect-options";
import type { RemoteClient } from "@/core/remote/remote-client";
import { removeDirectory } from "../../support/temporary-directory";
import type { Daemon } from "./daemon";

/** A daemon and a login to it. `stop` also closes the clients and removes `stateDirectory`. */
export interface TestServer extends Daemon {
  stateDirectory: string;
  connectOptions: ConnectOptions;
  connect(overrides?: Partial<ConnectOptions>): Promise<RemoteClient>;
}

export function createTestServer(daemon: Daemon, stateDirectory: string, connectOptions: ConnectOptions): TestServer {
  const clients: RemoteClient[] = [];
  return {
    ...daemon,
    stateDirectory,
    connectOptions,
    async connect(overrides) {
      const client = await connectRemote({ ...connectOptions, ...overrides });
      clients.push(client);
      return client;
    },
    async stop() {
      await Promise.all(clients.map((client) => client.close()));
      await daemon.stop();
      removeDirectory(stateDirectory);
    },
  };
}
