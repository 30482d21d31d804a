import type { SocketFactory } from "@/core/remote/socket";

/** Node's crypto API. On the phone, react-native-quick-crypto implements it. */
export type PlatformCrypto = typeof import("crypto");

export interface SshPlatform {
  sockets: SocketFactory;
  crypto: PlatformCrypto;
}
