// Flags are 0, 1 or NULL for "not known". Row ids are in display order.
export const TABLES = `
CREATE TABLE medicines (
  id INTEGER PRIMARY KEY,
  aic TEXT NOT NULL,
  category TEXT NOT NULL,
  formFamily TEXT,
  prescriptionType TEXT,
  prescriptionForm TEXT,
  glutenFree INTEGER,
  lactoseFree INTEGER,
  narcotic INTEGER,
  doping INTEGER,
  hospital INTEGER,
  blackTriangle INTEGER,
  ssnReimbursed INTEGER,
  marketed INTEGER NOT NULL,
  suspended INTEGER NOT NULL,
  shortage TEXT,
  name TEXT NOT NULL,
  pack TEXT NOT NULL,
  form TEXT,
  manufacturerId INTEGER,
  compositionId INTEGER NOT NULL,
  groupId TEXT,
  atcCode TEXT,
  type TEXT,
  class TEXT,
  priceCents INTEGER,
  priceDate TEXT,
  referencePriceCents INTEGER,
  remark TEXT,
  storage TEXT,
  shelfLife TEXT,
  leafletId INTEGER,
  leafletRun INTEGER,
  pharmacologyId INTEGER,
  leafletLinkId INTEGER,
  pharmacologyLinkId INTEGER
);
CREATE TABLE barcodes (medicineId INTEGER, gtin TEXT, PRIMARY KEY (medicineId, gtin)) WITHOUT ROWID;
CREATE TABLE manufacturers (id INTEGER PRIMARY KEY, name TEXT NOT NULL, phone TEXT, email TEXT, web TEXT);
CREATE TABLE equivalenceGroups (id TEXT PRIMARY KEY, label TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE atcNodes (code TEXT PRIMARY KEY, label TEXT, parent TEXT, packCount INTEGER NOT NULL) WITHOUT ROWID;
CREATE TABLE links (id INTEGER PRIMARY KEY, url TEXT NOT NULL);

-- A composition is a list of ingredients, shared by all the packs that have it.
CREATE TABLE compositions (id INTEGER PRIMARY KEY, ingredients TEXT NOT NULL, substances TEXT NOT NULL);
CREATE TABLE compositionSubstances (
  substance TEXT, compositionId INTEGER, PRIMARY KEY (substance, compositionId)
) WITHOUT ROWID;

-- Each pair is stored in both directions, and many pairs share one rule.
CREATE TABLE interactions (
  substance TEXT, other TEXT, ruleId INTEGER, PRIMARY KEY (substance, other, ruleId)
) WITHOUT ROWID;
CREATE TABLE interactionRules (
  id INTEGER PRIMARY KEY, severity TEXT NOT NULL, contraindicated INTEGER NOT NULL,
  language TEXT NOT NULL, source TEXT, text TEXT NOT NULL
);

CREATE TABLE documents (
  id INTEGER PRIMARY KEY, date TEXT, source TEXT, headings TEXT NOT NULL, partCount INTEGER NOT NULL
);
-- A body is one paragraph a line, deflated against the dictionary of its kind.
CREATE TABLE documentParts (
  documentId INTEGER NOT NULL, position INTEGER NOT NULL, kind TEXT NOT NULL, body BLOB NOT NULL,
  UNIQUE (documentId, position)
);
CREATE TABLE passes (medicineId INTEGER PRIMARY KEY, body BLOB NOT NULL);
CREATE TABLE dictionaries (kind TEXT PRIMARY KEY, bytes BLOB NOT NULL);

CREATE TABLE notes (id INTEGER PRIMARY KEY, number TEXT NOT NULL, source TEXT, text TEXT NOT NULL);
CREATE TABLE medicineNotes (
  medicineId INTEGER, noteId INTEGER, isByIngredient INTEGER NOT NULL, PRIMARY KEY (medicineId, noteId)
) WITHOUT ROWID;

-- The text of these two is already tokenized, by utils/searchTokens.
CREATE VIRTUAL TABLE medicineWords USING fts5(
  text, content='', columnsize=0, detail=none, prefix='2 3 4', tokenize="ascii tokenchars '.'"
);
CREATE VIRTUAL TABLE leafletWords USING fts5(
  text, content='', columnsize=0, detail=none, prefix='3', tokenize="ascii tokenchars '.'"
);
CREATE TABLE leafletRuns (id INTEGER PRIMARY KEY, packCount INTEGER NOT NULL);
CREATE TABLE leafletVocabulary (word TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE VIRTUAL TABLE spellings USING fts5(word, tokenize='trigram');
`;

export const INDEXES = `
CREATE UNIQUE INDEX medicinesByCode ON medicines (aic);
CREATE INDEX medicinesByManufacturer ON medicines (manufacturerId);
CREATE INDEX medicinesByComposition ON medicines (compositionId);
CREATE INDEX medicinesByAtc ON medicines (atcCode);
CREATE INDEX medicinesByGroup ON medicines (groupId) WHERE groupId IS NOT NULL;
-- The id keeps a run in order, and the flags let a filter reject a pack without reading its row.
CREATE INDEX medicinesByLeafletRun ON medicines (leafletRun, id, glutenFree, lactoseFree, narcotic, doping)
  WHERE leafletRun IS NOT NULL;
CREATE INDEX parapharmacyByCategory ON medicines (category) WHERE category IN ('supplement', 'device');
CREATE INDEX medicinesByNote ON medicineNotes (noteId);
CREATE INDEX medicinesByBarcode ON barcodes (gtin);
CREATE INDEX atcNodesByParent ON atcNodes (parent);
INSERT INTO leafletWords (leafletWords) VALUES ('optimize');
INSERT INTO medicineWords (medicineWords) VALUES ('optimize');
INSERT INTO spellings (spellings) VALUES ('optimize');
`;
