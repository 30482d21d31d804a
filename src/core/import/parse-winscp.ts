import { parse } from "js-ini";
import type { Protocol } from "@/core/servers/server";
import { createSiteEntry, createSkippedEntry, type SiteEntry } from "./site";

const SESSION_PREFIX = "Sessions\\";
const UTF8_PREFIX = "%EF%BB%BF";
/** SCP, SFTP with SCP as a fallback, and SFTP. */
const SSH_FS_PROTOCOLS = ["0", "1", "2"];
const FTP_FS_PROTOCOL = "5";

/** "%EF%BB%BFCaf%C3%A9" is UTF-8. Without that prefix the code page is not recorded, and is taken to be Latin-1. */
function decodeText(escapedText: string): string {
  const isUtf8 = escapedText.startsWith(UTF8_PREFIX);
  return escapedText
    .slice(isUtf8 ? UTF8_PREFIX.length : 0)
    .replace(/(%[\dA-F]{2})+/gi, (escapes) =>
      Buffer.from(escapes.replaceAll("%", ""), "hex").toString(isUtf8 ? "utf8" : "latin1"),
    );
}

function decodeValue(value: string): string {
  return decodeText(value.replace(/^"(.*)"$/, "$1"));
}

/** WinSCP omits each key that has its default value. The default port is 22 for every protocol. */
const SESSION_DEFAULTS = {
  HostName: "",
  PortNumber: "22",
  UserName: "",
  FSProtocol: "1",
  Ftps: "0",
  FtpPasvMode: "1",
  RemoteDirectory: "",
  PublicKeyFile: "",
  IsWorkspace: "0",
  Tunnel: "0",
  TunnelHostName: "",
  TunnelPortNumber: "22",
  TunnelUserName: "",
};

type Session = typeof SESSION_DEFAULTS;

/** Keys ignore case, as in every Windows INI file. */
function toSession(section: object): Session {
  const values = new Map(Object.entries(section).map(([key, value]) => [key.toLowerCase(), String(value)]));
  const session = { ...SESSION_DEFAULTS };
  for (const key of Object.keys(session) as (keyof Session)[]) {
    session[key] = values.get(key.toLowerCase()) || session[key];
  }
  return session;
}

function splitUsername(hostName: string, defaultUsername: string): { host: string; username: string } {
  const index = hostName.lastIndexOf("@");
  return { host: hostName.slice(index + 1), username: index === -1 ? defaultUsername : hostName.slice(0, index) };
}

function getProtocol({ FSProtocol, Ftps }: Session): Protocol | undefined {
  if (FSProtocol === FTP_FS_PROTOCOL) return Ftps === "0" ? "ftp" : "ftps";
  return SSH_FS_PROTOCOLS.includes(FSProtocol) ? "sftp" : undefined;
}

function parseSession(path: string, session: Session): SiteEntry {
  const groupNames = path.split("/");
  const label = { name: groupNames.pop() ?? "", group: groupNames.join("/") || null };
  if (path === "Default Settings") return createSkippedEntry(label, "default-settings");
  if (session.IsWorkspace === "1") return createSkippedEntry(label, "workspace");
  const protocol = getProtocol(session);
  if (!protocol) return createSkippedEntry(label, "unsupported-protocol");

  const tunnel = { ...splitUsername(session.TunnelHostName, session.TunnelUserName), port: session.TunnelPortNumber };
  return createSiteEntry(label, {
    ...splitUsername(session.HostName, session.UserName),
    protocol,
    ftpsMode: session.Ftps === "1" ? "implicit" : "explicit",
    port: session.PortNumber,
    hasKeyFile: session.PublicKeyFile !== "",
    initialPath: session.RemoteDirectory,
    isActiveMode: session.FtpPasvMode === "0",
    jumpHost: session.Tunnel === "1" ? tunnel : undefined,
  });
}

/** Reads WinSCP.ini. Its obfuscated passwords are not imported. */
export function parseWinScp(ini: string): SiteEntry[] {
  return Object.entries(parse(ini, { comment: [";", "#"], autoTyping: decodeValue }))
    .filter(([sectionName]) => sectionName.startsWith(SESSION_PREFIX))
    .map(([sectionName, values]) =>
      parseSession(decodeText(sectionName.slice(SESSION_PREFIX.length)), toSession(Object(values))),
    );
}
