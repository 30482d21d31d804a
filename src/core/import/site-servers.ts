import { getAddressKey } from "@/core/servers/known-hosts";
import { DEFAULT_SERVER_SETTINGS, MAX_NAME_LENGTH, type ServerSettings } from "@/core/servers/server";
import { fromServerForm, toServerForm } from "@/core/servers/server-form";
import type { NewServer } from "@/core/servers/server-store";
import type { JumpHost, Site } from "./site";

/** Its `settings.jumpServerId` is the id of another ImportedServer. */
export type ImportedServer = NewServer & { id: string };

function shortenName(name: string): string {
  return name
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, "");
}

/** Converts "C:\ftp" to "/C:/ftp", the form that Windows servers accept from a POSIX client. */
function toPosixPath(path: string): string {
  return /^[a-z]:(\\|$)/i.test(path) ? `/${path.replaceAll("\\", "/")}` : path;
}

/** Passes `values` through the server form's rules, so that an imported server equals a typed one. */
function createServer(values: Partial<ServerSettings>, password?: string): ImportedServer {
  const { settings, credential } = fromServerForm(
    toServerForm({ ...DEFAULT_SERVER_SETTINGS, ...values }, { password }),
  );
  return { id: crypto.randomUUID(), settings: { ...settings, bookmarks: [] }, credential };
}

function toServer(site: Site): ImportedServer {
  const values: Partial<ServerSettings> = {
    name: shortenName(site.name),
    group: site.group ?? "",
    protocol: site.protocol,
    ftpsMode: site.ftpsMode ?? undefined,
    host: site.host,
    port: site.port,
    username: site.username ?? "",
    authMethod: site.authMethod === "key" ? "key" : "password",
    asksForPassword: site.authMethod === "interactive",
    passiveMode: site.passiveMode ?? true,
    initialPath: toPosixPath(site.initialPath ?? ""),
  };
  return createServer(values, site.password ?? undefined);
}

function getLoginKey(address: JumpHost): string {
  return `${address.username ?? ""}@${getAddressKey(address)}`;
}

/** Returns a server for each site, followed by one for each jump host that is not among `sites`. */
export function toImportedServers(sites: Site[]): ImportedServer[] {
  const servers = sites.map(toServer);
  const sftpServers = servers.filter(({ settings }) => settings.protocol === "sftp");
  const serversByLogin = new Map(sftpServers.map((server) => [getLoginKey(server.settings), server]));

  function addJumpServer(jumpHost: JumpHost, group: string): ImportedServer {
    const jumpServer = createServer({ ...jumpHost, username: jumpHost.username ?? "", group });
    serversByLogin.set(getLoginKey(jumpHost), jumpServer);
    servers.push(jumpServer);
    return jumpServer;
  }

  for (const [index, site] of sites.entries()) {
    // A ProxyJump under "Host *" also applies to the jump host itself.
    if (!site.jumpHost || getLoginKey(site.jumpHost) === getLoginKey(site)) continue;
    const { settings } = servers[index];
    const jumpServer = serversByLogin.get(getLoginKey(site.jumpHost)) ?? addJumpServer(site.jumpHost, settings.group);
    settings.jumpServerId = jumpServer.id;
  }
  return servers;
}
