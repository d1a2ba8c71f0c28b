import { save } from '@/services/records/edits';
import { beats, mergeInto } from '@/services/sync/merge';
import { readRecordFile, writeRecordFile } from '@/services/sync/recordFile';
import { starMedicine, unstarMedicine } from '@/services/userData/favourites';
import { clearHistory, recordQuery } from '@/services/userData/history';
import { attachLabel, createLabel, deleteLabel, labelsIn } from '@/services/userData/labels';
import { listNotes, readNote, restoreLostText } from '@/services/userData/notes';
import { aKnownMedicine, labelMedicines, writeNote } from '@/test/support/stores';
import { twoDevices } from '@/test/support/syncedDevice';

const ALFA = aKnownMedicine();
const BETA = aKnownMedicine();
const LABEL = { id: 'l1', type: 'label', createdAt: 1, updatedAt: 1, deleted: false, name: 'Home' };

describe('"Mamma" made on two offline devices', () => {
  async function madeOnBoth() {
    const devices = await twoDevices();
    await labelMedicines(devices.a.store, 'Mamma', [ALFA]);
    await labelMedicines(devices.b.store, 'mamma', [BETA]);
    await devices.syncBoth();
    return devices;
  }

  test('is one label with both sets of medicines', async () => {
    const { a } = await madeOnBoth();

    expect(labelsIn(a.store)).toMatchObject([{ medicineKeys: new Set([ALFA.aic, BETA.aic]) }]);
  });

  test('stays deleted once deleted', async () => {
    const { a, b, syncBoth } = await madeOnBoth();

    await deleteLabel(b.store, labelsIn(b.store)[0]);
    await syncBoth();

    expect([...labelsIn(a.store), ...labelsIn(b.store)]).toEqual([]);
  });
});

test('a favourite given different labels on two offline devices has both', async () => {
  const { a, b, syncBoth } = await twoDevices();
  await labelMedicines(a.store, 'Home', [ALFA]);
  await labelMedicines(b.store, 'Travel', [ALFA]);

  await syncBoth();

  expect(a.store.live('favourite')).toHaveLength(1);
  expect(labelsIn(a.store).filter(({ medicineKeys }) => medicineKeys.has(ALFA.aic))).toHaveLength(
    2,
  );
});

test('a label given after another device removed the favourite keeps it', async () => {
  const { a, b, syncBoth } = await twoDevices();
  await starMedicine(a.store, ALFA);
  await syncBoth();
  await unstarMedicine(a.store, ALFA.aic);

  await attachLabel(b.store, ALFA.aic, await createLabel(b.store, 'Papà'));
  await syncBoth();

  expect(labelsIn(a.store)[0].medicineKeys).toEqual(new Set([ALFA.aic]));
});

describe('one note', () => {
  async function editedOnBoth(laterText: string) {
    const devices = await twoDevices();
    await writeNote(devices.a.store, ALFA, 'First');
    await devices.syncBoth();
    await writeNote(devices.a.store, ALFA, 'Earlier');
    await writeNote(devices.b.store, ALFA, laterText);
    await devices.syncBoth();
    return devices;
  }

  test.each(['Later', ''])(
    'edited on two offline devices takes the later text, "%s", keeping the other',
    async (text) => {
      const { a } = await editedOnBoth(text);

      expect(readNote(a.store, ALFA.aic)).toMatchObject({ text, lostTexts: ['Earlier'] });
    },
  );

  test('beaten by a deletion is still listed, to be restored', async () => {
    const { a } = await editedOnBoth('');

    expect(listNotes(a.store)).toMatchObject([{ medicineKey: ALFA.aic, hasLostText: true }]);
  });

  test('restored on the device that lost is restored on the other', async () => {
    const { a, b, syncBoth } = await editedOnBoth('Later');

    await restoreLostText(a.store, ALFA, 'Earlier');
    await syncBoth();

    expect(readNote(b.store, ALFA.aic).text).toBe('Earlier');
  });

  test('edited in turn leaves no lost text', async () => {
    const { a, b, syncBoth } = await twoDevices();
    await writeNote(a.store, ALFA, 'First');
    await syncBoth();

    await writeNote(b.store, ALFA, 'Second');
    await syncBoth();

    expect(readNote(a.store, ALFA.aic)).toMatchObject({ text: 'Second', lostTexts: [] });
  });
});

test.each([
  ['the later stamp', { ...LABEL, updatedAt: 2 }, { ...LABEL, deleted: true }],
  ['on a tie, the deletion', { ...LABEL, deleted: true, name: 'A' }, LABEL],
  ['on a tie of edits, one fixed side', { ...LABEL, name: 'Work' }, LABEL],
])('%s wins, from either device', (_, winner, loser) => {
  expect([beats(winner, loser), beats(loser, winner)]).toEqual([true, false]);
});

test('a merge may pass the limit of 100 labels', async () => {
  const { a, b, syncBoth } = await twoDevices();
  for (let count = 1; count <= 100; count += 1) await createLabel(a.store, `Label ${count}`);
  await createLabel(b.store, 'One more');

  await syncBoth();

  expect(labelsIn(a.store)).toHaveLength(101);
});

test('a field that only a later version knows survives an edit', async () => {
  const { a, b, syncBoth } = await twoDevices();
  await mergeInto(
    a.store,
    readRecordFile(writeRecordFile([{ ...LABEL, ...{ colour: 'teal' } }])).records,
  );

  await save(a.store, [{ id: 'l1', type: 'label', name: 'Casa' }]);
  await syncBoth();

  expect(b.store.all()).toMatchObject([{ name: 'Casa', colour: 'teal' }]);
});

test('a type of record that only a later version knows is passed on', async () => {
  const { a, b, syncBoth } = await twoDevices();
  const dose = { ...LABEL, type: 'dose', hour: 8 };

  await mergeInto(a.store, [dose]);
  await syncBoth();

  expect(b.store.all()).toEqual([dose]);
});

test('history cleared on one device is cleared on the other', async () => {
  const { a, b, syncBoth } = await twoDevices();
  await recordQuery(a.store, { mode: 'name', text: 'alfa' });
  await syncBoth();

  await clearHistory(b.store);
  await syncBoth();

  expect(a.store.live('history')).toEqual([]);
});

test('ten years of daily use leave 200 history records on each device, as in each cloud file', async () => {
  const { a, b, cloud, syncBoth } = await twoDevices();

  for (let day = 1; day <= 3650; day += 1) {
    await recordQuery((day % 2 ? a : b).store, { mode: 'name', text: `day ${day}` });
    if (day % 25 === 0) await syncBoth();
  }

  const cloudRecords = Array.from(cloud.files.values(), ({ text }) => readRecordFile(text).records);
  expect([a.store.all(), b.store.all(), ...cloudRecords].map(({ length }) => length)).toEqual([
    200, 200, 200, 200,
  ]);
});
