import { array, assert, asyncProperty, constantFrom, integer, nat, record } from 'fast-check';
import { MemoryCloud, type CloudFiles } from '@/dev/standIns/memoryCloud';
import { edited, tombstoned } from '@/services/records/edits';
import type { AnyRecord } from '@/services/records/schemas';
import { anEnvironment } from '@/test/support/stores';
import { aDevice } from '@/test/support/syncedDevice';

const RUNS = Number(process.env.SYNC_RUNS ?? 200);
const HOUR = 3_600_000;

const steps = array(
  record({
    action: constantFrom(
      'edit',
      'edit',
      'delete',
      'sync',
      'sync',
      'syncLate',
      'upload',
      'failMidCycle',
      'restartMidCycle',
      'editMidCycle',
      'diskFull',
      'wipe',
    ),
    device: nat(2),
    id: constantFrom('a', 'b', 'c', 'd'),
    calls: nat(4),
  }),
  { maxLength: 60, size: 'max' },
);
const clockErrors = array(integer({ min: -5, max: 5 }), { minLength: 3, maxLength: 3 });

/** Runs something after a given number of calls, which is to say in the middle of a cycle. */
class InterruptedCloud extends MemoryCloud {
  interruption?: { calls: number; run: () => Promise<unknown> };

  protected async reach() {
    if (this.interruption && (this.interruption.calls -= 1) < 0) await this.interruption.run();
    return super.reach();
  }
}

async function aPlayer(files: CloudFiles, now: () => number, writes: AnyRecord[]) {
  const cloud = new InterruptedCloud(files);
  const environment = { ...anEnvironment(), now };
  let device = await aDevice(cloud, environment);

  function write(id: string, change: typeof edited) {
    return device.store.write(() => {
      const entry = change(device.store, { id, type: 'label', name: `Write ${writes.length}` });
      writes.push(entry.record);
      return [entry];
    });
  }

  async function syncWith(trouble: Partial<InterruptedCloud>, failsToWrite = false) {
    Object.assign(cloud, trouble);
    environment.storage.failsToWrite = failsToWrite;
    await Promise.allSettled([device.sync()]);
    Object.assign(cloud, { interruption: undefined, holdsUploads: false });
    environment.storage.failsToWrite = false;
  }

  const failAfter = (calls: number) =>
    syncWith({ interruption: { calls, run: () => Promise.reject(new Error('Offline')) } });
  const actions = (id: string, calls: number) => ({
    edit: () => write(id, edited),
    delete: () => write(id, tombstoned),
    sync: () => device.sync(),
    syncLate: () => syncWith({ holdsUploads: true }),
    upload: () => cloud.upload(),
    failMidCycle: () => failAfter(calls),
    restartMidCycle: () =>
      failAfter(calls).then(async () => (device = await aDevice(cloud, environment))),
    editMidCycle: () => syncWith({ interruption: { calls, run: () => write(id, edited) } }),
    diskFull: () => syncWith({}, true),
    wipe: () => files.clear(),
  });
  return {
    actions,
    cloud,
    sync: () => device.sync(),
    recordOf: (id: string) => device.store.entry(id)?.record,
  };
}

test('three devices converge on the last write to each record, whatever goes wrong', async () => {
  await assert(
    asyncProperty(steps, clockErrors, async (script, hoursOff) => {
      const files: CloudFiles = new Map();
      const writes: AnyRecord[] = [];
      let time = 100 * HOUR;
      const players = await Promise.all(
        hoursOff.map((hours) => aPlayer(files, () => time + hours * HOUR, writes)),
      );

      for (const { action, device, id, calls } of script) {
        time += HOUR / 2;
        await players[device].actions(id, calls)[action]();
      }
      for (const { cloud } of players) cloud.upload();
      for (const player of [...players, ...players]) await player.sync();

      for (const id of new Set(writes.map((write) => write.id))) {
        const own = writes.filter((write) => write.id === id);
        const lastStamp = Math.max(...own.map(({ updatedAt }) => updatedAt));
        const [first, ...others] = players.map((player) => player.recordOf(id));
        expect(own.filter(({ updatedAt }) => updatedAt === lastStamp)).toContainEqual(first);
        expect(others).toEqual([first, first]);
      }
    }),
    { seed: 1, numRuns: RUNS },
  );
});
