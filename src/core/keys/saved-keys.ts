import type { CredentialStore } from "@/core/servers/credential-store";
import type { Server } from "@/core/servers/server";
import { omitTombstones } from "@/core/servers/server-store";

interface SavedKey {
  privateKey: string;
  serverNames: string[];
}

/** Returns each distinct private key that `servers` log in with. */
export async function listSavedKeys(servers: Server[], credentials: CredentialStore): Promise<SavedKey[]> {
  const serverNamesByKey = new Map<string, string[]>();
  for (const { id, name } of omitTombstones(servers).filter((server) => server.authMethod === "key")) {
    const privateKey = (await credentials.getCredential(id))?.privateKey;
    if (privateKey) serverNamesByKey.set(privateKey, [...(serverNamesByKey.get(privateKey) ?? []), name]);
  }
  return Array.from(serverNamesByKey, ([privateKey, serverNames]) => ({ privateKey, serverNames }));
}
