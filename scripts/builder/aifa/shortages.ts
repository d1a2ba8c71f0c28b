import type { Dataset } from '@/scripts/builder/dataset';
import { openTable } from '@/scripts/builder/input/csvTable';
import { readDate, readOptionalDate, textOrNull } from './cells';
import { listedPack } from './listedPack';
import { readAtcCode } from './register';

// Any longer wording limits the end of marketing to one channel, so the pack is still sold.
const CEASED_FOR_GOOD = /^cessata commercializzazione definitiva\.?$/i;

// The leading "A" of these cells is a preposition, not class A.
const CLASSES = [
  { wording: /ssn.*osped/i, name: 'H', isReimbursed: true },
  { wording: /carico del ssn/i, name: 'A', isReimbursed: true },
  { wording: /non negoziata/i, name: 'C(nn)', isReimbursed: false },
  { wording: /carico dell.assistito/i, name: 'C', isReimbursed: false },
];

export function readShortages(file: string, dataset: Dataset): void {
  const { dataDate } = dataset.meta;
  const table = openTable(file, {
    encoding: 'windows-1252',
    columns: {
      aic: ['Codice AIC', 'AIC'],
      name: ['Nome medicinale'],
      pack: ['Forma farmaceutica e dosaggio'],
      manufacturer: ['Titolare AIC'],
      ingredients: ['Principio attivo'],
      since: ['Data inizio'],
      expectedEnd: ['Fine presunta'],
      reason: ['Motivazioni'],
      reimbursement: ['Classe di rimborsabilità'],
      atc: ['Codice ATC'],
    },
  });

  table.forEachRow((row) => {
    const pack = listedPack(dataset, row);
    const since = readDate(row.since);
    const expectedEnd = readOptionalDate(row.expectedEnd);

    // A shortage lasts for as long as it is listed, even past its expected end.
    if (CEASED_FOR_GOOD.test(row.reason) && since < dataDate) pack.marketed = false;
    else if (since <= dataDate)
      pack.shortage = { since, expectedEnd, reason: textOrNull(row.reason) };

    const listedClass = CLASSES.find(({ wording }) => wording.test(row.reimbursement));
    pack.class ??= listedClass?.name ?? null;
    pack.ssnReimbursed ??= listedClass?.isReimbursed ?? null;
    pack.atcCode ??= readAtcCode(row.atc, dataset.warnings);
  });
}
