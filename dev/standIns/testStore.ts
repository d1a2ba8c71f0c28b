import {
  PRODUCT_IDS,
  type Billing,
  type Entitlement,
  type ProductId,
  type PurchaseOutcome,
} from '@/services/billing';
import { createListeners } from '@/utils/listeners';

/** A store where every purchase succeeds and costs nothing. */
export class TestStore implements Billing {
  private readonly owned = new Map<ProductId, boolean>();
  private readonly listeners = createListeners();

  readonly subscribe = this.listeners.subscribe;

  async products() {
    return PRODUCT_IDS.map((productId) => ({ productId, price: '0,00 €' }));
  }

  async purchase(productId: ProductId): Promise<PurchaseOutcome> {
    this.owned.set(productId, true);
    return { productId, active: true, verifiedAt: Date.now() };
  }

  async refresh(): Promise<Entitlement[]> {
    return Array.from(this.owned, ([productId, active]) => ({
      productId,
      active,
      verifiedAt: Date.now(),
    }));
  }

  restore() {
    return this.refresh();
  }

  async acknowledge() {}

  /** A change made at the store itself: a refund, or the approval of a pending purchase. */
  setOwned(productId: ProductId, isOwned: boolean): void {
    this.owned.set(productId, isOwned);
    this.listeners.notify();
  }
}
