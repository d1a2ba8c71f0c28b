import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import {
  PRODUCT_IDS,
  type Billing,
  type Entitlement,
  type ProductId,
  type PurchaseOutcome,
  type StoreProduct,
} from '@/services/billing';
import { errorCodeOf } from '@/utils/errorCode';
import { createListeners } from '@/utils/listeners';

function isRevoked(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
}

function isPaid(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased' && !isRevoked(purchase);
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && Boolean(purchase.isAcknowledgedAndroid);
}

/** The outcome can come by the promise, by a listener or by both: the first one counts. */
function awaitPurchase(productId: ProductId): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    const accept = (purchase: Purchase | null) => {
      if (purchase?.productId === productId && !isRevoked(purchase)) resolve(purchase);
    };
    subscriptions.push(purchaseUpdatedListener(accept), purchaseErrorListener(reject));
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: productId }, google: { skus: [productId] } },
    }).then((result) => [result ?? null].flat().forEach(accept), reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export class StoreBilling implements Billing {
  private readonly unfinished = new Map<string, Purchase>();
  private readonly listeners = createListeners();

  readonly subscribe = this.listeners.subscribe;

  constructor() {
    purchaseUpdatedListener(this.listeners.notify);
  }

  async products(): Promise<StoreProduct[]> {
    await initConnection();
    const offered = (await fetchProducts({ skus: [...PRODUCT_IDS], type: 'in-app' })) ?? [];
    return PRODUCT_IDS.flatMap((productId) => {
      const product = offered.find(({ id }) => id === productId);
      return product ? { productId, price: product.displayPrice } : [];
    });
  }

  async purchase(productId: ProductId): Promise<PurchaseOutcome> {
    await initConnection();
    try {
      const purchase = await awaitPurchase(productId);
      return isPaid(purchase) ? this.grant(productId, purchase) : 'pending';
    } catch (error) {
      const code = errorCodeOf(error);
      if (code === ErrorCode.UserCancelled) return 'cancelled';
      if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
      const owned = code === ErrorCode.AlreadyOwned ? await this.refresh() : [];
      const entitlement = owned.find((candidate) => candidate.productId === productId);
      if (entitlement?.active) return entitlement;
      throw error;
    }
  }

  refresh(): Promise<Entitlement[]> {
    return this.verify({ wasJustRestored: false });
  }

  async restore(): Promise<Entitlement[]> {
    await initConnection();
    await restorePurchases();
    return this.verify({ wasJustRestored: true });
  }

  /** Google refunds what stays unacknowledged, so each refresh queues again whatever still is. */
  async acknowledge(): Promise<void> {
    const purchases = [...this.unfinished.values()];
    this.unfinished.clear();
    await Promise.allSettled(
      purchases.map((purchase) => finishTransaction({ purchase, isConsumable: false })),
    );
  }

  private grant(productId: ProductId, purchase: Purchase): Entitlement {
    if (!isAcknowledged(purchase)) this.unfinished.set(purchase.id, purchase);
    return { productId, active: true, verifiedAt: Date.now() };
  }

  /** Offline, Play answers from a cache that can be empty. */
  private async isPlayReachable(): Promise<boolean> {
    const { isInternetReachable } = await getNetworkStateAsync();
    return isInternetReachable === true && (await this.products().catch(() => [])).length > 0;
  }

  private async verify({ wasJustRestored }: { wasJustRestored: boolean }): Promise<Entitlement[]> {
    const verifiedAt = Date.now();
    await initConnection();
    const isListComplete = Platform.OS === 'ios' ? wasJustRestored : await this.isPlayReachable();
    const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });

    return PRODUCT_IDS.flatMap((productId) => {
      const own = purchases.filter((purchase) => purchase.productId === productId);
      const paid = own.find(isPaid);
      if (paid) return this.grant(productId, paid);
      return isListComplete || own.some(isRevoked) ? { productId, active: false, verifiedAt } : [];
    });
  }
}
