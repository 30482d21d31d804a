import * as z from "zod/mini";
import { type KnownHost, knownHostSchema } from "@/core/servers/known-hosts";
import { type Credential, credentialSchema, type Server, serverSchema } from "@/core/servers/server";

export const PAYLOAD_FORMAT_VERSION = 1;

/** A server and its credential, which merge as one. */
export interface ServerRecord {
  server: Server;
  /** Absent in a tombstone, and if the device that wrote the record had lost it. */
  credential?: Credential;
  /** For a tombstone, the time by the API server's clock at which it entered the vault. */
  storedAt?: number;
}

/** The plaintext of a vault. */
export interface VaultPayload {
  formatVersion: number;
  servers: ServerRecord[];
  knownHosts: KnownHost[];
}

/** Keeps unknown fields at every level, since a newer release can write them. */
export const vaultPayloadSchema: z.ZodMiniType<VaultPayload> = z.looseObject({
  formatVersion: z.int(),
  servers: z.array(
    z.looseObject({ server: serverSchema, credential: z.optional(credentialSchema), storedAt: z.optional(z.number()) }),
  ),
  knownHosts: z.array(knownHostSchema),
});

export const EMPTY_PAYLOAD: VaultPayload = { formatVersion: PAYLOAD_FORMAT_VERSION, servers: [], knownHosts: [] };
