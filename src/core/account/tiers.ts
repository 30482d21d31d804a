import type { Server } from "@/core/servers/server";
import { omitTombstones } from "@/core/servers/server-store";

/** In ascending order. */
export const TIERS = ["free", "personal", "pro"] as const;
export type Tier = (typeof TIERS)[number];

export const SERVER_LIMITS: Record<Tier, number> = { free: 2, personal: 5, pro: Number.POSITIVE_INFINITY };

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return TIERS.indexOf(tier) > TIERS.indexOf(otherTier);
}

/** Returns the ids of the servers beyond the limit of `tier`. The oldest servers stay usable. */
export function getLockedServerIds(servers: Server[], tier: Tier): Set<string> {
  const serversByAge = omitTombstones(servers).sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
  return new Set(serversByAge.slice(SERVER_LIMITS[tier]).map((server) => server.id));
}
