import { connectRemote } from "@dev/node/node-services";
import type { PromptQueue } from "@/core/async/prompt-queue";
import type { TrustRequest } from "@/core/servers/login-options";
import { DEFAULT_SERVER_SETTINGS, type ServerSettings } from "@/core/servers/server";
import { type BaseStores, loadBaseStores } from "@/stores/base-stores";
import { createFakeServices } from "../../fakes/fake-services";
import type { SshServer } from "./ssh-servers";

interface ConnectedDevice extends BaseStores {
  trustRequests: TrustRequest[];
  closeConnections(): Promise<void>;
}

/** Answers each prompt of `queue`, as a user would. Returns a list that receives the requests. */
export function answerPrompts<Request, Answer>(
  queue: PromptQueue<Request, Answer>,
  getAnswer: (request: Request) => Answer,
): Request[] {
  const requests: Request[] = [];
  queue.subscribe(([prompt]) => {
    if (!prompt) return;
    requests.push(prompt.request);
    prompt.respond(getAnswer(prompt.request));
  });
  return requests;
}

/** The app's stores over real sockets. */
export async function createConnectedDevice(
  isTrusted: (request: TrustRequest) => boolean = () => true,
): Promise<ConnectedDevice> {
  const stores = await loadBaseStores({ ...(await createFakeServices()), connectRemote });
  return {
    ...stores,
    trustRequests: answerPrompts(stores.loginPrompts.trust, isTrusted),
    async closeConnections() {
      await Promise.all(stores.servers.getState().map((server) => stores.connections.disconnect(server.id)));
    },
  };
}

export function getServerSettings(server: SshServer, overrides: Partial<ServerSettings> = {}): ServerSettings {
  return { ...DEFAULT_SERVER_SETTINGS, ...server.connectOptions.endpoint, name: "Test server", ...overrides };
}
