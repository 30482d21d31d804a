import { sortByName } from "@/core/browser/sort-entries";
import type { Server } from "./server";
import { omitTombstones } from "./server-store";

export interface ServerGroup {
  /** Empty for the ungrouped servers, which come last. */
  name: string;
  servers: Server[];
}

function matchesQuery({ name, host, username, group }: Server, lowercaseQuery: string): boolean {
  return [name, `${username}@${host}`, group].some((field) => field.toLowerCase().includes(lowercaseQuery));
}

/** Groups the servers that match `query`, ordering groups and servers by name. */
export function groupServers(servers: Server[], query: string): ServerGroup[] {
  const lowercaseQuery = query.trim().toLowerCase();
  const groups = new Map<string, ServerGroup>();
  for (const server of sortByName(omitTombstones(servers))) {
    if (!matchesQuery(server, lowercaseQuery)) continue;
    const group = groups.get(server.group.toLowerCase()) ?? { name: server.group, servers: [] };
    group.servers.push(server);
    groups.set(server.group.toLowerCase(), group);
  }
  const sortedGroups = sortByName([...groups.values()]);
  return [...sortedGroups.filter((group) => group.name), ...sortedGroups.filter((group) => !group.name)];
}
