import { Platform } from 'react-native';

type Listener = (value: unknown) => void;
interface StoredPurchase {
  id: string;
  productId: string;
  purchaseState: string;
  isAcknowledgedAndroid?: boolean;
  revocationDateIOS?: number;
}

export const { ErrorCode } = jest.requireActual('expo-iap/build/types');

function freshStore() {
  return {
    purchases: [] as StoredPurchase[],
    next: 'purchased',
    isOnline: true,
    losesAcknowledgements: false,
    onUpdate: new Set<Listener>(),
    onError: new Set<Listener>(),
  };
}

/** What the app store holds, and how it will behave. */
export const appStore = freshStore();
beforeEach(() => void Object.assign(appStore, freshStore()));

function listen(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const purchaseUpdatedListener = (listener: Listener) => listen(appStore.onUpdate, listener);
export const purchaseErrorListener = (listener: Listener) => listen(appStore.onError, listener);
export const initConnection = async () => true;

export async function fetchProducts({ skus }: { skus: string[] }) {
  if (!appStore.isOnline) throw { code: ErrorCode.NetworkError };
  return skus.map((id) => ({ id, displayPrice: '4,99 €' }));
}

/** Every outcome arrives twice: by listener, and by promise. */
export async function requestPurchase({ request }: { request: { apple: { sku: string } } }) {
  const outcome =
    appStore.next === 'pending' && Platform.OS === 'ios'
      ? ErrorCode.DeferredPayment
      : appStore.next;
  if (outcome !== 'purchased' && outcome !== 'pending') {
    appStore.onError.forEach((listener) => listener({ code: outcome }));
    throw { code: outcome };
  }
  const purchase = {
    id: `t${appStore.purchases.length}`,
    productId: request.apple.sku,
    purchaseState: outcome,
  };
  appStore.purchases.push(purchase);
  appStore.onUpdate.forEach((listener) => listener(purchase));
  return Platform.OS === 'ios' ? purchase : [purchase];
}

/** Resolves even when the acknowledgement is lost. */
export const finishTransaction = jest.fn(async ({ purchase }: { purchase: StoredPurchase }) => {
  if (Platform.OS === 'android' && !appStore.losesAcknowledgements)
    purchase.isAcknowledgedAndroid = true;
});

/** Offline it answers from an empty cache. */
export async function getAvailablePurchases({ onlyIncludeActiveItemsIOS = true } = {}) {
  if (!appStore.isOnline) return [];
  return appStore.purchases.filter(
    ({ revocationDateIOS }) => !(revocationDateIOS && onlyIncludeActiveItemsIOS),
  );
}

export async function restorePurchases() {
  if (!appStore.isOnline && Platform.OS === 'ios') throw { code: ErrorCode.NetworkError };
}

/** Raises no event. */
export function refundEverything(): void {
  if (Platform.OS === 'android') appStore.purchases = [];
  for (const purchase of appStore.purchases) purchase.revocationDateIOS = Date.now();
}
