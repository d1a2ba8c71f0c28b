import dayjs, { type ConfigType } from 'dayjs';
import { EXPIRING_SOON_DAYS } from '@/constants/limits';

// A day is a local calendar day as YYYY-MM-DD, so days compare as text.

/** YYYY-MM as boxes print it, or a day where a box names one. */
export type Expiry = string;
export type ExpiryStatus = 'expired' | 'soon' | 'good';

const DAY_FORMAT = 'YYYY-MM-DD';

export function toDay(date: ConfigType): string {
  return dayjs(date).format(DAY_FORMAT);
}

function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && toDay(text) === text;
}

export function isExpiry(text: string): boolean {
  return /^\d{4}-(0[1-9]|1[0-2])$/.test(text) || isDay(text);
}

export function namesDay(expiry: Expiry): boolean {
  return expiry.length === DAY_FORMAT.length;
}

export function lastDayOf(expiry: Expiry): string {
  if (namesDay(expiry)) return expiry;
  // Day 0 is the last of the month before. dayjs is too slow to call for each of 5,000 items.
  const [year, month] = expiry.split('-').map(Number);
  return `${expiry}-${new Date(Date.UTC(year, month, 0)).getUTCDate()}`;
}

/** Returns the function that says how a last day stands today. A box is still good on its last day. */
export function expiryStatusOn(today: string): (lastDay: string) => ExpiryStatus {
  const lastSoonDay = addDays(today, EXPIRING_SOON_DAYS);
  return (lastDay) => {
    if (lastDay < today) return 'expired';
    return lastDay <= lastSoonDay ? 'soon' : 'good';
  };
}

export function monthOf(date: Expiry): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addDays(day: string, days: number): string {
  return toDay(dayjs(day).add(days, 'day'));
}
