import type { Pack } from '@/scripts/builder/dataset';
import { textOrNull } from './cells';

type SupplyRule = Partial<
  Pick<Pack, 'prescriptionType' | 'prescriptionForm' | 'hospital' | 'narcotic'>
>;

// The wording of the human register and of the veterinary list. The first match wins.
const RULES: [RegExp, Pack['prescriptionType'], Pack['prescriptionForm']][] = [
  [/ma non da banco/i, 'nonPrescription', 'none'],
  [/da banco|libera vendita/i, 'overTheCounter', 'none'],
  [/senza obbligo di prescrizione/i, 'nonPrescription', 'none'],
  [/esclusivamente in ambiente ospedaliero/i, 'hospitalOnly', 'notDispensed'],
  [/esclusivamente dallo specialista|non vendibile/i, 'specialistOnly', 'notDispensed'],
  [/limitativa.*volta per volta/i, 'restricted', 'nonRepeatable'],
  [/limitativa.*vendibili al pubblico/i, 'restricted', 'repeatable'],
  [/ministeriale a ricalco/i, 'special', 'ministerial'],
  [/speciale stupefacente/i, 'special', null],
  [/triplice copia/i, 'prescription', 'triplicate'],
  [/volta per volta|ricetta non ripetibile/i, 'prescription', 'nonRepeatable'],
  [
    /^medicinali soggetti a prescrizione medica\.?$|ricetta ripetibile/i,
    'prescription',
    'repeatable',
  ],
];

export function readSupplyRule(cell: string, warnings: Set<string>): SupplyRule {
  if (textOrNull(cell) === null) return {};
  const rule = RULES.find(([wording]) => wording.test(cell));
  if (!rule) {
    warnings.add(`The supply rule "${cell}" is new, so its packs' prescription is not known.`);
    return {};
  }
  const [, prescriptionType, prescriptionForm] = rule;
  return {
    prescriptionType,
    prescriptionForm,
    hospital: prescriptionType === 'hospitalOnly',
    // Only narcotics need a special prescription, but many narcotics need none.
    narcotic: prescriptionType === 'special' ? true : null,
  };
}
