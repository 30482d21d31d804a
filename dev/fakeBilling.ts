import { type Billing, type PaidTier, PRODUCT_IDS, type Product, type Purchase } from "@/core/account/billing";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";

const GRANT_KEY = "fake-billing.grant";
const PRODUCTS: Product[] = [
  { tier: "personal", displayPrice: "$9.99" },
  { tier: "pro", displayPrice: "$24.99" },
];

export interface FakeBilling extends Billing {
  /** "fail" and "stall" apply to every call, and the others to `buy`. A stalled call never settles. */
  mode: "grant" | "fail" | "stall" | "cancel" | "defer";
}

declare global {
  /** The development entries expose their instance, so that the JavaScript console can set its `mode`. */
  var fakeBilling: FakeBilling;
}

/** Only the verifier in server/dev accepts this receipt. */
function createPurchase(tier: PaidTier): Purchase {
  const signedData = JSON.stringify({ productId: PRODUCT_IDS[tier], transactionId: crypto.randomUUID() });
  return { tier, receipt: { store: "appStore", signedData } };
}

/** Grants a purchase instantly and keeps the last grant in `storage`. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  async function waitForStore(): Promise<void> {
    if (billing.mode === "stall") await new Promise(() => undefined);
    if (billing.mode === "fail") throw new Error('fakeBilling.mode is "fail"');
  }

  async function readGrant(): Promise<Purchase | null> {
    await waitForStore();
    return JSON.parse((await storage.getItem(GRANT_KEY)) ?? "null");
  }

  const billing: FakeBilling = {
    mode: "grant",
    async getProducts() {
      await waitForStore();
      return PRODUCTS;
    },
    async buy(tier) {
      await waitForStore();
      if (billing.mode === "cancel") return { status: "cancelled" };
      if (billing.mode === "defer") return { status: "pending" };
      const purchase = createPurchase(tier);
      await storage.setItem(GRANT_KEY, JSON.stringify(purchase));
      return { status: "purchased", purchase };
    },
    restore: readGrant,
    currentEntitlement: readGrant,
  };
  return billing;
}
