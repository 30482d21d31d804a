import * as z from "zod/mini";
import type { DocumentFormat } from "@/core/storage/stored-document";
import { isHigherTier, TIERS, type Tier } from "./tiers";

const entitlementSchema = z.looseObject({
  /** The effective tier: the higher of the two below. */
  tier: z.enum(TIERS),
  /** Owned in this device's app store. */
  storeTier: z.optional(z.enum(TIERS)),
  /** Recorded for the account that is signed in. */
  accountTier: z.optional(z.enum(TIERS)),
});

/** The last known tier, which applies while the store and the API are unreachable. */
export type Entitlement = z.infer<z.ZodMiniObject<typeof entitlementSchema.shape>>;

export const ENTITLEMENT_FORMAT: DocumentFormat<Entitlement> = {
  key: "entitlement",
  formatVersion: 1,
  schema: entitlementSchema,
};

export const FREE_ENTITLEMENT: Entitlement = { tier: "free" };

/** Returns `entitlement` itself if `source` already has `sourceTier`. */
export function applySourceTier(
  entitlement: Entitlement,
  source: "storeTier" | "accountTier",
  sourceTier: Tier,
): Entitlement {
  if ((entitlement[source] ?? "free") === sourceTier) return entitlement;
  const nextEntitlement: Entitlement = { ...entitlement, [source]: sourceTier };
  const { storeTier = "free", accountTier = "free" } = nextEntitlement;
  return { ...nextEntitlement, tier: isHigherTier(storeTier, accountTier) ? storeTier : accountTier };
}
