import type { DocumentKind, Severity } from '@/constants/vocabulary';
import type { DatasetMeta } from '@/services/catalogue/catalogue';
import type { Medicine } from '@/services/catalogue/medicine';

type DerivedField =
  | 'id'
  | 'formFamily'
  | 'substances'
  | 'manufacturerId'
  | 'groupLabel'
  | 'atcLabel'
  | 'notes'
  | 'leafletId'
  | 'pharmacologyId';

/** One pack, as the input files describe it. */
export interface Pack extends Omit<Medicine, DerivedField> {
  /** Null leaves the pack to be linked to notes by its ingredients. */
  noteNumbers: string[] | null;
}

export interface ManufacturerContacts {
  name: string;
  phone: string | null;
  email: string | null;
  web: string | null;
}

export interface NoteSource {
  number: string;
  text: string;
  ingredients: string[];
  source: string | null;
}

export interface InteractionSource {
  ingredientA: string;
  ingredientB: string;
  severity: Severity;
  contraindicated: boolean;
  text: string;
  language: string;
  source: string | null;
}

export interface DocumentSource {
  /** A product's six digits, or one pack's nine. */
  product: string;
  kind: DocumentKind;
  date: string | null;
  text: string;
  source: string | null;
}

/** Everything read from a dataset folder. Each reader adds to it in turn. */
export interface Dataset {
  meta: DatasetMeta;
  packs: Map<string, Pack>;
  atcLabels: Map<string, string>;
  groupLabels: Map<string, string>;
  contacts: ManufacturerContacts[];
  notes: NoteSource[];
  interactions: InteractionSource[];
  documents: DocumentSource[];
  /** Doubts that do not stop the build. The report ends with them. */
  warnings: Set<string>;
}

export type Progress = (step: string) => void;

export function emptyDataset(meta: DatasetMeta): Dataset {
  return {
    meta,
    packs: new Map(),
    atcLabels: new Map(),
    groupLabels: new Map(),
    contacts: [],
    notes: [],
    interactions: [],
    documents: [],
    warnings: new Set(),
  };
}

/** A pack of which nothing is known beyond `facts`. */
export function newPack(facts: Pick<Pack, 'aic' | 'name' | 'pack'> & Partial<Pack>): Pack {
  return {
    category: 'human',
    form: null,
    manufacturer: null,
    ingredients: [],
    barcodes: [],
    priceCents: null,
    priceDate: null,
    referencePriceCents: null,
    remark: null,
    groupId: null,
    atcCode: null,
    type: null,
    class: null,
    prescriptionType: null,
    prescriptionForm: null,
    ssnReimbursed: null,
    marketed: true,
    suspended: false,
    shortage: null,
    hospital: null,
    narcotic: null,
    doping: null,
    blackTriangle: null,
    glutenFree: null,
    lactoseFree: null,
    storage: null,
    shelfLife: null,
    noteNumbers: null,
    leafletUrl: null,
    pharmacologyUrl: null,
    ...facts,
  };
}
