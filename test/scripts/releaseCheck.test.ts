import { catalogueBlockers, libraryBlockers } from '@/scripts/release/findings';

const READY = {
  dataDate: '2026-12-15',
  version: 1,
  sample: false,
  sources: [{ name: 'AIFA', licence: 'CC BY 4.0' }],
};

test('a fresh, licensed, real catalogue blocks nothing', () => {
  expect(catalogueBlockers(READY, '2027-01-07')).toEqual([]);
});

test.each([
  [{ sample: true }, 'sample data'],
  [{ dataDate: '2026-07-07' }, 'stale'],
  [{ sources: [{ name: 'ANSM', licence: null }] }, '"ANSM" has no licence'],
  [{ sources: [] }, 'names no source'],
])('a catalogue with %j is blocked', (fault, cause) => {
  expect(catalogueBlockers({ ...READY, ...fault }, '2027-01-07')).toEqual([
    expect.stringContaining(cause),
  ]);
});

test.each([
  ['3.1.0', 1],
  ['3.1.1', 0],
  ['3.10.0', 0],
])('react-native-cloud-storage %s gives %i blockers', (version, count) => {
  expect(libraryBlockers(version)).toHaveLength(count);
});
