import { MAX_NAME_LENGTH } from '@/constants/limits';
import { Refusal } from '@/services/refusal';
import { alphabetically } from '@/utils/collections';
import { collapseSpaces } from '@/utils/text';

/** The one rule for the name of a label, a smart folder or a cabinet. */
export function checkedName(typed: string): string {
  const name = collapseSpaces(typed);
  if (name === '') throw new Refusal('nameEmpty');
  if (name.length > MAX_NAME_LENGTH) throw new Refusal('nameTooLong');
  return name;
}

export function sortedByName<Item extends { name: string }>(items: Iterable<Item>): Item[] {
  return [...items].sort((a, b) => alphabetically(a.name, b.name));
}
