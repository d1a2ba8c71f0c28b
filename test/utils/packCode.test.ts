import { assert, constantFrom, nat, oneof, property, string } from 'fast-check';
import { checkDigitOf } from '@/utils/authorisationCode';
import { toCode32 } from '@/utils/code32';
import { readPackCode } from '@/utils/packCode';

const GS = '\u001d';
const GTIN = '0102000000000015';

test.each([
  '0HMGGC',
  '0hmggc',
  'A016366027',
  'a 0163 66027',
  '16366027',
  'A01636602',
  '13938783510HMGGC',
  `]d2${GS}${GTIN}716A016366027`,
])('%j reads as 016366027', (payload) => {
  expect(readPackCode(payload).codes).toContain('016366027');
});

test('six digits have two readings', () => {
  expect(readPackCode('307052').codes).toEqual(['000307052', '100892834']);
});

test.each(['036000291452', '0036000291452', '00036000291452'])('%s is one GTIN', (payload) => {
  expect(readPackCode(payload).gtin).toBe('00036000291452');
});

test.each([
  ['280200', '2028-02'],
  ['280215', '2028-02-15'],
  ['271300', null],
  ['270230', null],
])('the GS1 expiry %s is %s', (digits, expiry) => {
  expect(readPackCode(`${GTIN}17${digits}`).expiry).toBe(expiry);
});

test('"716" inside a lot is not an authorisation code', () => {
  expect(readPackCode(`${GTIN}10L716016366027${GS}21S1`)).toMatchObject({
    codes: [],
    lot: 'L716016366027',
  });
});

test('without separators only the fixed-length fields are trusted', () => {
  expect(readPackCode(`${GTIN}1728020010L121S1716016366027`)).toEqual({
    codes: [],
    gtin: '02000000000015',
    expiry: '2028-02',
    lot: null,
  });
});

test('a GS1 code typed with brackets reads as a scanned one', () => {
  expect(readPackCode('(01) 02000000000015 (17) 280200 (10) L1')).toMatchObject({
    expiry: '2028-02',
    lot: 'L1',
  });
});

test('a printed code that starts with 17 gives no expiry', () => {
  expect(readPackCode('17280215').expiry).toBeNull();
});

test('every valid code survives a trip through Code 32', () => {
  assert(
    property(nat(99_999_999), (number) => {
      const digits = String(number).padStart(8, '0');
      const code = digits + checkDigitOf(digits);
      expect(readPackCode(toCode32(code)).codes).toContain(code);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('any payload gives only nine-digit codes, without throwing', () => {
  const pieces = constantFrom(
    GS,
    GTIN,
    ']d2',
    '17',
    '10',
    '716',
    '(',
    ')',
    'A',
    '0',
    '9',
    ' ',
    'Z',
  );
  assert(
    property(
      oneof(string({ unit: 'binary' }), string({ unit: pieces, maxLength: 30 })),
      (payload) => {
        expect(readPackCode(payload).codes.join('')).toMatch(/^(\d{9})*$/);
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});
