import { lt } from 'semver';
import type { Coverage } from '@/scripts/builder/report';
import type { DatasetMeta } from '@/services/catalogue/catalogue';
import { isStale } from '@/services/catalogue/dataAge';

const FIXED_CLOUD_STORAGE = '3.1.1';

export function catalogueBlockers(meta: DatasetMeta, today: string): string[] {
  return [
    ...(meta.sample ? ['The catalogue holds sample data.'] : []),
    ...(isStale(meta, today) ? [`The catalogue is stale: its data is of ${meta.dataDate}.`] : []),
    ...(meta.sources.length === 0 ? ['The catalogue names no source.'] : []),
    ...meta.sources
      .filter(({ licence }) => licence === null)
      .map(({ name }) => `The source "${name}" has no licence.`),
  ];
}

export function libraryBlockers(cloudStorageVersion: string): string[] {
  if (!lt(cloudStorageVersion, FIXED_CLOUD_STORAGE)) return [];
  return [
    `react-native-cloud-storage is ${cloudStorageVersion}. Before ${FIXED_CLOUD_STORAGE}, two iPhones may never see each other's files.`,
  ];
}

export function describeGaps(
  { 'Apple Wallet pass': _passes, withdrawn, suspended, ...coverage }: Coverage,
  interactionSubstances: number,
): string[] {
  const namesWith = (isCounted: (count: number) => boolean) =>
    Object.entries(coverage)
      .filter(([, count]) => isCounted(count))
      .map(([name]) => name);
  const absent = [
    ...namesWith((count) => count === 0),
    ...(interactionSubstances === 0 ? ['interactions'] : []),
  ];
  const scarce = namesWith((count) => count > 0 && count < coverage.packs / 100);
  return [
    `No data at all: ${absent.join(', ') || 'nothing'}.`,
    `Data for under 1% of packs: ${scarce.join(', ') || 'nothing'}.`,
  ];
}
