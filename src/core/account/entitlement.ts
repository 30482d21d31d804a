import * as z from "zod/mini";
import type { DocumentFormat } from "@/core/storage/stored-document";
import { TIERS } from "./tiers";

const entitlementSchema = z.looseObject({ tier: z.enum(TIERS) });

/** The last known tier, which applies while the store and the API are unreachable. */
export type Entitlement = z.infer<z.ZodMiniObject<typeof entitlementSchema.shape>>;

export const ENTITLEMENT_FORMAT: DocumentFormat<Entitlement> = {
  key: "entitlement",
  formatVersion: 1,
  schema: entitlementSchema,
};

export const FREE_ENTITLEMENT: Entitlement = { tier: "free" };
