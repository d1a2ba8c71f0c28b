import type { RecordOf } from '@/services/records/schemas';
import { sortedByName } from '@/services/userData/names';
import { compareText, groupBy } from '@/utils/collections';
import { addDays, expiryStatusOn, lastDayOf, type ExpiryStatus } from '@/utils/expiry';

export type CabinetRecord = RecordOf<'cabinet'>;
export type CabinetItem = RecordOf<'cabinetItem'>;

export interface DatedItem {
  item: CabinetItem;
  lastDay: string;
  status: ExpiryStatus;
}

export interface Cabinet {
  id: string;
  name: string;
  /** The first to expire comes first. */
  items: DatedItem[];
  soon: number;
  expired: number;
}

export function nameOf({
  medicine,
  customName,
}: Pick<CabinetItem, 'medicine' | 'customName'>): string {
  return medicine?.name ?? customName ?? '';
}

/** The printed expiry or the end of the days that it lasts once opened, whichever is earlier. */
export function lastGoodDay({ expiry, opened }: Pick<CabinetItem, 'expiry' | 'opened'>): string {
  const printed = lastDayOf(expiry);
  const onceOpened = opened ? addDays(opened.on, opened.lastsDays) : printed;
  return onceOpened < printed ? onceOpened : printed;
}

/** An item whose cabinet was deleted is ignored. */
export function readCabinets(
  cabinets: readonly CabinetRecord[],
  items: readonly CabinetItem[],
  today: string,
): Cabinet[] {
  const statusOf = expiryStatusOn(today);
  const byCabinet = groupBy(items, ({ cabinetId }) => cabinetId);

  return sortedByName(cabinets).map(({ id, name }) => {
    const dated = (byCabinet.get(id) ?? [])
      .map((item) => {
        const lastDay = lastGoodDay(item);
        return { item, lastDay, status: statusOf(lastDay) };
      })
      .sort((a, b) => compareText(a.lastDay, b.lastDay) || a.item.createdAt - b.item.createdAt);
    const countOf = (wanted: ExpiryStatus) =>
      dated.filter(({ status }) => status === wanted).length;
    return { id, name, items: dated, soon: countOf('soon'), expired: countOf('expired') };
  });
}
