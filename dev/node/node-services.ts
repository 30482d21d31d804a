// The app's own protocol code on Node's sockets and crypto, for the RPC proxy, the tests and the benchmark.
import crypto from "node:crypto";
import { argon2d, argon2i, argon2id } from "@noble/hashes/argon2";
import { createKeyService } from "@/core/keys/key-service";
import type { DeriveArgon2 } from "@/core/keys/ppk-key";
import { createConnectRemote } from "@/core/remote/connect-remote";
import { nodeSockets } from "./node-sockets";

const deriveArgon2: DeriveArgon2 = (variant, { message, nonce, memory, passes, parallelism, tagLength }) =>
  ({ argon2d, argon2i, argon2id })[variant](message, nonce, { m: memory, t: passes, p: parallelism, dkLen: tagLength });

export const connectRemote = createConnectRemote({ sockets: nodeSockets, crypto });
export const keys = createKeyService(crypto, deriveArgon2);
