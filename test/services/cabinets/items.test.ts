import { formOf, readItemForm, type ItemForm } from '@/services/cabinets/itemForm';
import { lastGoodDay, readCabinets } from '@/services/cabinets/items';
import { aCabinet, type ItemFacts } from '@/test/support/cabinets';
import { toDay } from '@/utils/expiry';

async function datedItems(items: ItemFacts[], moment: string) {
  const { store } = await aCabinet(items);
  return readCabinets(store.live('cabinet'), store.live('cabinetItem'), toDay(new Date(moment)))[0]
    .items;
}

test.each([
  ['2027-02-28T12:00', 'good'],
  ['2027-03-01T00:00', 'soon'],
  ['2027-03-31T23:59', 'soon'],
  ['2027-04-01T00:00', 'expired'],
])('at %s, an expiry of 03/2027 is %s', async (moment, status) => {
  expect(await datedItems([{ expiry: '2027-03' }], moment)).toMatchObject([{ status }]);
});

test.each([
  ['2027-01', '2027-01-31'],
  ['2028-06', '2027-02-07'],
])('printed %s but opened on 10 January for 28 days, an item lasts until %s', (expiry, lastDay) => {
  expect(lastGoodDay({ expiry, opened: { on: '2027-01-10', lastsDays: 28 } })).toBe(lastDay);
});

test('the first to expire comes first', async () => {
  const items = await datedItems([{ expiry: '2028-02' }, { expiry: '2028-02-10' }], '2027-01-07');

  expect(items.map(({ lastDay }) => lastDay)).toEqual(['2028-02-10', '2028-02-29']);
});

test.each<[keyof ItemForm, string]>([
  ['customName', '  '],
  ['quantity', '0'],
  ['quantity', '1,5'],
  ['expiry', '13/28'],
  ['expiry', '03/82'],
  ['openedOn', '08/01/2027'],
  ['lastsDays', ''],
])('a %s of "%s" is the one invalid field', (field, typed) => {
  const valid = formOf(
    { customName: 'Drops', expiry: '2028-03', opened: { on: '2027-01-07', lastsDays: 28 } },
    '2027-01-07',
  );

  expect(readItemForm({ ...valid, [field]: typed }, undefined, '2027-01-07').invalid).toEqual([
    field,
  ]);
});
