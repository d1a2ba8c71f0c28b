import type { CabinetEditor } from '@/services/cabinets/cabinetEditor';
import type { CabinetItem } from '@/services/cabinets/items';
import { aCabinet } from '@/test/support/cabinets';

const FULL = Array.from({ length: 500 }, () => ({}));

test('the 501st item is refused', async () => {
  const { add } = await aCabinet(FULL);

  await expect(add({})).rejects.toThrow('cabinetFull');
});

test('an item of a full cabinet can still be edited', async () => {
  const { store, editor } = await aCabinet(FULL);
  const [item] = store.live('cabinetItem');

  await editor.saveItem({ ...item, quantity: 2 }, item.id);

  expect(store.find('cabinetItem', item.id)?.quantity).toBe(2);
});

test("deleting a cabinet strips its items' content too", async () => {
  const { store, editor, cabinetId } = await aCabinet([{}]);

  await editor.deleteCabinet(cabinetId);

  expect(store.live('cabinetItem')).toEqual([]);
});

test.each<[string, (editor: CabinetEditor, item: CabinetItem) => Promise<unknown>]>([
  ['creating a cabinet', (editor) => editor.createCabinet('Bag')],
  ['renaming a cabinet', (editor, item) => editor.nameCabinet(item.cabinetId, 'Bag')],
  ['deleting a cabinet', (editor, item) => editor.deleteCabinet(item.cabinetId)],
  ['saving an item', (editor, item) => editor.saveItem(item, item.id)],
  ['deleting an item', (editor, item) => editor.deleteItem(item)],
])('after a refund, %s is refused', async (_, change) => {
  const { store, editor, entitlement } = await aCabinet([{}]);
  entitlement.isActive.mockReturnValue(false);

  await expect(change(editor, store.live('cabinetItem')[0])).rejects.toThrow('cabinetsLocked');
});
