import type { components } from "@/core/api/schema.gen";
import type { Tier } from "./tiers";

export type PaidTier = Exclude<Tier, "free">;
export type Receipt = components["schemas"]["Receipt"];

export const PRODUCT_IDS: Record<PaidTier, components["schemas"]["ProductId"]> = {
  personal: "com.siteskiff.app.personal",
  pro: "com.siteskiff.app.pro",
};

export interface Product {
  tier: PaidTier;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
}

export interface Purchase {
  tier: PaidTier;
  receipt: Receipt;
}

/** A "pending" purchase awaits approval or payment. `currentEntitlement` returns it once it completes. */
export type BuyResult = { status: "purchased"; purchase: Purchase } | { status: "cancelled" | "pending" };

/** The app store's one-time purchases. Each method rejects if the store is unreachable or refuses. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  buy(tier: PaidTier): Promise<BuyResult>;
  /** Like `currentEntitlement`, after refreshing from the store, which can ask the user to sign in. */
  restore(): Promise<Purchase | null>;
  /** Returns the owned purchase with the highest tier, or null if the store reports none. Shows no UI. */
  currentEntitlement(): Promise<Purchase | null>;
}
