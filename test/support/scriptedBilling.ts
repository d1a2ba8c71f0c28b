import { TestStore } from '@/dev/standIns/testStore';
import type { ProductId } from '@/services/billing';

export class ScriptedBilling extends TestStore {
  nextOutcome: 'success' | 'cancelled' | 'pending' | 'error' = 'success';
  isReachable = true;

  async products() {
    if (!this.isReachable) throw new Error('Store unreachable');
    return super.products();
  }

  async refresh() {
    if (!this.isReachable) throw new Error('Store unreachable');
    return super.refresh();
  }

  async purchase(productId: ProductId) {
    if (this.nextOutcome === 'error') throw new Error('Card declined');
    return this.nextOutcome === 'success' ? super.purchase(productId) : this.nextOutcome;
  }
}
