import { MAX_LABELS } from '@/constants/limits';
import { derivedId } from '@/services/records/derivedId';
import { remove, save, type Undo } from '@/services/records/edits';
import type { RecordStore } from '@/services/records/recordStore';
import type { RecordOf } from '@/services/records/schemas';
import { Refusal } from '@/services/refusal';
import { groupBy } from '@/utils/collections';
import { fold } from '@/utils/text';
import { checkedName, sortedByName } from './names';

/** What the user sees as one label. Two devices can each have made a record of the same name. */
export interface Label {
  id: string;
  recordIds: string[];
  name: string;
  medicineKeys: Set<string>;
}

/** A link to a deleted label or a removed favourite is ignored. */
export function readLabels(
  labels: readonly RecordOf<'label'>[],
  links: readonly RecordOf<'labelLink'>[],
  favourites: readonly RecordOf<'favourite'>[],
): Label[] {
  const favouriteKeys = new Set(favourites.map(({ medicineKey }) => medicineKey));
  const linksByLabel = groupBy(
    links.filter(({ medicineKey }) => favouriteKeys.has(medicineKey)),
    ({ labelId }) => labelId,
  );

  return sortedByName(
    Array.from(groupBy(labels, ({ name }) => fold(name)).values(), (namesakes) => {
      const recordIds = namesakes.map(({ id }) => id).sort();
      const ownLinks = recordIds.flatMap((id) => linksByLabel.get(id) ?? []);
      const medicineKeys = new Set(ownLinks.map(({ medicineKey }) => medicineKey));
      return { id: recordIds[0], recordIds, name: namesakes[0].name, medicineKeys };
    }),
  );
}

export function labelsIn(store: RecordStore): Label[] {
  return readLabels(store.live('label'), store.live('labelLink'), store.live('favourite'));
}

function unusedName(typed: string, others: Label[]): string {
  const name = checkedName(typed);
  if (others.some((other) => fold(other.name) === fold(name))) throw new Refusal('labelNameTaken');
  return name;
}

function linksOf(store: RecordStore, { recordIds }: Label) {
  return store.live('labelLink').filter(({ labelId }) => recordIds.includes(labelId));
}

export async function createLabel(store: RecordStore, typedName: string): Promise<string> {
  const labels = labelsIn(store);
  if (labels.length >= MAX_LABELS) throw new Refusal('tooManyLabels');
  const id = store.environment.newId();
  await save(store, [{ id, type: 'label', name: unusedName(typedName, labels) }]);
  return id;
}

export async function renameLabel(
  store: RecordStore,
  label: Label,
  typedName: string,
): Promise<void> {
  const name = unusedName(
    typedName,
    labelsIn(store).filter(({ recordIds }) => !recordIds.includes(label.id)),
  );
  await save(
    store,
    label.recordIds.map((id) => ({ id, type: 'label', name })),
  );
}

export async function deleteLabel(store: RecordStore, label: Label): Promise<void> {
  const records = store.live('label').filter(({ id }) => label.recordIds.includes(id));
  await remove(store, [...records, ...linksOf(store, label)]);
}

export function attachLabel(
  store: RecordStore,
  medicineKey: string,
  labelId: string,
): Promise<void> {
  const id = derivedId('labelLink', medicineKey, labelId);
  // Saved again, the favourite outlives an earlier removal on a device that has not synced yet.
  const favourite = store.find('favourite', derivedId('favourite', medicineKey));
  return save(store, [
    { id, type: 'labelLink', medicineKey, labelId },
    ...(favourite ? [favourite] : []),
  ]);
}

export function detachLabel(store: RecordStore, aic: string, label: Label): Promise<Undo> {
  return remove(
    store,
    linksOf(store, label).filter(({ medicineKey }) => medicineKey === aic),
  );
}
