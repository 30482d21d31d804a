import { useStore } from "zustand";
import { SERVER_LIMITS, type Tier } from "@/core/account/tiers";
import { omitTombstones } from "@/core/servers/server-store";
import { useStores } from "./use-stores";

interface ServerQuota {
  tier: Tier;
  serverCount: number;
  /** Infinity on Pro. */
  serverLimit: number;
  canAddServer: boolean;
}

export function useServerQuota(): ServerQuota {
  const { servers, entitlement } = useStores();
  const tier = useStore(entitlement, (state) => state.tier);
  const serverCount = useStore(servers, (state) => omitTombstones(state).length);
  return { tier, serverCount, serverLimit: SERVER_LIMITS[tier], canAddServer: serverCount < SERVER_LIMITS[tier] };
}
