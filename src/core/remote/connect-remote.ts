import { connectFtp } from "@/core/ftp/ftp-client";
import { connectSftp } from "@/core/ssh/sftp-client";
import type { SshPlatform } from "@/core/ssh/ssh-platform";
import type { ConnectRemote } from "./connect-options";

/** Returns the function that connects with the client for `options.endpoint.protocol`. */
export function createConnectRemote(platform: SshPlatform): ConnectRemote {
  return (options) =>
    options.endpoint.protocol === "sftp" ? connectSftp(platform, options) : connectFtp(platform.sockets, options);
}
