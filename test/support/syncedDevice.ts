import { MemoryCloud } from '@/dev/standIns/memoryCloud';
import type { StoreEnvironment } from '@/services/records/recordStore';
import type { CloudFolder } from '@/services/sync/cloudFolder';
import { FileSyncStore } from '@/services/sync/fileSyncStore';
import { SyncCycle } from '@/services/sync/syncCycle';
import { anEnvironment, openStore } from './stores';

let ticks = 0;

/** Unless it is given a clock, each of its stamps is later than any made before on any device. */
export async function aDevice(
  folder: CloudFolder,
  environment: StoreEnvironment = { ...anEnvironment(), now: () => (ticks += 10) },
) {
  const store = await openStore(environment);
  const cycle = new SyncCycle(store, new FileSyncStore(folder, environment.readInstallId));
  return { store, sync: () => cycle.run() };
}

export async function twoDevices() {
  const cloud = new MemoryCloud();
  const [a, b] = [await aDevice(cloud), await aDevice(new MemoryCloud(cloud.files))];

  async function syncBoth() {
    for (const device of [a, b, a]) await device.sync();
  }
  return { a, b, cloud, syncBoth };
}
