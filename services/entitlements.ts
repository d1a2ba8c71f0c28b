import { z } from 'zod';
import { parseJson } from '@/utils/json';
import { createListeners } from '@/utils/listeners';
import { PRODUCT_IDS, type Billing, type Entitlement, type ProductId } from './billing';
import type { KeyValueStorage } from './storage';

const entitlementSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  active: z.boolean(),
  verifiedAt: z.number(),
});

function keyOf(productId: ProductId): string {
  return `albarello:entitlement:${productId}`;
}

/** What the user has bought, cached so that it stands offline. It is never synced or exported. */
export class Entitlements {
  private readonly cached = new Map<ProductId, Entitlement>();
  private readonly listeners = createListeners();

  readonly subscribe = this.listeners.subscribe;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly billing: Billing,
  ) {}

  isActive(productId: ProductId): boolean {
    return this.cached.get(productId)?.active ?? false;
  }

  async load(): Promise<void> {
    for (const [, text] of await this.storage.multiGet(PRODUCT_IDS.map(keyOf))) {
      const { data } = entitlementSchema.safeParse(parseJson(text));
      if (data && !this.cached.has(data.productId)) this.cached.set(data.productId, data);
    }
    this.listeners.notify();
  }

  async buy(productId: ProductId): Promise<'purchased' | 'cancelled' | 'pending'> {
    const outcome = await this.billing.purchase(productId);
    if (typeof outcome === 'string') return outcome;
    await this.keep([outcome]);
    return 'purchased';
  }

  /** Resolves to whether the store knew of any purchase. */
  async restore(): Promise<boolean> {
    const verified = await this.billing.restore();
    await this.keep(verified);
    return verified.some(({ active }) => active);
  }

  async refresh(): Promise<void> {
    try {
      await this.keep(await this.billing.refresh());
    } catch {
      // The store is unreachable, so the cache stands.
    }
  }

  private async keep(verified: Entitlement[]): Promise<void> {
    // A refresh that began before a purchase ended must not take it away.
    const current = verified.filter(
      ({ productId, active, verifiedAt }) =>
        active || verifiedAt >= (this.cached.get(productId)?.verifiedAt ?? 0),
    );
    if (current.length === 0) return;

    for (const entitlement of current) this.cached.set(entitlement.productId, entitlement);
    this.listeners.notify();
    await this.storage.multiSet(
      current.map((entitlement) => [keyOf(entitlement.productId), JSON.stringify(entitlement)]),
    );
    await this.billing.acknowledge();
  }
}
