import * as z from "zod/mini";

export const PROTOCOLS = ["sftp", "ftps", "ftp"] as const;
export const MAX_NAME_LENGTH = 60;
export const MAX_PORT = 65_535;

/** Times are milliseconds since the epoch. Unknown fields are kept, since a newer release can sync them here. */
export const serverSchema = z.looseObject({
  id: z.uuid(),
  name: z.string().check(z.minLength(1), z.maxLength(MAX_NAME_LENGTH)),
  host: z.string(),
  port: z.int().check(z.minimum(1), z.maximum(MAX_PORT)),
  protocol: z.enum(PROTOCOLS),
  ftpsMode: z.optional(z.enum(["explicit", "implicit"])),
  username: z.string(),
  authMethod: z.enum(["password", "key"]),
  /** The password is requested for each connection and never stored. */
  asksForPassword: z.boolean(),
  passiveMode: z.boolean(),
  /** Absolute, or relative to the home directory. */
  initialPath: z.string(),
  /** Empty for an ungrouped server. */
  group: z.string(),
  bookmarks: z.array(z.string()),
  jumpServerId: z.optional(z.uuid()),
  allowsLegacyAlgorithms: z.boolean(),
  createdAt: z.number(),
  updatedAt: z.number(),
  lastConnectedAt: z.optional(z.number()),
  deleted: z.boolean(),
});

export type Server = z.infer<z.ZodMiniObject<typeof serverSchema.shape>>;
export type Protocol = Server["protocol"];
export type FtpsMode = NonNullable<Server["ftpsMode"]>;
/** The fields that a user sets. */
export type ServerSettings = Omit<Server, "id" | "createdAt" | "updatedAt" | "lastConnectedAt" | "deleted">;

/** `privateKey` is an unencrypted OpenSSH key: its passphrase is used once, at import, and is not stored. */
export const credentialSchema = z.looseObject({
  password: z.optional(z.string()),
  privateKey: z.optional(z.string()),
});

export type Credential = z.infer<z.ZodMiniObject<typeof credentialSchema.shape>>;

export const DEFAULT_SERVER_SETTINGS: ServerSettings = {
  name: "",
  host: "",
  port: 22,
  protocol: "sftp",
  username: "",
  authMethod: "password",
  asksForPassword: false,
  passiveMode: true,
  initialPath: "",
  group: "",
  bookmarks: [],
  allowsLegacyAlgorithms: false,
};

export function getDefaultPort(protocol: Protocol, ftpsMode?: FtpsMode): number {
  if (protocol === "sftp") return 22;
  return protocol === "ftps" && ftpsMode === "implicit" ? 990 : 21;
}

/** Returns "user@host", followed by the port unless it is the default. */
export function formatServerAddress(
  server: Pick<Server, "protocol" | "ftpsMode" | "host" | "port" | "username">,
): string {
  const { protocol, ftpsMode, host, port, username } = server;
  const userPrefix = username && `${username}@`;
  if (port === getDefaultPort(protocol, ftpsMode)) return `${userPrefix}${host}`;
  return `${userPrefix}${host.includes(":") ? `[${host}]` : host}:${port}`;
}

/** Returns a timestamp later than `previousTimestamp`, even if another device's clock produced that one. */
export function getNextTimestamp(previousTimestamp = 0): number {
  return Math.max(Date.now(), previousTimestamp + 1);
}
