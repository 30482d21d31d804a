import { DOMParser, Element, onErrorStopParsing, Text } from "@xmldom/xmldom";
import type { FtpsMode, Protocol } from "@/core/servers/server";
import { ANONYMOUS_USERNAME } from "@/core/servers/server-form";
import { decodeFileZillaPath } from "./filezilla-path";
import { createSiteEntry, createSkippedEntry, type Site, type SiteEntry } from "./site";

const PROTOCOLS_BY_NUMBER: Partial<Record<number, { protocol: Protocol; ftpsMode?: FtpsMode }>> = {
  // FileZilla falls back to plain FTP for 0. An imported site never does so silently.
  0: { protocol: "ftps", ftpsMode: "explicit" },
  1: { protocol: "sftp" },
  3: { protocol: "ftps", ftpsMode: "implicit" },
  4: { protocol: "ftps", ftpsMode: "explicit" },
  6: { protocol: "ftp" },
};
const AUTH_METHODS_BY_LOGON_TYPE: Partial<Record<number, Site["authMethod"]>> = {
  0: "anonymous",
  3: "interactive",
  5: "key",
};
/** "Normal" and "Account". */
const LOGON_TYPES_WITH_PASSWORD = [1, 4];

function findChild(parent: Element, tagName: string): Element | undefined {
  return getChildElements(parent).find((child) => child.tagName === tagName);
}

function getChildElements(parent: Element): Element[] {
  return Array.from(parent.childNodes).filter((node) => node instanceof Element);
}

/** Leaves out the text of child elements. */
function getOwnText(element: Element | undefined): string {
  return Array.from(element?.childNodes ?? [], (node) => (node instanceof Text ? node.data : "")).join("");
}

/** Returns undefined for a password that is encrypted under FileZilla's master password. */
function decodePassword(passElement: Element | undefined): string | undefined {
  const encoding = passElement?.getAttribute("encoding");
  if (encoding === "base64") return Buffer.from(getOwnText(passElement).trim(), "base64").toString();
  return encoding ? undefined : getOwnText(passElement);
}

function parseServer(server: Element, groupNames: string[], isFromWindows: boolean): SiteEntry {
  const children = new Map(getChildElements(server).map((child) => [child.tagName, child]));
  const getValue = (tagName: string): string => getOwnText(children.get(tagName)).trim();
  const host = getValue("Host");
  const label = { name: getValue("Name") || getOwnText(server).trim() || host, group: groupNames.join("/") || null };
  const protocol = PROTOCOLS_BY_NUMBER[Number(getValue("Protocol"))];
  if (!protocol) return createSkippedEntry(label, "unsupported-protocol");

  const logonType = Number(getValue("Logontype"));
  const authMethod = AUTH_METHODS_BY_LOGON_TYPE[logonType] ?? "password";
  return createSiteEntry(label, {
    ...protocol,
    host,
    port: getValue("Port"),
    username: authMethod === "anonymous" ? ANONYMOUS_USERNAME : getValue("User"),
    password: LOGON_TYPES_WITH_PASSWORD.includes(logonType) ? decodePassword(children.get("Pass")) : undefined,
    authMethod,
    initialPath: decodeFileZillaPath(getOwnText(children.get("RemoteDir")), isFromWindows),
    isActiveMode: getValue("PasvMode") === "MODE_ACTIVE",
  });
}

function parseGroupElement(element: Element, groupNames: string[], isFromWindows: boolean): SiteEntry[] {
  return getChildElements(element).flatMap((child) => {
    if (child.tagName === "Server") return parseServer(child, groupNames, isFromWindows);
    if (child.tagName !== "Folder") return [];
    return parseGroupElement(child, [...groupNames, getOwnText(child).trim()], isFromWindows);
  });
}

/** Reads sitemanager.xml, or the file that File > Export writes. */
export function parseFileZilla(xml: string): SiteEntry[] {
  const root = new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, "text/xml").documentElement;
  const servers = root && findChild(root, "Servers");
  return servers ? parseGroupElement(servers, [], root.getAttribute("platform") === "windows") : [];
}
