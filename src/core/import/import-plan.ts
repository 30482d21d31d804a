import { getAddressKey } from "@/core/servers/known-hosts";
import { hasLoginSecret } from "@/core/servers/login-options";
import type { ServerSettings } from "@/core/servers/server";
import type { ServerDataStores } from "@/core/servers/server-data-stores";
import { omitTombstones } from "@/core/servers/server-store";
import type { ImportContent } from "./read-import-files";
import type { ImportedServer } from "./site-servers";

/** An import only adds: it never changes a saved setting, secret or host key. */
export interface ImportPlan extends Omit<ImportContent, "servers"> {
  additions: ImportedServer[];
  /** Saved servers that lack the password or key that the file has. `id` is the saved server's. */
  completions: ImportedServer[];
  duplicates: ImportedServer[];
}

/** Two servers with the same key open the same directory over the same route, whatever their names. */
function getTargetKey(settings: ServerSettings, settingsById: Map<string, ServerSettings>): string {
  const jumpSettings = settingsById.get(settings.jumpServerId ?? "");
  const { protocol, username, initialPath } = settings;
  return JSON.stringify([
    protocol,
    getAddressKey(settings),
    username,
    initialPath,
    jumpSettings && getAddressKey(jumpSettings),
  ]);
}

export async function planImport(
  { servers, credentials }: ServerDataStores,
  content: ImportContent,
): Promise<ImportPlan> {
  const { knownHosts, skippedEntries } = content;
  // Two backups can hold the same server.
  const importedServers = [...new Map(content.servers.map((server) => [server.id, server])).values()];
  const importedById = new Map(importedServers.map(({ id, settings }) => [id, settings]));
  const savedById = new Map(omitTombstones(servers.getState()).map((server) => [server.id, server]));
  const savedIdsByTarget = new Map<string, string>();
  for (const server of savedById.values()) {
    savedIdsByTarget.set(getTargetKey(server, savedById), server.id);
    // A site that was imported without a username gets one at its first login.
    savedIdsByTarget.set(getTargetKey({ ...server, username: "" }, savedById), server.id);
  }

  function findSavedId(importedId = ""): string | undefined {
    if (savedById.has(importedId)) return importedId;
    const settings = importedById.get(importedId);
    return settings && savedIdsByTarget.get(getTargetKey(settings, importedById));
  }

  async function canComplete(savedId: string, { settings, credential }: ImportedServer): Promise<boolean> {
    const savedServer = servers.getServer(savedId);
    const isSameTarget = getTargetKey(savedServer, savedById) === getTargetKey(settings, importedById);
    if (!isSameTarget || savedServer.asksForPassword || !hasLoginSecret(savedServer, credential)) return false;
    return !hasLoginSecret(savedServer, (await credentials.getCredential(savedId)) ?? {});
  }

  const plan: ImportPlan = { additions: [], completions: [], duplicates: [], knownHosts, skippedEntries };
  for (const server of importedServers) {
    const savedId = findSavedId(server.id);
    const jumpServerId = findSavedId(server.settings.jumpServerId) ?? server.settings.jumpServerId;
    if (!savedId) plan.additions.push({ ...server, settings: { ...server.settings, jumpServerId } });
    else if (await canComplete(savedId, server)) plan.completions.push({ ...server, id: savedId });
    else plan.duplicates.push(server);
  }
  return plan;
}

export async function applyImportPlan({ servers, knownHosts }: ServerDataStores, plan: ImportPlan): Promise<void> {
  await knownHosts.update((savedHosts) => {
    const hostsByAddress = new Map([...plan.knownHosts, ...savedHosts].map((host) => [getAddressKey(host), host]));
    return [...hostsByAddress.values()];
  });
  for (const { id, credential } of plan.completions) await servers.editServer(id, {}, credential);
  // This step is last because it alone cannot be repeated after a failure of another.
  await servers.addServers(plan.additions);
}
