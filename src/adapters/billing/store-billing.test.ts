import { requireNativeModule } from "expo";
import { PRODUCT_IDS } from "@/core/account/billing";
import { createStoreBilling } from "./store-billing";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

function createTransaction(tier, overrides = {}) {
  return {
    id: `${tier}-transaction`,
    productId: PRODUCT_IDS[tier],
    state: "purchased",
    isFinished: false,
    receipt: { store: "appStore", signedData: `signed ${tier}` },
    ...overrides,
  };
}

/** Returns the adapter on a stand-in for the native module that holds `transactions`. */
function createBilling(transactions = []) {
  const store = {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(async (productId) => ({
      status: "accepted",
      transactions: transactions.filter((transaction) => transaction.productId === productId),
    })),
    getTransactions: jest.fn(async () => transactions),
    finishTransaction: jest.fn(async (transactionId) => {
      transactions.find(({ id }) => id === transactionId).isFinished = true;
    }),
    addListener: (eventName, listener) => Object.assign(store, { [eventName]: listener }),
  };
  requireNativeModule.mockReturnValue(store);
  return { store, billing: createStoreBilling() };
}

describe("getProducts", () => {
  test("returns the store's prices in tier order", async () => {
    const { store, billing } = createBilling();
    store.getProducts.mockResolvedValue([
      { id: PRODUCT_IDS.pro, displayPrice: "29,99 €" },
      { id: PRODUCT_IDS.personal, displayPrice: "9,99 €" },
    ]);

    expect(await billing.getProducts()).toEqual([
      { tier: "personal", displayPrice: "9,99 €" },
      { tier: "pro", displayPrice: "29,99 €" },
    ]);
  });

  test("omits a product that the store does not sell", async () => {
    const { store, billing } = createBilling();
    store.getProducts.mockResolvedValue([{ id: PRODUCT_IDS.pro, displayPrice: "¥4,500" }]);

    expect(await billing.getProducts()).toEqual([{ tier: "pro", displayPrice: "¥4,500" }]);
  });
});

describe("buy", () => {
  test("returns the signed receipt", async () => {
    const transaction = createTransaction("pro");
    const { billing } = createBilling([transaction]);

    expect(await billing.buy("pro")).toEqual({
      status: "purchased",
      purchase: { tier: "pro", receipt: transaction.receipt },
    });
  });

  test("finishes the transaction", async () => {
    const transaction = createTransaction("pro");

    await createBilling([transaction]).billing.buy("pro");

    expect(transaction.isFinished).toBe(true);
  });

  test.each(["cancelled", "pending"])("reports a %s flow", async (status) => {
    const { store, billing } = createBilling();
    store.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.buy("pro")).toEqual({ status });
  });

  test("reports an unpaid transaction as pending", async () => {
    const { billing } = createBilling([createTransaction("pro", { state: "pending" })]);

    expect(await billing.buy("pro")).toEqual({ status: "pending" });
  });

  test("returns the existing purchase of a product that is already owned", async () => {
    const { store, billing } = createBilling([createTransaction("personal", { isFinished: true })]);
    store.purchaseProduct.mockResolvedValue({ status: "alreadyOwned" });

    expect(await billing.buy("personal")).toMatchObject({ status: "purchased", purchase: { tier: "personal" } });
  });

  test("rejects if the store returns no transaction", async () => {
    await expect(createBilling().billing.buy("pro")).rejects.toThrow("without a transaction");
  });

  test("rejects an unverified transaction", async () => {
    const { billing } = createBilling([createTransaction("pro", { state: "unverified" })]);

    await expect(billing.buy("pro")).rejects.toThrow("could not verify");
  });

  test("grants a paid purchase even if finishing it fails", async () => {
    const { store, billing } = createBilling([createTransaction("pro")]);
    store.finishTransaction.mockRejectedValue(new Error("SERVICE_UNAVAILABLE"));

    expect(await billing.buy("pro")).toMatchObject({ status: "purchased" });
  });
});

describe("currentEntitlement", () => {
  test("returns the highest owned tier", async () => {
    const { billing } = createBilling([createTransaction("personal"), createTransaction("pro")]);

    expect(await billing.currentEntitlement()).toMatchObject({ tier: "pro" });
  });

  test.each([{ state: "pending" }, { state: "revoked" }, { productId: "unknown" }])(
    "grants nothing for a transaction with %j",
    async (overrides) => {
      const { billing } = createBilling([createTransaction("pro", overrides)]);

      expect(await billing.currentEntitlement()).toBeNull();
    },
  );

  test("rejects instead of lowering the tier if the highest transaction is unverified", async () => {
    const { billing } = createBilling([
      createTransaction("personal"),
      createTransaction("pro", { state: "unverified" }),
    ]);

    await expect(billing.currentEntitlement()).rejects.toThrow("could not verify");
  });

  test("rejects instead of reporting no purchase if the store is unreachable", async () => {
    const { store, billing } = createBilling();
    store.getTransactions.mockRejectedValue(new Error("SERVICE_UNAVAILABLE"));

    await expect(billing.currentEntitlement()).rejects.toThrow("SERVICE_UNAVAILABLE");
  });

  test.each(["purchased", "revoked"])("finishes a %s transaction left from an earlier launch", async (state) => {
    const transaction = createTransaction("pro", { state });

    await createBilling([transaction]).billing.currentEntitlement();

    expect(transaction.isFinished).toBe(true);
  });

  test.each([{ state: "pending" }, { state: "unverified" }, { isFinished: true }, { productId: "unknown" }])(
    "does not finish a transaction with %j",
    async (overrides) => {
      const ownedTransaction = createTransaction("pro", { isFinished: true });
      const { store, billing } = createBilling([ownedTransaction, createTransaction("personal", overrides)]);

      await billing.currentEntitlement();

      expect(store.finishTransaction).not.toHaveBeenCalled();
    },
  );

  test("retries a failed acknowledgement", async () => {
    const transaction = createTransaction("pro");
    const { store, billing } = createBilling([transaction]);
    store.finishTransaction.mockRejectedValueOnce(new Error("SERVICE_UNAVAILABLE"));
    await billing.buy("pro");

    await billing.currentEntitlement();

    expect(transaction.isFinished).toBe(true);
  });
});

describe("restore", () => {
  test("returns a purchase that the App Store sync brings", async () => {
    const transactions = [];
    const { store, billing } = createBilling(transactions);
    store.syncTransactions = async () => transactions.push(createTransaction("personal"));

    expect(await billing.restore()).toMatchObject({ tier: "personal" });
  });

  test("needs no sync on Google Play", async () => {
    const { billing } = createBilling([createTransaction("pro")]);

    expect(await billing.restore()).toMatchObject({ tier: "pro" });
  });
});

test("finishes a deferred payment that completes while the app is open", async () => {
  const transaction = createTransaction("pro", { state: "pending" });
  const { store, billing } = createBilling([transaction]);
  await billing.buy("pro");

  transaction.state = "purchased";
  await store.onTransactionsChanged();

  expect(transaction.isFinished).toBe(true);
});
