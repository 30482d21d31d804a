import * as z from "zod/mini";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPersistedStore, type PersistedStore } from "@/core/storage/persisted-store";
import type { DocumentFormat } from "@/core/storage/stored-document";
import { getNextTimestamp } from "./server";

/** The `keyType` of an FTPS certificate pin. */
export const CERTIFICATE_KEY_TYPE = "x509";

/** The latest decision about one host and port. */
export const knownHostSchema = z.looseObject({
  /** Lowercase. */
  host: z.string(),
  port: z.int(),
  /** An SSH key type such as "ssh-ed25519", or CERTIFICATE_KEY_TYPE. */
  keyType: z.string(),
  /** Lowercase hexadecimal. */
  fingerprintSha256: z.string(),
  /** The time of the decision, which is the time of forgetting if `forgotten` is set. */
  trustedAt: z.number(),
  forgotten: z.boolean(),
});

export type KnownHost = z.infer<z.ZodMiniObject<typeof knownHostSchema.shape>>;
export type HostAddress = Pick<KnownHost, "host" | "port">;
export type HostIdentity = Pick<KnownHost, "keyType" | "fingerprintSha256">;

export interface KnownHostStore extends PersistedStore<KnownHost[]> {
  getTrustedHost(address: HostAddress): KnownHost | undefined;
  /** Replaces whatever was trusted for `address`. */
  trustHost(address: HostAddress, identity: HostIdentity): Promise<void>;
  forgetHost(knownHost: KnownHost): Promise<void>;
}

const KNOWN_HOSTS_FORMAT: DocumentFormat<KnownHost[]> = {
  key: "known-hosts",
  formatVersion: 1,
  schema: z.array(knownHostSchema),
};

export function getAddressKey({ host, port }: HostAddress): string {
  return `${host.toLowerCase()}:${port}`;
}

export async function loadKnownHostStore(storage: KeyValueStorage): Promise<KnownHostStore> {
  const store = await loadPersistedStore(storage, KNOWN_HOSTS_FORMAT, []);

  function findRecord(address: HostAddress): KnownHost | undefined {
    return store.getState().find((record) => getAddressKey(record) === getAddressKey(address));
  }

  function recordDecision(address: HostAddress, identity: HostIdentity, forgotten: boolean): Promise<void> {
    return store.update((records) => {
      const previousRecord = findRecord(address);
      const nextRecord: KnownHost = {
        host: address.host.toLowerCase(),
        port: address.port,
        keyType: identity.keyType,
        fingerprintSha256: identity.fingerprintSha256,
        trustedAt: getNextTimestamp(previousRecord?.trustedAt),
        forgotten,
      };
      return [...records.filter((record) => record !== previousRecord), nextRecord];
    });
  }

  return {
    ...store,
    getTrustedHost(address) {
      const record = findRecord(address);
      return record?.forgotten ? undefined : record;
    },
    trustHost: (address, identity) => recordDecision(address, identity, false),
    forgetHost: (knownHost) => recordDecision(knownHost, knownHost, true),
  };
}
