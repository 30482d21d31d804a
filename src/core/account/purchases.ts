import pLimit from "p-limit";
import { hasApiErrorCode } from "@/core/api/api-error";
import type { PersistedStore } from "@/core/storage/persisted-store";
import type { Billing, BuyResult, PaidTier, Product, Purchase } from "./billing";
import { BillingError } from "./billing-error";
import { applySourceTier, type Entitlement } from "./entitlement";
import type { Session } from "./session";
import { isHigherTier } from "./tiers";

/** A purchase applies to this device at once, and to the account when the API has verified its receipt. */
export interface Purchases {
  getProducts(): Promise<Product[]>;
  buyTier(tier: PaidTier): Promise<BuyResult["status"]>;
  /** Returns null if the store knows of no purchase. */
  restorePurchase(): Promise<PaidTier | null>;
  /** Reads the tier from the store and the account, and posts a purchase that the account lacks. Never rejects. */
  refreshTier(): Promise<void>;
}

interface PurchaseDependencies {
  billing: Billing;
  session: Session;
  entitlement: PersistedStore<Entitlement>;
}

function throwBillingError(cause: unknown): never {
  throw new BillingError(cause);
}

export function createPurchases({ billing, session, entitlement }: PurchaseDependencies): Purchases {
  // Closing the store's sheet triggers `refreshTier`, whose stale answers must not overwrite the purchase.
  const runStoreOperation = pLimit(1);
  const runApiOperation = pLimit(1);

  function applyPurchase(purchase: Purchase | null): Promise<void> {
    return entitlement.update((current) => applySourceTier(current, "storeTier", purchase?.tier ?? "free"));
  }

  function loadPurchase(query: () => Promise<Purchase | null>): Promise<Purchase | null> {
    return runStoreOperation(async () => {
      const purchase = await query().catch(throwBillingError);
      await applyPurchase(purchase);
      return purchase;
    });
  }

  /** Rejects only if the API refuses the receipt. The store keeps it, so `refreshTier` retries any other failure. */
  function updateAccountTier(purchase: Purchase | null): Promise<void> {
    return runApiOperation(() =>
      session.authorize(async (api, userId) => {
        const account = await api.getAccount();
        await session.updateAccount(userId, account);
        if (!purchase || !isHigherTier(purchase.tier, account.tier)) return;
        await session.updateAccount(userId, await api.verifyPurchase(purchase.receipt));
      }),
    ).catch((error) => {
      if (hasApiErrorCode(error, "purchaseClaimed", "receiptInvalid", "storeNotConfigured")) throw error;
    });
  }

  return {
    getProducts: () => billing.getProducts().catch(throwBillingError),
    async buyTier(tier) {
      const result = await runStoreOperation(async () => {
        const buyResult = await billing.buy(tier).catch(throwBillingError);
        if (buyResult.status === "purchased") await applyPurchase(buyResult.purchase);
        return buyResult;
      });
      if (result.status === "purchased") await updateAccountTier(result.purchase);
      return result.status;
    },
    async restorePurchase() {
      const purchase = await loadPurchase(() => billing.restore());
      if (purchase) await updateAccountTier(purchase);
      return purchase?.tier ?? null;
    },
    async refreshTier() {
      const [purchase] = await Promise.allSettled([loadPurchase(() => billing.currentEntitlement())]);
      await Promise.allSettled([updateAccountTier(purchase.status === "fulfilled" ? purchase.value : null)]);
    },
  };
}
