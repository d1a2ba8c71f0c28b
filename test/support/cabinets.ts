import { CabinetEditor } from '@/services/cabinets/cabinetEditor';
import type { StoreEnvironment } from '@/services/records/recordStore';
import type { ContentOf } from '@/services/records/schemas';
import { anEnvironment, openStore } from './stores';

export type ItemFacts = Partial<ContentOf<'cabinetItem'>>;

/** A cabinet named "Home" that holds these items. */
export async function aCabinet(
  items: ItemFacts[],
  environment: StoreEnvironment = anEnvironment(),
) {
  const store = await openStore(environment);
  const entitlement = { isActive: jest.fn(() => true) };
  const editor = new CabinetEditor(store, entitlement);
  const cabinetId = await editor.createCabinet('Home');
  const add = (facts: ItemFacts) =>
    editor.saveItem({
      cabinetId,
      customName: 'Vitamin D',
      quantity: 1,
      expiry: '2027-06',
      lot: null,
      opened: null,
      ...facts,
    });

  for (const facts of items) await add(facts);
  return { store, editor, entitlement, cabinetId, add };
}
