import type { TFunction } from 'i18next';
import { readCabinets } from '@/services/cabinets/items';
import type { LocalData } from '@/services/records/entries';
import type { RecordStore } from '@/services/records/recordStore';
import { toDay } from '@/utils/expiry';
import type { Reminders } from './reminders';
import { reminderIdOf, wantedReminders } from './wantedReminders';

/** Makes the device's notifications match the items. Run one at a time. */
export async function reconcileReminders(
  store: RecordStore,
  reminders: Reminders,
  t: TFunction,
): Promise<void> {
  const scheduled = await reminders.scheduledIds();
  const now = store.environment.now();
  const items = readCabinets(store.live('cabinet'), store.live('cabinetItem'), toDay(now)).flatMap(
    (cabinet) => cabinet.items,
  );
  const wanted = wantedReminders(items, now, t);

  // Cancelling first keeps the total under the system's limit.
  for (const notifId of scheduled) {
    if (!wanted.some(({ id }) => id === notifId)) await reminders.cancel(notifId);
  }
  // Android can lose an alarm and still list it, so every one is scheduled again.
  const notifIds = new Map<string, string | null>();
  for (const reminder of wanted) notifIds.set(reminder.id, await reminders.schedule(reminder));

  const changes = new Map<string, LocalData>();
  for (const { item, lastDay } of items) {
    const notifId = notifIds.get(reminderIdOf(lastDay)) ?? undefined;
    if (notifId !== store.entry(item.id)?.local?.notifId) changes.set(item.id, { notifId });
  }
  await store.writeLocal(changes);
}
