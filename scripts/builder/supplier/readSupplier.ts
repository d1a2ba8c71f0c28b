import path from 'node:path';
import type { z } from 'zod';
import type { Dataset, Progress } from '@/scripts/builder/dataset';
import { findFiles } from '@/scripts/builder/input/files';
import { readJsonLines } from '@/scripts/builder/input/jsonFiles';
import { InputError } from '@/scripts/support/command';
import { applyMedicine, type References } from './applyMedicine';
import * as schemas from './schemas';

const FILE_NAMES = {
  ingredients: /^ingredients\.jsonl$/i,
  manufacturers: /^manufacturers\.jsonl$/i,
  groups: /^groups\.jsonl$/i,
  atc: /^atc\.jsonl$/i,
  notes: /^notes\.jsonl$/i,
  medicines: /^medicines\.jsonl$/i,
  interactions: /^interactions\.jsonl$/i,
  documents: /^documents\.jsonl$/i,
};

export function readSupplier(folder: string, dataset: Dataset, progress: Progress): void {
  const files = findFiles(folder, FILE_NAMES, dataset.warnings);
  const references: References = {
    ingredients: new Map(),
    manufacturers: new Map(),
    notes: new Map(),
  };
  const ingredientName = (idOrName: string) => references.ingredients.get(idOrName) ?? idOrName;
  const described = new Set<string>();

  function once(subject: string) {
    if (described.has(subject)) throw new InputError(`${subject} has an earlier row too`);
    described.add(subject);
  }

  function read<Row>(
    table: keyof typeof FILE_NAMES,
    schema: z.ZodType<Row>,
    visit: (row: Row) => void,
  ) {
    const file = files[table];
    if (!file) return;
    progress(`Reading ${path.basename(file)}`);
    readJsonLines(file, schema, visit);
  }

  read('ingredients', schemas.ingredientSchema, ({ id, name }) => {
    once(`ingredient ${id}`);
    references.ingredients.set(id, name);
  });
  read('manufacturers', schemas.manufacturerSchema, ({ id, ...contacts }) => {
    once(`manufacturer ${id}`);
    references.manufacturers.set(id, contacts.name);
    dataset.contacts.push(contacts);
  });
  read('groups', schemas.groupSchema, ({ id, label }) => dataset.groupLabels.set(id, label));
  read('atc', schemas.atcSchema, ({ code, label }) => dataset.atcLabels.set(code, label));
  read('notes', schemas.noteSchema, ({ id, ...note }) => {
    once(`note ${note.number}`);
    references.notes.set(id ?? note.number, note.number);
    dataset.notes.push(note);
  });
  read('medicines', schemas.medicineSchema, (row) => {
    once(`pack ${row.aic}`);
    applyMedicine(row, dataset, references);
  });
  read('interactions', schemas.interactionSchema, (row) =>
    dataset.interactions.push({
      ...row,
      ingredientA: ingredientName(row.ingredientA),
      ingredientB: ingredientName(row.ingredientB),
    }),
  );
  read('documents', schemas.documentSchema, (row) => {
    once(`the ${row.kind} of ${row.product}`);
    dataset.documents.push(row);
  });
}
