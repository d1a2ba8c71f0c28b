import type { TFunction } from 'i18next';
import { toCode32 } from '@/utils/code32';
import type { Catalogue, DatasetMeta } from './catalogue/catalogue';
import { inflate, type Deflated } from './catalogue/documents';
import type { Medicine } from './catalogue/medicine';

/** What a pass and the on-screen card show. None of it is the user's. */
export interface PassFacts {
  aic: string;
  name: string;
  fields: { key: string; label: string; value: string }[];
  /** Code 32, which is drawn as Code 39. */
  barcode: string;
  printedCode: string;
}

export interface WalletPass extends PassFacts {
  /** The .pkpass that was signed with the catalogue, where there is one. */
  signed: Uint8Array | null;
}

export interface Wallet {
  canAdd(pass: WalletPass): Promise<boolean>;
  /** Resolves to false on cancel. */
  add(pass: WalletPass): Promise<boolean>;
}

export function passFactsOf(
  { aic, name, pack, ingredients }: Pick<Medicine, 'aic' | 'name' | 'pack' | 'ingredients'>,
  { sample }: Pick<DatasetMeta, 'sample'>,
  t: TFunction,
): PassFacts {
  return {
    aic,
    name,
    fields: [
      { key: 'pack', label: t('share.pack'), value: pack },
      {
        key: 'ingredient',
        label: t('sheet.field.ingredient'),
        value: ingredients.join(' + ') || t('common.notKnown'),
      },
      ...(sample
        ? [{ key: 'sample', label: t('share.warnings'), value: t('common.sampleData') }]
        : []),
    ],
    barcode: toCode32(aic),
    printedCode: `A${aic}`,
  };
}

/** The pass that this phone's wallet would take, or null. */
export async function addablePass(
  catalogue: Catalogue,
  medicine: Medicine,
  wallet: Wallet,
  t: TFunction,
): Promise<WalletPass | null> {
  const [row] = await catalogue.database.all<Deflated>(
    "SELECT body, bytes AS dictionary FROM passes, dictionaries WHERE medicineId = ? AND kind = 'pass'",
    [medicine.id],
  );
  const pass = { ...passFactsOf(medicine, catalogue.meta, t), signed: row ? inflate(row) : null };
  return (await wallet.canAdd(pass)) ? pass : null;
}
