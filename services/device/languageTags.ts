import { getLocales } from 'expo-localization';

export function readLanguageTags(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}
