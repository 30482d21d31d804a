import { type FtpsMode, getDefaultPort, MAX_PORT, type Protocol } from "@/core/servers/server";
import { ANONYMOUS_USERNAME, HOST_PATTERN } from "@/core/servers/server-form";
import { ImportError, type ImportErrorCode } from "./import-error";

/** The servers share one storage row, which Android limits to about 2 MB. */
const MAX_SITE_COUNT = 2_000;

export interface JumpHost {
  host: string;
  port: number;
  username: string | null;
}

/** A saved site of another app. Absent and inapplicable values are null. */
export interface Site {
  name: string;
  /** Nested folders are joined with "/". */
  group: string | null;
  protocol: Protocol;
  ftpsMode: FtpsMode | null;
  host: string;
  port: number;
  username: string | null;
  password: string | null;
  authMethod: "password" | "key" | "anonymous" | "interactive";
  initialPath: string | null;
  passiveMode: boolean | null;
  jumpHost: JumpHost | null;
}

export type SkipReason =
  | "unsupported-protocol"
  | "invalid-address"
  | "default-settings"
  | "workspace"
  | "multiple-jump-hosts"
  | "proxy-command"
  | "include-not-read"
  // A whole file among several.
  | ImportErrorCode;

export type SiteLabel = Pick<Site, "name" | "group">;

export interface SkippedEntry extends SiteLabel {
  skipped: true;
  reason: SkipReason;
}

export type SiteEntry = Site | SkippedEntry;

/** What a parser read. An empty string counts as absent. */
interface SiteFields extends Pick<Site, "protocol" | "host"> {
  ftpsMode?: FtpsMode;
  port?: string;
  username?: string;
  password?: string;
  /** Without it, the method follows from `hasKeyFile` and `username`. */
  authMethod?: Site["authMethod"];
  hasKeyFile?: boolean;
  initialPath?: string;
  isActiveMode?: boolean;
  jumpHost?: { host: string; port?: string; username?: string };
}

export function createSkippedEntry({ name, group }: SiteLabel, reason: SkipReason): SkippedEntry {
  return { name, group, skipped: true, reason };
}

export function assertSiteCount(siteCount: number): void {
  if (siteCount > MAX_SITE_COUNT) throw new ImportError("too-many-sites");
}

function isValidAddress({ host, port }: Pick<Site, "host" | "port">): boolean {
  return HOST_PATTERN.test(host) && Number.isInteger(port) && port >= 1 && port <= MAX_PORT;
}

function inferAuthMethod({ protocol, hasKeyFile, username }: SiteFields): Site["authMethod"] {
  if (protocol === "sftp") return hasKeyFile ? "key" : "password";
  return username === ANONYMOUS_USERNAME ? "anonymous" : "password";
}

function toAddress({ host, port, username }: NonNullable<SiteFields["jumpHost"]>, defaultPort: number): JumpHost {
  return {
    host: host.trim().replace(/^\[(.*)\]$/, "$1"),
    port: port ? Number(port) : defaultPort,
    username: username?.trim() || null,
  };
}

/** Applies the defaults that all formats share. A site without a valid host and port is skipped. */
export function createSiteEntry(label: SiteLabel, fields: SiteFields): SiteEntry {
  const { protocol, ftpsMode = "explicit", jumpHost } = fields;
  const isSftp = protocol === "sftp";
  const site: Site = {
    ...label,
    ...toAddress(fields, getDefaultPort(protocol, ftpsMode)),
    protocol,
    ftpsMode: protocol === "ftps" ? ftpsMode : null,
    password: fields.password || null,
    authMethod: fields.authMethod ?? inferAuthMethod(fields),
    initialPath: fields.initialPath || null,
    passiveMode: isSftp ? null : !fields.isActiveMode,
    jumpHost: isSftp && jumpHost ? toAddress(jumpHost, getDefaultPort("sftp")) : null,
  };
  const isValid = isValidAddress(site) && (!site.jumpHost || isValidAddress(site.jumpHost));
  return isValid ? site : createSkippedEntry(label, "invalid-address");
}
