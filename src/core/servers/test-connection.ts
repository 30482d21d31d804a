import { resolveInitialPath } from "./initial-path";
import type { LoginPrompts } from "./login-options";
import type { Credential, ServerSettings } from "./server";
import type { ServerConnector } from "./server-connector";

/** Logs in and lists the initial path. Returns the duration in milliseconds, without the time spent in prompts. */
export async function testConnection(
  { connector, loginPrompts }: { connector: ServerConnector; loginPrompts: LoginPrompts },
  settings: ServerSettings,
  credential: Credential,
): Promise<number> {
  const startedAt = Date.now();
  let promptOpenedAt = startedAt;
  let promptDurationMs = 0;
  function trackPrompts(pendingPrompts: unknown[]): void {
    if (pendingPrompts.length > 0) promptOpenedAt = Date.now();
    else promptDurationMs += Date.now() - promptOpenedAt;
  }

  const { trust, challenge, credential: credentialPrompts } = loginPrompts;
  const subscriptions = [trust, challenge, credentialPrompts].map((queue) => queue.subscribe(trackPrompts));
  const client = await connector.connectWithSettings(settings, credential).finally(() => {
    for (const unsubscribe of subscriptions) unsubscribe();
  });
  try {
    await client.list(await resolveInitialPath(client, settings.initialPath));
    return Date.now() - startedAt - promptDurationMs;
  } finally {
    await client.close();
  }
}
