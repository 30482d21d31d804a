import { parseAddress } from "@/core/servers/parse-address";
import { assertSiteCount, createSiteEntry, createSkippedEntry, type SiteEntry } from "./site";
import {
  type ConfigBlock,
  getHostName,
  type HostOptions,
  parseConfigBlocks,
  resolveHostOptions,
} from "./ssh-config-blocks";

function getAddress(alias: string, options: HostOptions): { host: string; port?: string; username?: string } {
  return { host: getHostName(alias, options), port: options.get("port"), username: options.get("user") };
}

function resolveSite(blocks: ConfigBlock[], alias: string): SiteEntry {
  const label = { name: alias, group: null };
  const options = resolveHostOptions(blocks, alias);
  const hasKeyFile = (options.get("identityfile") ?? "none") !== "none";
  const fields = { ...getAddress(alias, options), protocol: "sftp" as const, hasKeyFile };
  // The earlier of the two keywords applies.
  const [proxyKeyword, proxy = "none"] = [...options].find(([keyword]) => /^proxy(jump|command)$/.test(keyword)) ?? [];
  if (proxy.toLowerCase() === "none") return createSiteEntry(label, fields);
  if (proxyKeyword === "proxycommand") return createSkippedEntry(label, "proxy-command");
  if (proxy.includes(",")) return createSkippedEntry(label, "multiple-jump-hosts");

  const hop = parseAddress(proxy);
  if (!hop) return createSkippedEntry(label, "invalid-address");
  const { host, port, username } = getAddress(hop.host, resolveHostOptions(blocks, hop.host));
  return createSiteEntry(label, {
    ...fields,
    jumpHost: { host, port: hop.port ?? port, username: hop.username ?? username },
  });
}

function getIncludeEntries({ options }: ConfigBlock): SiteEntry[] {
  return options
    .filter(({ keyword }) => keyword === "include")
    .map(({ values }) => createSkippedEntry({ name: values.join(" "), group: null }, "include-not-read"));
}

/** Reads an OpenSSH client configuration: one site for each literal alias. It runs no command and opens no file. */
export function parseSshConfig(text: string): SiteEntry[] {
  const blocks = parseConfigBlocks(text);
  const remainingAliases = new Set(blocks.flatMap((block) => block.aliases));
  assertSiteCount(remainingAliases.size);
  return blocks.flatMap((block) => {
    const newAliases = block.aliases.filter((alias) => remainingAliases.delete(alias));
    return [...newAliases.map((alias) => resolveSite(blocks, alias)), ...getIncludeEntries(block)];
  });
}
