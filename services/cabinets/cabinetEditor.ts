import { MAX_CABINET_ITEMS } from '@/constants/limits';
import type { Entitlements } from '@/services/entitlements';
import { remove, save, type Undo } from '@/services/records/edits';
import type { RecordStore } from '@/services/records/recordStore';
import type { ContentOf } from '@/services/records/schemas';
import { Refusal } from '@/services/refusal';
import { checkedName } from '@/services/userData/names';
import type { CabinetItem } from './items';

/** Every change to cabinets goes through here, so that a refund leaves them read-only everywhere. */
export class CabinetEditor {
  constructor(
    private readonly records: RecordStore,
    private readonly entitlements: Pick<Entitlements, 'isActive'>,
  ) {}

  async createCabinet(typedName: string): Promise<string> {
    const id = this.records.environment.newId();
    await this.nameCabinet(id, typedName);
    return id;
  }

  async nameCabinet(id: string, typedName: string): Promise<void> {
    await save(this.unlockedStore(), [{ id, type: 'cabinet', name: checkedName(typedName) }]);
  }

  async deleteCabinet(id: string): Promise<void> {
    const cabinet = this.records.live('cabinet').filter((candidate) => candidate.id === id);
    await remove(this.unlockedStore(), [...cabinet, ...this.itemsIn(id)]);
  }

  /** Adds an item, or replaces the one with this id. */
  async saveItem(
    content: ContentOf<'cabinetItem'>,
    id = this.records.environment.newId(),
  ): Promise<void> {
    const isEntering = this.records.find('cabinetItem', id)?.cabinetId !== content.cabinetId;
    if (isEntering && this.isFull(content.cabinetId)) throw new Refusal('cabinetFull');
    await save(this.unlockedStore(), [{ ...content, id, type: 'cabinetItem' }]);
  }

  async deleteItem(item: CabinetItem): Promise<Undo> {
    await remove(this.unlockedStore(), [item]);
    return () => this.saveItem(item, item.id);
  }

  isFull(cabinetId: string): boolean {
    return this.itemsIn(cabinetId).length >= MAX_CABINET_ITEMS;
  }

  private itemsIn(cabinetId: string): CabinetItem[] {
    return this.records.live('cabinetItem').filter((item) => item.cabinetId === cabinetId);
  }

  private unlockedStore(): RecordStore {
    if (!this.entitlements.isActive('cabinets')) throw new Refusal('cabinetsLocked');
    return this.records;
  }
}
