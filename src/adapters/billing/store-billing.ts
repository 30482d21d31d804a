import { type Billing, type PaidTier, PRODUCT_IDS, type Purchase } from "@/core/account/billing";
import { TIERS } from "@/core/account/tiers";
import { loadStoreBillingModule, type StoreTransaction } from "./store-billing-module";

/** In ascending order. */
const PAID_TIERS = TIERS.filter((tier) => tier !== "free");

export function createStoreBilling(): Billing {
  const store = loadStoreBillingModule();

  /**
   * Google refunds a purchase that is not acknowledged within three days, so this does not wait for a sign-in or for
   * the server: the store keeps a finished purchase's receipt. A failure leaves the transaction unfinished, and the
   * next `loadTransactions` retries it.
   */
  async function finishTransactions(transactions: StoreTransaction[]): Promise<StoreTransaction[]> {
    await Promise.allSettled(transactions.filter(needsFinishing).map(({ id }) => store.finishTransaction(id)));
    return transactions;
  }

  async function loadTransactions(): Promise<StoreTransaction[]> {
    return finishTransactions(await store.getTransactions());
  }

  async function currentEntitlement(): Promise<Purchase | null> {
    const transactions = await loadTransactions();
    for (const tier of [...PAID_TIERS].reverse()) {
      const purchase = findPurchase(transactions, tier);
      if (purchase) return purchase;
    }
    return null;
  }

  // No caller awaits this load. If it fails, the next `currentEntitlement` repeats it.
  store.addListener("onTransactionsChanged", () => Promise.allSettled([loadTransactions()]));

  return {
    currentEntitlement,

    async getProducts() {
      const products = await store.getProducts(Object.values(PRODUCT_IDS));
      return PAID_TIERS.flatMap((tier) =>
        products.filter(({ id }) => id === PRODUCT_IDS[tier]).map(({ displayPrice }) => ({ tier, displayPrice })),
      );
    },

    async buy(tier) {
      const result = await store.purchaseProduct(PRODUCT_IDS[tier]);
      if (result.status === "cancelled" || result.status === "pending") return { status: result.status };

      const transactions =
        result.status === "accepted" ? await finishTransactions(result.transactions) : await loadTransactions();
      const purchase = findPurchase(transactions, tier);
      if (purchase) return { status: "purchased", purchase };
      if (findTransaction(transactions, tier, "pending")) return { status: "pending" };
      throw new Error(`The store reported "${result.status}" without a transaction for ${PRODUCT_IDS[tier]}`);
    },

    async restore() {
      await store.syncTransactions?.();
      return currentEntitlement();
    },
  };
}

function needsFinishing({ productId, state, isFinished }: StoreTransaction): boolean {
  const isKnownProduct = PAID_TIERS.some((tier) => PRODUCT_IDS[tier] === productId);
  return isKnownProduct && !isFinished && (state === "purchased" || state === "revoked");
}

function findTransaction(
  transactions: StoreTransaction[],
  tier: PaidTier,
  state: StoreTransaction["state"],
): StoreTransaction | undefined {
  return transactions.find((transaction) => transaction.productId === PRODUCT_IDS[tier] && transaction.state === state);
}

/** Throws if `tier` has only an unverified transaction, which must neither grant the tier nor withdraw it. */
function findPurchase(transactions: StoreTransaction[], tier: PaidTier): Purchase | null {
  const transaction = findTransaction(transactions, tier, "purchased");
  if (transaction) return { tier, receipt: transaction.receipt };
  if (findTransaction(transactions, tier, "unverified")) {
    throw new Error(`The store could not verify the transaction for ${PRODUCT_IDS[tier]}`);
  }
  return null;
}
