import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

export function formatPrice(t: TFunction, cents: number): string {
  return t('format.price', { value: cents / 100 });
}

export function formatNumber(t: TFunction, value: number): string {
  return t('format.number', { value });
}

/** Takes YYYY-MM-DD. dayjs reads it as a local day, where `new Date` would read it as UTC. */
export function formatDate(t: TFunction, day: string): string {
  return t('format.date', { value: dayjs(day).toDate() });
}
