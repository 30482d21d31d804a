import * as z from "zod/mini";
import type { Server } from "./server";
import { findServer, requireServer } from "./server-store";

/** Identifies the file system that a stored remote path refers to. A server's id does not, since its host is editable. */
export const remoteAccountSchema = z.object({
  /** SFTP and FTP can give one user different root directories. FTP and FTPS do not. */
  protocolFamily: z.enum(["sftp", "ftp"]),
  host: z.string(),
  port: z.int(),
  username: z.string(),
});

export type RemoteAccount = z.infer<typeof remoteAccountSchema>;

/** Throws "server-missing" for an unknown or deleted server. */
export function getRemoteAccount(servers: Server[], serverId: string): RemoteAccount {
  const { protocol, host, port, username } = requireServer(servers, serverId);
  return { protocolFamily: protocol === "sftp" ? "sftp" : "ftp", host: host.toLowerCase(), port, username };
}

/** Reports whether the server with `serverId` exists and now logs in to another account than `account`. */
export function hasAccountChanged(
  servers: Server[],
  { serverId, account }: { serverId: string; account: RemoteAccount },
): boolean {
  if (!findServer(servers, serverId)) return false;
  const { protocolFamily, host, port, username } = getRemoteAccount(servers, serverId);
  // An imported server can lack its username, which its first login then stores.
  const hasUsernameChanged = account.username !== "" && account.username !== username;
  return (
    hasUsernameChanged || account.protocolFamily !== protocolFamily || account.host !== host || account.port !== port
  );
}
