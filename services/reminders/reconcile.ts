import type { TFunction } from 'i18next';
import { EXPIRING_SOON_DAYS } from '@/constants/limits';
import { readCabinets } from '@/services/cabinets/items';
import type { LocalData } from '@/services/records/entries';
import type { RecordStore } from '@/services/records/recordStore';
import { addDays, toDay } from '@/utils/expiry';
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
  const today = toDay(now);
  const items = readCabinets(store.live('cabinet'), store.live('cabinetItem'), today).flatMap(
    (cabinet) => cabinet.items,
  );
  const wanted = wantedReminders(items, now, t);

  // Android may fire late, so today's reminder stays after 09:00 for as long as it has items.
  const dueDays = [today, addDays(today, EXPIRING_SOON_DAYS)];
  const keptIds = wanted.map(({ id }) => id);
  if (items.some(({ lastDay }) => dueDays.includes(lastDay))) keptIds.push(reminderIdOf(today));

  // Cancelling first keeps the total under the system's limit.
  for (const notifId of scheduled) {
    if (!keptIds.includes(notifId)) await reminders.cancel(notifId);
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
