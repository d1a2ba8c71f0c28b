import { everyNameOf } from '@/constants/substanceSynonyms';
import { SEVERITIES, type Severity } from '@/constants/vocabulary';
import { isCombinationClass } from '@/utils/atcCode';
import { compareText, groupBy, unique, uniqueBy } from '@/utils/collections';
import { collapseSpaces, fold } from '@/utils/text';
import type { Catalogue } from './catalogue';
import { isOneOf, type Condition } from './database';
import type { Medicine, Substance } from './medicine';

export interface InteractionRule {
  ruleId: number;
  substance: string;
  other: string;
  severity: Severity;
  /** 1 when the pair is contraindicated in at least one case that the text describes. */
  contraindicated: number;
  text: string;
  language: string;
  source: string | null;
}

/** All that the source says of one pair. */
export interface Verdict {
  severity: Severity;
  isContraindicated: boolean;
  /** Worst first, each text once. */
  rules: InteractionRule[];
}

export interface Interaction extends Verdict {
  other: string;
  /** Those of the medicine's own substances that are involved. */
  substances: string[];
}

/** Every name under which the interaction table may list these substances. */
export function namesOf(substances: Substance[]): string[] {
  return unique(substances.flatMap(({ name, listedAs }) => [name, listedAs]));
}

function worstFirst(a: { severity: Severity }, b: { severity: Severity }): number {
  return SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity);
}

export function mostSeriousFirst(a: Verdict, b: Verdict): number {
  return worstFirst(a, b) || Number(b.isContraindicated) - Number(a.isContraindicated);
}

export function verdictOf(pairRules: InteractionRule[]): Verdict {
  const rules = uniqueBy(pairRules, ({ ruleId }) => ruleId).sort(worstFirst);
  return {
    severity: rules[0].severity,
    isContraindicated: rules.some(({ contraindicated }) => contraindicated === 1),
    rules: uniqueBy(rules, ({ text }) => text),
  };
}

export function readRules({ database }: Catalogue, { sql, params }: Condition) {
  return database.all<InteractionRule>(
    `SELECT ruleId, substance, other, severity, contraindicated, text, language, source
     FROM interactions JOIN interactionRules ON id = ruleId WHERE ${sql}`,
    params,
  );
}

/** Those of the names that the source says anything about. */
export async function readCovered({ database }: Catalogue, names: string[]): Promise<Set<string>> {
  const rows = await database.all<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM interactions WHERE substance = value)',
    [JSON.stringify(names)],
  );
  return new Set(rows.map(({ value }) => value));
}

/** A fixed combination of which the catalogue names only one ingredient. */
export function lacksIngredients({
  atcCode,
  substances,
}: Pick<Medicine, 'atcCode' | 'substances'>): boolean {
  return substances.length === 1 && isCombinationClass(atcCode ?? '');
}

export function interactsWith({ other }: Interaction, typed: string): boolean {
  const wanted = fold(collapseSpaces(typed));
  // What is typed may be a whole ingredient, salt and all.
  return everyNameOf(other).some(
    (name) => name.includes(wanted) || ` ${wanted} `.includes(` ${name} `),
  );
}

export function uncoveredOf(substances: Substance[], covered: Set<string>): string[] {
  return substances
    .filter(({ name, listedAs }) => !covered.has(name) && !covered.has(listedAs))
    .map(({ listedAs }) => listedAs);
}

/** An empty list never means "no interactions": `uncovered` says what the source leaves out. */
export async function readInteractions(catalogue: Catalogue, substances: Substance[]) {
  const rules = await readRules(catalogue, isOneOf('substance', namesOf(substances)));
  const interactions: Interaction[] = [...groupBy(rules, ({ other }) => other)]
    .map(([other, pairRules]) => ({
      ...verdictOf(pairRules),
      other,
      substances: unique(pairRules.map(({ substance }) => substance)),
    }))
    .sort((a, b) => mostSeriousFirst(a, b) || compareText(a.other, b.other));

  const covered = new Set(rules.map(({ substance }) => substance));
  return { interactions, uncovered: uncoveredOf(substances, covered) };
}
