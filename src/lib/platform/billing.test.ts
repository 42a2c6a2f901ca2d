import { createStoreBilling } from './billing';

const paidPurchase = {
  transactionId: '7',
  productId: 'app.overtop.pro',
  receipt: 'jws',
  isPending: false,
  isFinished: false,
};
const expectedPurchase = { billingProvider: 'google', receipt: 'jws', transactionId: '7', isFinished: false };

function createBilling(purchases = [], overrides = {}) {
  const nativeModule = {
    listPurchases: async () => purchases,
    purchaseProduct: async (productId) => ({ status: 'purchased', purchase: { ...paidPurchase, productId } }),
    syncPurchases: jest.fn(async () => true),
    finishPurchase: jest.fn(),
    ...overrides,
  };
  return { nativeModule, billing: createStoreBilling(nativeModule, 'google') };
}

it('offers no product in a build without the native module', async () => {
  expect(await createStoreBilling(null, 'apple').getProduct()).toBeNull();
});

it('has no unfinished purchase in a build without the native module', async () => {
  expect(await createStoreBilling(null, 'apple').getUnfinishedPurchase()).toBeNull();
});

it('cannot restore in a build without the native module', async () => {
  expect(await createStoreBilling(null, 'apple').restore()).toEqual({ status: 'storeUnavailable' });
});

it("returns a purchase with the store's receipt and the billing provider", async () => {
  expect(await createBilling().billing.purchase()).toEqual({ status: 'purchased', purchase: expectedPurchase });
});

it.each([
  ['notFound', []],
  ['notFound', [{ ...paidPurchase, productId: 'another.product' }]],
  ['pending', [{ ...paidPurchase, isPending: true }]],
  [
    'purchased',
    [
      { ...paidPurchase, isPending: true },
      { ...paidPurchase, isFinished: true },
    ],
  ],
])('restores as %s from %j', async (expectedStatus, purchases) => {
  expect(await createBilling(purchases).billing.restore()).toMatchObject({ status: expectedStatus });
});

it("restores as cancelled when the store's prompt is dismissed", async () => {
  const { billing } = createBilling([paidPurchase], { syncPurchases: async () => false });

  expect(await billing.restore()).toEqual({ status: 'cancelled' });
});

it.each([
  [paidPurchase, expectedPurchase],
  [{ ...paidPurchase, isFinished: true }, null],
  [{ ...paidPurchase, isPending: true }, null],
])('finds in %j the unfinished purchase %j', async (purchase, expected) => {
  expect(await createBilling([purchase]).billing.getUnfinishedPurchase()).toEqual(expected);
});

it('never prompts while it looks for an unfinished purchase', async () => {
  const { billing, nativeModule } = createBilling([paidPurchase]);

  await billing.getUnfinishedPurchase();

  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
});

it.each([
  [false, [['7']]],
  [true, []],
])('with isFinished %s, finishes the transactions %j', async (isFinished, expectedCalls) => {
  const { billing, nativeModule } = createBilling();

  await billing.finishPurchase({ ...expectedPurchase, isFinished });

  expect(nativeModule.finishPurchase.mock.calls).toEqual(expectedCalls);
});
