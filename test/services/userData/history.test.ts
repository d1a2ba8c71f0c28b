import { clearHistory, recordQuery } from '@/services/userData/history';
import { anEnvironment, openStore } from '@/test/support/stores';

test('only the newest 200 entries are kept in storage', async () => {
  const environment = anEnvironment();
  const store = await openStore(environment);

  for (let count = 1; count <= 201; count += 1)
    await recordQuery(store, { mode: 'name', text: `${count}` });

  const texts = (await openStore(environment))
    .live('history')
    .map((entry) => entry.kind === 'query' && entry.query.text);
  expect(texts).toEqual(Array.from({ length: 200 }, (_, index) => `${index + 2}`));
});

test('a query repeated in another case is one entry', async () => {
  const store = await openStore();

  await recordQuery(store, { mode: 'name', text: 'alfa' });
  await recordQuery(store, { mode: 'name', text: ' ALFA ' });

  expect(store.live('history')).toHaveLength(1);
});

test('an entry made after clearing survives a clock that went back', async () => {
  const now = jest.fn().mockReturnValueOnce(5000).mockReturnValue(1000);
  const store = await openStore({ ...anEnvironment(), now });
  await clearHistory(store);

  await recordQuery(store, { mode: 'name', text: 'alfa' });

  expect(store.live('history')).toHaveLength(1);
});
