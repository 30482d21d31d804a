import { useStore } from "zustand";
import type { Server } from "@/core/servers/server";
import { findServer } from "@/core/servers/server-store";
import { useStores } from "./use-stores";

/** Returns undefined for an unknown or deleted server. */
export function useServer(serverId: string | undefined): Server | undefined {
  return useStore(useStores().servers, (servers) => findServer(servers, serverId));
}
