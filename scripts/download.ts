import path from 'node:path';
import { downloadAifa } from './download/downloadAifa';
import { InputError, readArguments, runCommand } from './support/command';

const USAGE = 'Usage: npm run catalogue:download -- DIR';

const FIXED_ADDRESSES = [
  'https://drive.aifa.gov.it/farmaci/confezioni_fornitura.csv',
  'https://drive.aifa.gov.it/farmaci/PA_confezioni.csv',
  'https://drive.aifa.gov.it/farmaci/atc.csv',
  'https://www.aifa.gov.it/documents/20142/825643/Lista_farmaci_equivalenti.csv',
  'https://www.aifa.gov.it/documents/20142/847339/elenco_medicinali_carenti.csv',
];

runCommand(async () => {
  const { positionals } = readArguments(USAGE, { allowPositionals: true });
  if (positionals.length !== 1) throw new InputError(USAGE);
  const [folder] = positionals;

  console.log(`Downloading ${FIXED_ADDRESSES.length} files from AIFA…`);
  await downloadAifa(FIXED_ADDRESSES, folder, new Date());
  console.log(`Three more files change address with each edition. Save them, under their own names, in ${path.join(folder, 'aifa')}:
  Class A and class H (CSV)  https://www.aifa.gov.it/liste-farmaci-a-h
  Veterinary medicines       https://www.dati.salute.gov.it/it/dataset/farmaci-veterinari/
Then run: npm run catalogue -- --from ${folder}`);
});
