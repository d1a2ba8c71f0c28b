import { en } from '@/locales/en';
import { it as italian } from '@/locales/it';
import { createI18n } from '@/services/i18n';

/** Each key with the values that its text takes. */
function signatures(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key} ${value.match(/{{\w+/g)?.sort()}`
      : signatures(value, `${prefix}${key}.`),
  );
}

test('Italian has the same keys as English, with the same placeholders', () => {
  expect(signatures(italian)).toEqual(signatures(en));
});

test('a phone in neither language gets English', () => {
  expect(createI18n(['de-DE']).t('search.total', { count: 1200 })).toBe('1.200 results');
});
