import { createLabel, labelsIn } from '@/services/userData/labels';
import { twoDevices } from '@/test/support/syncedDevice';

test('a cycle with nothing new writes nothing', async () => {
  const { a, cloud, syncBoth } = await twoDevices();
  await createLabel(a.store, 'Home');
  await syncBoth();
  const before = new Map(cloud.files);

  await syncBoth();

  expect(cloud.files).toEqual(before);
});

test('an edit made during an upload goes out with the next cycle', async () => {
  const { a, b, cloud, syncBoth } = await twoDevices();
  await createLabel(a.store, 'Before');
  const write = cloud.write.bind(cloud);
  jest.spyOn(cloud, 'write').mockImplementationOnce(async (name, text) => {
    await createLabel(a.store, 'During');
    return write(name, text);
  });

  await a.sync();
  await syncBoth();

  expect(labelsIn(b.store).map(({ name }) => name)).toEqual(['Before', 'During']);
});

test('a wiped cloud is filled again', async () => {
  const { a, b, cloud } = await twoDevices();
  await createLabel(a.store, 'Home');
  await a.sync();

  cloud.files.clear();
  await a.sync();
  await b.sync();

  expect(labelsIn(b.store)).toHaveLength(1);
});

test.each([
  ['damaged', '{"app":"albarello","format":1,"records":[{"id'],
  ['damaged', '{"app":"albarello","format":1,"records":[{"id":"x","type":"label"}]}'],
  ['newerFormat', '{"app":"albarello","format":2}'],
  ['tooLarge', ' '.repeat(25_000_001)],
])('a file that is %s is reported, not merged', async (problem, text) => {
  const { a, cloud } = await twoDevices();
  await cloud.write('sync-other.json', text);

  expect(await a.sync()).toEqual([problem]);
  expect(a.store.all()).toEqual([]);
});

test('our own file is not overwritten when it is of a newer format', async () => {
  const { a, cloud } = await twoDevices();
  const file = await cloud.write(
    `sync-${await a.store.environment.readInstallId()}.json`,
    '{"app":"albarello","format":2}',
  );
  await createLabel(a.store, 'Home');

  await expect(a.sync()).rejects.toThrow('newerFormat');

  expect([...cloud.files.values()]).toEqual([file]);
});
