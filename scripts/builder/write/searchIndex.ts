import type Sqlite from 'better-sqlite3';
import { everyNameOf } from '@/constants/substanceSynonyms';
import { substancesOf } from '@/scripts/builder/substances/resolveSubstance';
import { leadToken, TAGS } from '@/services/catalogue/matchExpressions';
import { MIN_SPELLED_LENGTH, padForTrigrams } from '@/services/catalogue/suggestions';
import { indexTokens, isNumber, wordsOf } from '@/utils/searchTokens';
import type { NumberedPack } from './displayOrder';
import { inserter } from './inserter';

export function writeSearchIndex(sqlite: Sqlite.Database, packs: NumberedPack[]): void {
  const insertWords = inserter(sqlite, 'medicineWords', ['rowid']);
  const insertSpelling = inserter(sqlite, 'spellings');
  const vocabulary = new Set<string>();

  for (const pack of packs) {
    const name = indexTokens(pack.name);
    const substances = substancesOf(pack.ingredients).flatMap((substance) =>
      everyNameOf(substance.name),
    );
    const ingredients = indexTokens([...pack.ingredients, ...substances].join(' '));
    const tokens = [
      leadToken(pack.name),
      ...name.map((token) => TAGS.name + token),
      ...indexTokens(wordsOf(pack.pack).find(isNumber) ?? '').map((token) => TAGS.strength + token),
      ...indexTokens(pack.pack).map((token) => TAGS.pack + token),
      ...ingredients.map((token) => TAGS.ingredients + token),
    ];
    insertWords({ rowid: BigInt(pack.id), text: tokens.join(' ') });
    for (const word of [...name, ...ingredients]) vocabulary.add(word);
  }

  for (const word of vocabulary) {
    if (!isNumber(word) && word.length >= MIN_SPELLED_LENGTH) {
      insertSpelling({ word: padForTrigrams(word) });
    }
  }
}
