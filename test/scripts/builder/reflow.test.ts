import { reflow } from '@/scripts/builder/reflow';

const FULL_LINE = 'Questa riga è tanto lunga da essere stata spezzata dal margine della pagina e';

test('a line that the page broke joins the next', () => {
  expect(reflow(`${FULL_LINE}\ncontinua.`).paragraphs).toEqual([`${FULL_LINE} continua.`]);
});

test.each([
  ['a bullet', `${FULL_LINE}\n- se è allergico`],
  ['a blank line', `${FULL_LINE}\n\naltro`],
  ['a short line', '10 kg: 5 ml\n20 kg: 10 ml'],
  ['a page number', `${FULL_LINE}\n2`],
])('%s starts a new paragraph', (_, text) => {
  expect(reflow(text).paragraphs).toHaveLength(2);
});

test('the table of contents gives no headings', () => {
  const text =
    '1. Che cos’è X\n2. Come prendere X\n\n1. Che cos’è X\nTesto.\n2. Come prendere X\nTesto.';

  expect(reflow(text).headings).toEqual([2, 4]);
});
