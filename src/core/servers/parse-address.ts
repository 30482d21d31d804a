import type { FtpsMode, Protocol } from "./server";

// sftp://deploy:secret@web1.example.com:2222/var/www or deploy@[2001:db8::1]:2222
const ADDRESS = /^(?:([a-z]+):\/\/)?(?:([^:/\s]+)(?::([^/]*))?@)?(\[[^\]]+\]|[^:/@\s]+)(?::(\d*))?(\/.*)?$/i;

// As in FileZilla, "ftpes" is explicit TLS. "ftps" is ambiguous in practice, so its port decides.
const SCHEME_PROTOCOLS: Partial<Record<string, Protocol>> = {
  sftp: "sftp",
  ssh: "sftp",
  ftp: "ftp",
  ftps: "ftps",
  ftpes: "ftps",
};
const IMPLICIT_FTPS_PORT = "990";

export interface ParsedAddress {
  host: string;
  protocol?: Protocol;
  ftpsMode?: FtpsMode;
  port?: string;
  username?: string;
  password?: string;
  initialPath?: string;
}

function decodeComponent(component: string): string {
  try {
    return decodeURIComponent(component);
  } catch {
    // A literal "%" that starts no escape sequence.
    return component;
  }
}

/** Splits a URL or "user@host:port". Returns null if `text` is neither. Absent parts are undefined. */
export function parseAddress(text: string): ParsedAddress | null {
  const match = ADDRESS.exec(text.trim());
  if (!match) return null;
  const [, scheme, username, password, host, port, path] = match;
  const protocol = scheme ? SCHEME_PROTOCOLS[scheme.toLowerCase()] : undefined;
  if (scheme && !protocol) return null;

  const decodePart = (part: string | undefined): string | undefined => (part && scheme ? decodeComponent(part) : part);
  const ftpsMode = port === IMPLICIT_FTPS_PORT ? "implicit" : "explicit";
  return {
    host: host.replace(/^\[|\]$/g, ""),
    protocol,
    ftpsMode: protocol === "ftps" ? ftpsMode : undefined,
    port: port || undefined,
    username: decodePart(username),
    password: decodePart(password),
    initialPath: path === "/" ? undefined : decodePart(path),
  };
}
