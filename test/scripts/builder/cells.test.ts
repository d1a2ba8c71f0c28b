import {
  readDate,
  readIngredients,
  readPackText,
  readPriceCents,
} from '@/scripts/builder/aifa/cells';
import { formFamilyOf } from '@/scripts/builder/formFamily';

test.each([
  ['5,63 €', 563],
  ['4.888,84 €', 488884],
  ['8', 800],
  ['€ 5.63', 563],
  ['-', null],
  ['6,55/m³', null],
])('the price "%s" is %s cents', (cell, cents) => {
  expect(readPriceCents(cell)).toBe(cents);
});

test.each(['1.234', '1,234.50', 'gratis', '-5,00'])('the price "%s" is refused', (cell) => {
  expect(() => readPriceCents(cell)).toThrow('unreadable price');
});

test.each(['01/02/2026', '1/2/2026', '01-02-2026', '01.02.2026', '2026-02-01', '1° Febbraio 2026'])(
  '"%s" is the first of February',
  (cell) => {
    expect(readDate(cell)).toBe('2026-02-01');
  },
);

test('a date that does not exist is refused', () => {
  expect(() => readDate('31/02/2026')).toThrow('unreadable date');
});

test.each([
  ['?5 MG COMPRESSE?  98 COMPRESSE', '5 MG COMPRESSE - 98 COMPRESSE'],
  ['"5 MG COMPRESSE" 98 COMPRESSE', '5 MG COMPRESSE - 98 COMPRESSE'],
  ['protezione dell?ago', "protezione dell'ago"],
  ['88 ?g polvere', '88 µg polvere'],
  ['<5 MG COMPRESSE> 14 COMPRESSE', '<5 MG COMPRESSE> 14 COMPRESSE'],
])('the pack text %s reads as %s', (cell, text) => {
  expect(readPackText(cell)).toBe(text);
});

test.each([
  ['AMLODIPINA/VALSARTAN', ['AMLODIPINA', 'VALSARTAN']],
  ['CEPPO WISTAR RA 27/3', ['CEPPO WISTAR RA 27/3']],
  ['N.D.', []],
])('the ingredients of "%s" are %j', (cell, ingredients) => {
  expect(readIngredients(cell)).toEqual(ingredients);
});

test.each([
  ['Compressa rivestita con film', 'tablet'],
  ['Compressa vaginale', 'vaginal'],
  ['Gas medicinale compresso', 'inhaled'],
  ['Polvere per inalazione, capsula rigida', 'inhaled'],
  ['Polvere per soluzione orale', 'granules'],
  ['Cerotto transdermico', 'transdermal'],
  ['Cerotto medicato', 'skin'],
  ['Gel orale', 'mouth'],
  [null, null],
])('the form "%s" is of the family %s', (form, family) => {
  expect(formFamilyOf(form)).toBe(family);
});
