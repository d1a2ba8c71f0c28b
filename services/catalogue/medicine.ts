import type {
  Category,
  FormFamily,
  PrescriptionForm,
  PrescriptionType,
} from '@/constants/vocabulary';

// Throughout, null means "not known", never "no". Dates are YYYY-MM-DD.

export interface Shortage {
  since: string;
  expectedEnd: string | null;
  reason: string | null;
}

export interface Substance {
  /** Without its salt: "warfarin" for WARFARIN SODICO, "magnesio" for MAGNESIO IDROSSIDO. */
  name: string;
  /** The same, except that a mineral keeps its salt, which can have interactions of its own. */
  listedAs: string;
}

/** What a row in a list shows of one pack. */
export interface MedicineSummary {
  /** Changes with each dataset: anything that is stored is keyed by `aic`. */
  id: number;
  aic: string;
  name: string;
  pack: string;
  category: Category;
  form: string | null;
  formFamily: FormFamily | null;
  manufacturer: string | null;
  priceCents: number | null;
  referencePriceCents: number | null;
  remark: string | null;
  marketed: boolean;
  suspended: boolean;
  shortage: Shortage | null;
  hospital: boolean | null;
  narcotic: boolean | null;
  doping: boolean | null;
  blackTriangle: boolean | null;
  glutenFree: boolean | null;
  lactoseFree: boolean | null;
  leafletId: number | null;
}

/** The whole sheet of one pack. */
export interface Medicine extends MedicineSummary {
  manufacturerId: number | null;
  ingredients: string[];
  substances: Substance[];
  barcodes: string[];
  priceDate: string | null;
  groupId: string | null;
  groupLabel: string | null;
  atcCode: string | null;
  atcLabel: string | null;
  type: string | null;
  class: string | null;
  prescriptionType: PrescriptionType | null;
  prescriptionForm: PrescriptionForm | null;
  ssnReimbursed: boolean | null;
  storage: string | null;
  shelfLife: string | null;
  notes: { number: string; isByIngredient: boolean }[];
  pharmacologyId: number | null;
  leafletUrl: string | null;
  pharmacologyUrl: string | null;
}
