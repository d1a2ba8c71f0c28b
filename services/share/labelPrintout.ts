import type { TFunction } from 'i18next';
import type { Catalogue } from '@/services/catalogue/catalogue';
import {
  checkInteractions,
  type InteractingPair,
  type InteractionReport,
} from '@/services/interactionCheck';
import {
  describeDuplicate,
  describeLocalUse,
  describePair,
  describeUnchecked,
} from '@/services/interactionWording';
import { describeIngredients } from '@/services/sheetFields';
import type { KnownMedicine } from '@/services/userData/savedMedicines';
import { unique } from '@/utils/collections';
import { formatDate } from '@/utils/format';
import { provenanceOf, underHeading, type Block, type Printout } from './printout';

interface MedicineList {
  name: string;
  medicines: KnownMedicine[];
  /** By code. Empty to leave the column out. */
  notes: Map<string, string>;
  today: string;
}

function pairLine(pair: InteractingPair, t: TFunction): string {
  const severity = t(`vocabulary.severity.${pair.severity}`);
  const names = pair.medicines.map(({ name }) => name).join(', ');
  return [
    `${severity}: ${describePair(pair)} (${names})`,
    pair.isContraindicated && t('interactions.contraindicated'),
    describeLocalUse(pair, t),
  ]
    .filter(Boolean)
    .join('. ');
}

function warningBlocks({ pairs, duplicates, unchecked }: InteractionReport, t: TFunction): Block[] {
  const lines = [
    ...(pairs.length > 0 ? pairs.map((pair) => pairLine(pair, t)) : [t('check.noPairs')]),
    ...duplicates.map((duplicate) => `${t('check.duplicates')}. ${describeDuplicate(duplicate)}`),
    ...(unchecked.length > 0 ? [describeUnchecked(unchecked, t)] : []),
  ];
  const sources = unique(pairs.flatMap(({ rules }) => rules.flatMap(({ source }) => source ?? [])));
  const caveat = [
    t('interactions.caveat'),
    ...sources.map((source) => t('common.source', { source })),
  ];
  return [
    { kind: 'list', lines },
    { kind: 'caption', text: caveat.join(' ') },
  ];
}

export async function labelPrintout(
  catalogue: Catalogue,
  { name, medicines, notes, today }: MedicineList,
  t: TFunction,
): Promise<Printout> {
  const columns = [t('share.medicine'), t('share.pack'), t('sheet.field.ingredient')];
  const hasNotes = medicines.some(({ aic }) => notes.has(aic));
  const rows = medicines.map((medicine) => [
    medicine.name,
    medicine.pack,
    describeIngredients(medicine, t) ?? t('common.notKnown'),
    ...(hasNotes ? [notes.get(medicine.aic) ?? ''] : []),
  ]);

  const report = await checkInteractions(catalogue, medicines);
  // A message that has to be shortened still says that there are warnings.
  const summary = [
    t('favourites.medicines', { count: medicines.length }),
    formatDate(t, today),
    report.pairs.length > 0 && t('check.pairs', { count: report.pairs.length }),
    report.duplicates.length > 0 && t('check.duplicates'),
  ];

  return {
    ...provenanceOf(catalogue.meta, t),
    title: t('share.listTitle', { name }),
    subtitle: summary.filter(Boolean).join(' · '),
    blocks: [
      { kind: 'table', columns: hasNotes ? [...columns, t('notes.title')] : columns, rows },
      ...underHeading(t('share.warnings'), warningBlocks(report, t)),
    ],
  };
}
