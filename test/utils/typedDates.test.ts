import { readTypedExpiry } from '@/utils/typedDates';

test.each([
  '03/2028',
  '3/28',
  '03-2028',
  '2028-03',
  '03.2028',
  ' 03 2028 ',
  '032028',
  'MAR 2028',
  'marzo 28',
  'Scad. 03/2028',
  'EXP 2028/3',
])('"%s" is March 2028', (typed) => {
  expect(readTypedExpiry(typed)).toBe('2028-03');
});

test.each(['05/03/2028', '5.3.2028', '2028-03-05', '05032028'])('"%s" is 5 March 2028', (typed) => {
  expect(readTypedExpiry(typed)).toBe('2028-03-05');
});

test.each([
  '',
  '2028',
  '13/2028',
  '28/03',
  '30/02/2028',
  '03/202',
  '03/1928',
  '27-03-31',
  'presto',
  '1/2/3/4',
])('"%s" is refused', (typed) => {
  expect(readTypedExpiry(typed)).toBeNull();
});
