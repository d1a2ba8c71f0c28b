import type { TFunction } from 'i18next';
import type { DocumentKind } from '@/constants/vocabulary';
import { badgesOf } from '@/services/badges';
import type { Catalogue } from '@/services/catalogue/catalogue';
import { holdsSeveralLeaflets, readDocument } from '@/services/catalogue/documents';
import type { Medicine } from '@/services/catalogue/medicine';
import { describeEdition, documentTitle } from '@/services/documentWording';
import { describePriceDate } from '@/services/priceWording';
import { priceFields, sheetSections } from '@/services/sheetFields';
import { provenanceOf, underHeading, type Block, type Printout } from './printout';

interface Included {
  documents: DocumentKind[];
  /** Empty to leave it out. */
  note: string;
}

function sheetBlock(medicine: Medicine, t: TFunction): Block {
  const [price, ...reference] = priceFields(medicine, t);
  const priceDate = describePriceDate(medicine, t);
  const datedPrice =
    priceDate === null ? price : { ...price, value: `${price.value} (${priceDate})` };
  const rest = sheetSections(medicine, t).flatMap(({ fields }) => fields);
  return { kind: 'fields', fields: [datedPrice, ...reference, ...rest] };
}

async function documentBlocks(
  catalogue: Catalogue,
  id: number | null,
  t: TFunction,
): Promise<Block[]> {
  if (id === null) return [{ kind: 'paragraph', text: t('reader.missing') }];
  const document = await readDocument(catalogue, id);
  const captions = [
    describeEdition(document, t),
    holdsSeveralLeaflets(document) && t('reader.severalLeaflets'),
  ];
  const headings = new Set(document.headings);
  return [
    { kind: 'caption', text: captions.filter(Boolean).join(' · ') },
    ...document.paragraphs.map((text, index): Block => ({
      kind: headings.has(index) ? 'subheading' : 'paragraph',
      text,
    })),
  ];
}

export async function medicinePrintout(
  catalogue: Catalogue,
  medicine: Medicine,
  { documents, note }: Included,
  t: TFunction,
): Promise<Printout> {
  // The note comes first, so that a message that has to be shortened still holds it.
  const sections = [
    underHeading(t('notes.mine'), note === '' ? [] : [{ kind: 'paragraph', text: note }]),
    underHeading(t('share.sheet'), [sheetBlock(medicine, t)]),
  ];
  for (const kind of documents) {
    sections.push(
      underHeading(
        documentTitle(medicine, kind, t),
        await documentBlocks(catalogue, medicine[`${kind}Id`], t),
      ),
    );
  }

  const badges = badgesOf(medicine).map((kind) => t(`vocabulary.badge.${kind}`));
  return {
    ...provenanceOf(catalogue.meta, t),
    title: medicine.name,
    subtitle: [medicine.pack, ...badges].join(' · '),
    blocks: sections.flat(),
  };
}
