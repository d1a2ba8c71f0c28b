import { finderOf, snippetOf } from '@/utils/findInText';

test.each([
  ['acidita', 'Così l’ACIDITÀ cala', 'ACIDITÀ'],
  ["l'uso", 'prima dell’uso', 'l’uso'],
  ['50 mcg', 'è di 50  µg al dì', '50  µg'],
  ['0.5', 'fino a 0,5 ml', '0,5'],
  ['(e+', 'giallo (E+110)', '(E+'],
])('"%s" in "%s" marks "%s"', (needle, text, marked) => {
  const hits = finderOf(needle)(text);

  expect(hits.map(({ start, end }) => text.slice(start, end))).toEqual([marked]);
});

test('a snippet falls back on the longest word when the phrase is absent', () => {
  expect(snippetOf('Mal di denti.\nGira la testa.', 'mal testa')).toEqual({
    text: 'Gira la testa.',
    hit: { start: 8, end: 13 },
  });
});

test('a snippet marks the start of a word, as the search matched it', () => {
  expect(snippetOf('paracetamolo con ACE inibitori', 'ace')?.hit.start).toBe(17);
});
