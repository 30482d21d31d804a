import { connectRemote } from "@dev/node/node-services";
import type { EditorSession } from "@/core/editor/editor-session";
import type { ConnectOptions } from "@/core/remote/connect-options";
import { DEFAULT_SERVER_SETTINGS } from "@/core/servers/server";
import { getStores } from "@/stores/stores";
import { createFakeServices } from "../../fakes/fake-services";
import { openEditorSession } from "../../support/editor-session";
import { type LinkProxy, startLinkProxy } from "../../support/link-proxy";
import { answerPrompts } from "./connected-device";

interface EditorDevice {
  link: LinkProxy;
  openFile(path: string): Promise<EditorSession>;
  close(): Promise<void>;
}

/** A device that reaches `server` through a link that the test can cut. */
export async function createEditorDevice(server: {
  connectOptions: ConnectOptions;
  passivePorts?: number[];
}): Promise<EditorDevice> {
  const { endpoint, credential } = server.connectOptions;
  const link = await startLinkProxy({ targetPort: endpoint.port, dataPorts: server.passivePorts });
  const services = { ...(await createFakeServices()), connectRemote };
  const stores = await getStores(services);
  answerPrompts(stores.loginPrompts.trust, () => true);
  const serverId = await stores.servers.addServer(
    {
      ...DEFAULT_SERVER_SETTINGS,
      ...endpoint,
      name: "Test server",
      host: link.host,
      port: link.port,
      authMethod: credential.privateKey ? "key" : "password",
    },
    credential,
  );

  return {
    link,
    openFile: (path) => openEditorSession({ services, stores }, { serverId, path }),
    async close() {
      // Offline, the replacer stops reconnecting.
      services.deviceStatus.setState({ isOnline: false });
      await stores.connections.disconnect(serverId);
      await link.close();
    },
  };
}
