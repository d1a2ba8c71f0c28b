import dayjs from 'dayjs';
import { MemoryReminders } from '@/dev/standIns/memoryReminders';
import { reconcileReminders } from '@/services/reminders/reconcile';
import { aCabinet, type ItemFacts } from '@/test/support/cabinets';
import { english } from '@/test/support/english';
import { FakePermission } from '@/test/support/fakePermission';
import { anEnvironment } from '@/test/support/stores';

async function reconciled(items: ItemFacts[], moment = '2027-01-07T10:00') {
  const clock = { moment };
  const cabinet = await aCabinet(items, {
    ...anEnvironment(),
    now: () => new Date(clock.moment).getTime(),
  });
  const reminders = new MemoryReminders(new FakePermission());
  await reminders.permission.ask();
  const reconcile = () => reconcileReminders(cabinet.store, reminders, english.t);
  await reconcile();
  const days = () => Array.from(reminders.scheduled.values(), ({ day }) => day).sort();
  return { ...cabinet, reminders, clock, reconcile, days };
}

test('an item gets a reminder 30 days before its last day, then one on it', async () => {
  const { days } = await reconciled([{ expiry: '2027-10' }]);

  expect(days()).toEqual(['2027-10-01', '2027-10-31']);
});

test.each([
  ['08:59', ['2027-01-31']],
  ['09:01', []],
])('added on its last day at %s, an item gets %j', async (time, expected) => {
  const { days } = await reconciled([{ expiry: '2027-01' }], `2027-01-31T${time}`);

  expect(days()).toEqual(expected);
});

test("today's reminder is not cancelled while it may still fire late", async () => {
  const { clock, reconcile, days } = await reconciled([{ expiry: '2027-01' }]);

  clock.moment = '2027-01-31T09:01';
  await reconcile();

  expect(days()).toEqual(['2027-01-31']);
});

test("one reminder names all of its day's items", async () => {
  const { reminders } = await reconciled([
    { customName: 'A', expiry: '2027-03' },
    { customName: 'B', expiry: '2027-03' },
    { customName: 'C', expiry: '2027-04' },
  ]);

  expect(reminders.scheduled.get('expiry-2027-03-31')?.body).toBe(
    'Expires today: A, B\nExpires in 30 days: C',
  );
});

test("deleting one of two items of a day keeps the other's reminder", async () => {
  const { store, editor, reminders, reconcile } = await reconciled([
    { customName: 'A' },
    { customName: 'B' },
  ]);

  await editor.deleteItem(store.live('cabinetItem')[0]);
  await reconcile();

  expect(reminders.scheduled.get('expiry-2027-06-30')?.body).toBe('Expires today: B');
});

test('editing an expiry moves its reminders', async () => {
  const { store, editor, reconcile, days } = await reconciled([{ expiry: '2027-06' }]);
  const [item] = store.live('cabinetItem');

  await editor.saveItem({ ...item, expiry: '2027-10' }, item.id);
  await reconcile();

  expect(days()).toEqual(['2027-10-01', '2027-10-31']);
});

test("an item's notifId is kept beside its record, not in it", async () => {
  const { store } = await reconciled([{ expiry: '2027-06' }]);
  const [item] = store.live('cabinetItem');

  expect(store.entry(item.id)).toEqual({
    record: { ...item, updatedAt: item.createdAt },
    local: { notifId: 'expiry-2027-06-30' },
  });
});

test('after the system forgets all alarms, two starts leave each reminder once', async () => {
  const { reminders, reconcile, days } = await reconciled([{ expiry: '2027-10' }]);
  reminders.scheduled.clear();

  await reconcile();
  await reconcile();

  expect(days()).toEqual(['2027-10-01', '2027-10-31']);
});

describe('500 items over 48 months', () => {
  const ITEMS = Array.from({ length: 500 }, (_, index) => ({
    expiry: dayjs('2027-02')
      .add(index % 48, 'month')
      .format('YYYY-MM'),
  }));

  test('get the nearest 60 reminders', async () => {
    const { days } = await reconciled(ITEMS);

    expect([days().length, days().at(0), days().at(-1)]).toEqual([60, '2027-01-29', '2030-01-29']);
  });

  test('get the later ones at a later start', async () => {
    const { clock, reconcile, days } = await reconciled(ITEMS);

    clock.moment = '2029-01-07T10:00';
    await reconcile();

    expect(days().at(-1)).toBe('2031-01-31');
  });
});
