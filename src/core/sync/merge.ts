import stringify from "fast-json-stable-stringify";
import { getAddressKey, type KnownHost } from "@/core/servers/known-hosts";
import { hasLoginSecret } from "@/core/servers/login-options";
import type { ServerRecord } from "./vault-payload";

export const TOMBSTONE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const LOGIN_FIELDS = ["host", "username", "authMethod", "asksForPassword"] as const;

/** Breaks a tie by canonical JSON, so that every device selects the same value. */
function isNewer<T>(first: T, second: T, getTimestamp: (value: T) => number): boolean {
  const difference = getTimestamp(first) - getTimestamp(second);
  if (difference !== 0) return difference > 0;
  return !isSameJson(first, second) && stringify(first) > stringify(second);
}

function hasLostCredential({ server, credential = {} }: ServerRecord): boolean {
  return !server.asksForPassword && !hasLoginSecret(server, credential);
}

/** Replaces a lost credential with that of `other`, unless it was meant for another login. */
function fillCredential(record: ServerRecord, other: ServerRecord): ServerRecord {
  const { server } = record;
  if (server.deleted) return { server };
  const hasSameLogin = LOGIN_FIELDS.every((field) => server[field] === other.server[field]);
  const source = hasSameLogin && hasLostCredential(record) && !hasLostCredential(other) ? other : record;
  return { server, credential: source.credential };
}

function mergeRecordPair(local: ServerRecord, remote: ServerRecord): ServerRecord {
  const localCandidate = fillCredential(local, remote);
  const remoteCandidate = fillCredential(remote, local);
  const isLocalNewer = isNewer(localCandidate, remoteCandidate, ({ server }) => server.updatedAt);
  const { server, credential } = isLocalNewer ? localCandidate : remoteCandidate;
  return { ...remote, server, credential, storedAt: isLocalNewer ? undefined : remote.storedAt };
}

/**
 * Returns the newest record of each server, in the vault's order. Absence never deletes.
 *
 * A tombstone's lifetime starts when it enters the vault and is measured against `vaultUpdatedAt`, which comes from
 * the API server's clock. Neither a late upload nor a wrong device clock shortens it.
 */
export function mergeServerRecords(
  localRecords: ServerRecord[],
  remoteRecords: ServerRecord[],
  vaultUpdatedAt: number,
): ServerRecord[] {
  const recordsById = new Map<string, ServerRecord>();
  for (const remote of remoteRecords) {
    const storedAt = remote.server.deleted ? (remote.storedAt ?? vaultUpdatedAt) : undefined;
    recordsById.set(remote.server.id, { ...remote, storedAt });
  }
  for (const local of localRecords) {
    const remote = recordsById.get(local.server.id);
    recordsById.set(local.server.id, remote ? mergeRecordPair(local, remote) : local);
  }

  const liveRecords = [...localRecords, ...remoteRecords].filter(({ server }) => !server.deleted);
  const liveIds = new Set(liveRecords.map(({ server }) => server.id));
  return [...recordsById.values()].filter(
    ({ server, storedAt = vaultUpdatedAt }) =>
      liveIds.has(server.id) || vaultUpdatedAt - storedAt <= TOMBSTONE_LIFETIME_MS,
  );
}

/** Returns the newest decision about each address, in the vault's order. */
export function mergeKnownHosts(localHosts: KnownHost[], remoteHosts: KnownHost[]): KnownHost[] {
  const hostsByAddress = new Map(remoteHosts.map((remote) => [getAddressKey(remote), remote]));
  for (const local of localHosts) {
    const remote = hostsByAddress.get(getAddressKey(local));
    if (!remote || isNewer(local, remote, ({ trustedAt }) => trustedAt))
      hostsByAddress.set(getAddressKey(local), local);
  }
  return [...hostsByAddress.values()];
}

/** Compares JSON values, ignoring the order of keys. The native serializer settles most cases much faster. */
export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second) || stringify(first) === stringify(second);
}
