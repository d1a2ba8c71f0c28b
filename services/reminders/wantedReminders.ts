import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { EXPIRING_SOON_DAYS, MAX_REMINDERS, REMINDER_HOUR } from '@/constants/limits';
import { nameOf, type DatedItem } from '@/services/cabinets/items';
import { groupBy, unique } from '@/utils/collections';
import { addDays, toDay } from '@/utils/expiry';
import type { Reminder } from './reminders';

const NAMES_SHOWN = 5;

export function reminderIdOf(day: string): string {
  return `expiry-${day}`;
}

function listNames(items: DatedItem[], t: TFunction): string {
  const names = unique(items.map(({ item }) => nameOf(item)));
  const shown = names.slice(0, NAMES_SHOWN).join(', ');
  return names.length > NAMES_SHOWN
    ? t('reminders.andMore', { names: shown, count: names.length - NAMES_SHOWN })
    : shown;
}

/** One reminder for each day on which items expire or are 30 days from it: the nearest that fit. */
export function wantedReminders(items: DatedItem[], now: number, t: TFunction): Reminder[] {
  const byLastDay = groupBy(items, ({ lastDay }) => lastDay);
  const firstDayAhead = dayjs(now).hour() < REMINDER_HOUR ? toDay(now) : addDays(toDay(now), 1);
  // Each last day brings a reminder of its own, so those far beyond the limit cannot matter.
  const lastDays = [...byLastDay.keys()]
    .filter((day) => day >= firstDayAhead)
    .sort()
    .slice(0, MAX_REMINDERS + EXPIRING_SOON_DAYS);
  const days = unique(lastDays.flatMap((day) => [day, addDays(day, -EXPIRING_SOON_DAYS)]));

  return days
    .filter((day) => day >= firstDayAhead)
    .sort()
    .slice(0, MAX_REMINDERS)
    .map((day) => {
      const expiring = byLastDay.get(day) ?? [];
      const nearing = byLastDay.get(addDays(day, EXPIRING_SOON_DAYS)) ?? [];
      const cabinetIds = unique([...expiring, ...nearing].map(({ item }) => item.cabinetId));
      const lines = [
        expiring.length > 0 && t('reminders.today', { names: listNames(expiring, t) }),
        nearing.length > 0 &&
          t('reminders.soon', { names: listNames(nearing, t), days: EXPIRING_SOON_DAYS }),
      ];
      return {
        id: reminderIdOf(day),
        day,
        title: t('reminders.title'),
        body: lines.filter(Boolean).join('\n'),
        cabinetId: cabinetIds.length === 1 ? cabinetIds[0] : null,
      };
    });
}
