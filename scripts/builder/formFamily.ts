import type { FormFamily } from '@/constants/vocabulary';

// The first match wins, so the route comes before the shape: a vaginal tablet is not a tablet.
const FAMILIES: [FormFamily, RegExp][] = [
  ['other', /dialisi|emofiltrazione|endovescicale|radionuclid|radiofarmac|provocazione/i],
  ['injection', /iniett|infusion|parenterale/i],
  ['eye', /collirio|oftalmic|ocular|intravitre/i],
  ['ear', /auricolar/i],
  ['nasal', /nasal/i],
  ['inhaled', /inala|nebulizz|suffumigi|aerosol|^gas /i],
  ['vaginal', /vaginal|ovul[oi]|intrauterin|endocervical/i],
  ['rectal', /(?<!orale\/)rettal|suppost/i],
  ['transdermal', /transdermic/i],
  ['tablet', /compress[ae]|confett|^film|^liofilizzato/i],
  ['granules', /^granul|^polvere$|^polvere.*(oral|effervescente)|tisana/i],
  ['capsule', /capsul/i],
  ['mouth', /mucosa orale|pastigli|collut|gengival|dent[ai]|periodont|gomma|sublingual|gel orale/i],
  ['oralLiquid', /oral[ei]|sciroppo/i],
  ['skin', /cutane|crema|unguento|pomata|^gel$|cerotto|shampoo|smalto|garza|collodio|cataplasma/i],
];

export function formFamilyOf(form: string | null): FormFamily | null {
  if (form === null) return null;
  return FAMILIES.find(([, wording]) => wording.test(form))?.[0] ?? 'other';
}
