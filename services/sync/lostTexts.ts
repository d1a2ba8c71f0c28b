import type { Entry } from '@/services/records/entries';
import type { AnyRecord, RecordOf } from '@/services/records/schemas';
import { unique } from '@/utils/collections';

function isLiveNote(record: AnyRecord | undefined): record is RecordOf<'note'> {
  return record?.type === 'note' && !record.deleted;
}

function wasWrittenOnTopOf(later: AnyRecord, earlier: AnyRecord): boolean {
  return Object.entries(earlier.editedBy ?? {}).every(
    ([installId, edit]) => edit <= (later.editedBy?.[installId] ?? 0),
  );
}

/** The same entry, unless its note beat a text that its writer never saw: then that text is kept. */
export function keepingLostText(winner: Entry, loser: AnyRecord | undefined): Entry {
  const { record, local } = winner;
  if (!isLiveNote(loser) || wasWrittenOnTopOf(record, loser)) return winner;
  if (isLiveNote(record) && record.text === loser.text) return winner;

  const { medicineKey, medicine, text } = loser;
  const texts = unique([...(local?.lost?.texts ?? []), text]);
  return { record, local: { ...local, lost: { medicineKey, medicine, texts } } };
}
