import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { StoreBilling } from '@/services/device/storeBilling';
import { Entitlements } from '@/services/entitlements';
import { appStore, finishTransaction, refundEverything } from '@/test/support/doubles/expoIap';

jest.mock('expo-iap', () => jest.requireActual('@/test/support/doubles/expoIap'));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));

function start() {
  finishTransaction.mockClear();
  const storage = new MemoryStorage();
  return { storage, entitlements: new Entitlements(storage, new StoreBilling()) };
}

async function startOwning() {
  const { entitlements } = start();
  await entitlements.buy('cabinets');
  return entitlements;
}

test("products carry the store's own price", async () => {
  expect(await new StoreBilling().products()).toContainEqual({
    productId: 'cabinets',
    price: '4,99 €',
  });
});

test.each([
  ['purchased', 'purchased', true],
  ['user-cancelled', 'cancelled', false],
  ['pending', 'pending', false],
])('the outcome "%s" reads as %s', async (next, outcome, isActive) => {
  appStore.next = next;
  const { entitlements } = start();

  expect([await entitlements.buy('cabinets'), entitlements.isActive('cabinets')]).toEqual([
    outcome,
    isActive,
  ]);
});

test('a refused purchase is an error', async () => {
  appStore.next = 'billing-unavailable';

  await expect(start().entitlements.buy('cabinets')).rejects.toEqual({
    code: 'billing-unavailable',
  });
});

test('buying what is already owned unlocks it', async () => {
  await startOwning();
  appStore.next = 'already-owned';

  expect(await start().entitlements.buy('cabinets')).toBe('purchased');
});

test('a purchase that is reported twice is finished once', async () => {
  await startOwning();

  expect(finishTransaction).toHaveBeenCalledTimes(1);
});

test('a purchase is not finished until its entitlement is stored', async () => {
  const { storage, entitlements } = start();
  storage.failsToWrite = true;

  await expect(entitlements.buy('cabinets')).rejects.toThrow('Disk full');

  expect(finishTransaction).not.toHaveBeenCalled();
});

test('a lost acknowledgement is sent again at the next refresh', async () => {
  appStore.losesAcknowledgements = true;
  const entitlements = await startOwning();

  await entitlements.refresh();

  expect(finishTransaction).toHaveBeenCalledTimes(2);
});

test('a refund locks at the next refresh', async () => {
  const entitlements = await startOwning();

  refundEverything();
  await entitlements.refresh();

  expect(entitlements.isActive('cabinets')).toBe(false);
});

test('buying again after a refund stays unlocked', async () => {
  const entitlements = await startOwning();
  refundEverything();

  await entitlements.buy('cabinets');
  await entitlements.refresh();

  expect(entitlements.isActive('cabinets')).toBe(true);
});

test.each(['refresh', 'restore'] as const)(
  'an empty list from an offline %s locks nothing',
  async (ask) => {
    const entitlements = await startOwning();
    appStore.isOnline = false;

    await Promise.allSettled([entitlements[ask]()]);

    expect(entitlements.isActive('cabinets')).toBe(true);
  },
);

test('a successful restore that lacks the product locks it', async () => {
  const entitlements = await startOwning();
  appStore.purchases = [];

  await entitlements.restore();

  expect(entitlements.isActive('cabinets')).toBe(false);
});
