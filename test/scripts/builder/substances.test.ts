import { resolveSubstance } from '@/scripts/builder/substances/resolveSubstance';

test.each([
  ['WARFARIN SODICO', 'warfarin'],
  ['SITAGLIPTIN FOSFATO MONOIDRATO', 'sitagliptin'],
  ['SODIO ALENDRONATO', 'acido alendronico'],
  ['KETOPROFENE SALE DI LISINA', 'ketoprofene'],
  ['OXICODONE CLORIDRATO', 'ossicodone'],
  ['POTASSIO CLORURO', 'potassio'],
  ['FERROSO SOLFATO', 'ferro'],
  ['LOSARTAN POTASSICO', 'losartan'],
  ['ATORVASTATINA CALCIO TRIIDRATO', 'atorvastatina'],
  ['POTASSIO CANRENOATO', 'canrenoato'],
  ['CALCIO FOLINATO', 'acido folinico'],
  ['SODIO CLORURO', 'sodio cloruro'],
])('%s is %s', (ingredient, substance) => {
  expect(resolveSubstance(ingredient).name).toBe(substance);
});

test('a mineral also answers to its own salt', () => {
  expect(resolveSubstance('IDROSSIDO DI MAGNESIO')).toEqual({
    name: 'magnesio',
    listedAs: 'magnesio idrossido',
  });
});
