import { readDataset } from '@/scripts/builder/readDataset';
import {
  CODE,
  csv,
  datasetFolder,
  REGISTER,
  registerRow,
  TRANSPARENCY,
  transparencyRow,
  windowsCsv,
} from '@/test/support/datasetFolder';

function packFrom(files: Record<string, string | Buffer>, aic = CODE) {
  return readDataset(datasetFolder({ [REGISTER]: csv(registerRow()), ...files })).packs.get(aic);
}

function registered(cells: Record<string, string>) {
  return packFrom({ [REGISTER]: csv(registerRow(cells)) });
}

function classList(price: string) {
  return windowsCsv({
    'Principio Attivo': 'Warfarin',
    'Descrizione Gruppo': 'WARFARIN 5MG',
    'Denominazione e Confezione': 'PROVA*30 cpr 5 mg',
    'Prezzo al pubblico € ': price,
    'Titolare AIC': 'DITTA SpA',
    '"Codice \nAIC"': CODE,
    'Codice Gruppo Equivalenza': 'AAA',
  });
}

function listedAsShort(reason: string, since: string, reimbursement = '') {
  const row = {
    'Nome medicinale': 'PROVA',
    'Codice AIC': CODE,
    'Principio attivo': 'WARFARIN',
    'Forma farmaceutica e dosaggio': '5 MG',
    'Titolare AIC': 'DITTA',
    'Data inizio': since,
    'Fine presunta': '',
    Motivazioni: reason,
    'Classe di rimborsabilità': reimbursement,
    'Codice ATC': 'B01AA03',
  };
  return packFrom({ 'aifa/elenco_medicinali_carenti.csv': windowsCsv(row) });
}

function veterinary(cells: Record<string, string>) {
  const row = {
    medicinale_veterinario: 'PROVAVET',
    codice_aic: '100000013',
    codice_gtin: '-',
    descrizione_confezione: 'FLACONE',
    principio_attivo: '-',
    atc_vet: '-',
    ragione_sociale: 'DITTA',
    modalita_prescrizione: '-',
    data_fine_commercializzazione: '-',
    informazioni_aggiuntive: '-',
    ...cells,
  };
  return packFrom({ 'aifa/FRM_VET_1.csv': csv(row) }, row.codice_aic);
}

describe('the register', () => {
  test('what it does not state stays unknown', () => {
    expect(registered({})).toMatchObject({
      narcotic: null,
      doping: null,
      ssnReimbursed: null,
      class: null,
    });
  });

  test('a form of "Non nota" is unknown', () => {
    expect(registered({ FORMA: 'Non nota' })?.form).toBeNull();
  });

  test('a suspended pack is not withdrawn', () => {
    expect(registered({ STATO_AMMINISTRATIVO: 'Sospesa' })).toMatchObject({
      suspended: true,
      marketed: true,
    });
  });

  test.each([
    ['non soggetti a prescrizione medica ma non da banco', 'nonPrescription', 'none'],
    ['non soggetti a prescrizione medica, da banco.', 'overTheCounter', 'none'],
    ['soggetti a prescrizione medica', 'prescription', 'repeatable'],
    [
      'soggetti a prescrizione medica da rinnovare volta per volta',
      'prescription',
      'nonRepeatable',
    ],
    [
      'soggetti a prescrizione medica limitativa, da rinnovare volta per volta, vendibili al pubblico',
      'restricted',
      'nonRepeatable',
    ],
    [
      'soggetti a prescrizione medica limitativa, utilizzabili esclusivamente in ambiente ospedaliero',
      'hospitalOnly',
      'notDispensed',
    ],
    ['soggetti a prescrizione medica di un tipo nuovo', null, null],
  ])('"%s" reads as %s, %s', (wording, prescriptionType, prescriptionForm) => {
    expect(registered({ FORNITURA: `Medicinali ${wording}` })).toMatchObject({
      prescriptionType,
      prescriptionForm,
    });
  });

  test('an ingredient listed twice is kept once', () => {
    const row = { CODICE_AIC: CODE, PRINCIPIO_ATTIVO: 'DIGOSSINA', QUANTITA: '0.1' };

    expect(packFrom({ 'aifa/PA_confezioni.csv': csv(row, row) })?.ingredients).toEqual([
      'DIGOSSINA',
    ]);
  });
});

test.each([
  ['WARFARIN E DIGOSSINA', ['WARFARIN SODICO', 'DIGOSSINA']],
  ['WARFARIN E DIURETICI', ['WARFARIN SODICO']],
  ['DIGOSSINA', ['WARFARIN SODICO']],
])('under the ATC class "%s", a pack registered as warfarin alone has %j', (label, ingredients) => {
  const digoxin = registerRow({
    CODICE_AIC: '099000010',
    PA_ASSOCIATI: 'DIGOSSINA',
    CODICE_ATC: 'C01AA05',
  });

  const pack = packFrom({
    [REGISTER]: csv(registerRow(), digoxin),
    'aifa/atc.csv': csv({ CODICE_ATC: 'B01AA03', DESCRIZIONE: label }),
  });

  expect(pack?.ingredients).toEqual(ingredients);
});

describe('price lists', () => {
  test.each([
    ['31-07-2026', 400, '2026-12-15'],
    ['31-12-2026', 350, '2026-12-31'],
  ])('against a class list of %s, the newer price wins', (date, priceCents, priceDate) => {
    const pack = packFrom({
      [`aifa/Classe_A_per_nome_${date}.csv`]: classList('3,50'),
      [TRANSPARENCY]: windowsCsv(transparencyRow('4,00 €')),
    });

    expect(pack).toMatchObject({ priceCents, priceDate });
  });

  test('a priced pack that left the register is kept', () => {
    const list = windowsCsv(transparencyRow('4,00 €', { AIC: '25298050' }));

    expect(packFrom({ [TRANSPARENCY]: list }, '025298050')).toMatchObject({
      name: 'PROVA',
      marketed: true,
    });
  });
});

describe('the shortage list', () => {
  const CEASED = 'Cessata commercializzazione definitiva';

  test('marketing that ceased for good withdraws the pack', () => {
    expect(listedAsShort(CEASED, '01/12/2026')?.marketed).toBe(false);
  });

  test('marketing that will cease later changes nothing yet', () => {
    expect(listedAsShort(CEASED, '01/02/2027')).toMatchObject({ marketed: true, shortage: null });
  });

  test('marketing that ceased in one channel is only a shortage', () => {
    expect(listedAsShort(`${CEASED} sul canale ospedaliero`, '01/12/2026')).toMatchObject({
      marketed: true,
      shortage: { since: '2026-12-01' },
    });
  });

  test('the leading "A" of its class column is not class A', () => {
    const pack = listedAsShort('Elevata richiesta', '01/12/2026', "A TOTALE CARICO DELL'ASSISTITO");

    expect(pack).toMatchObject({ class: 'C', ssnReimbursed: false });
  });
});

describe('the veterinary list', () => {
  test('only valid GTINs are kept', () => {
    const pack = veterinary({ codice_gtin: '00000000000000|08025767000004|08025767000003' });

    expect(pack?.barcodes).toEqual(['08025767000003']);
  });

  test('ingredients lose their quantities', () => {
    const pack = veterinary({ principio_attivo: 'fipronil - 50 MG|metoprene - 60 MG' });

    expect(pack?.ingredients).toEqual(['FIPRONIL', 'METOPRENE']);
  });

  test('of several ATCvet codes, the most specific is kept', () => {
    expect(veterinary({ atc_vet: 'QP53AX-OTHER|QP53AX15-FIPRONIL' })?.atcCode).toBe('QP53AX15');
  });

  test('a past end of marketing withdraws the pack', () => {
    expect(veterinary({ data_fine_commercializzazione: '31/12/2020' })?.marketed).toBe(false);
  });
});
