import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { InputError } from '@/scripts/support/command';

export function readBytes(file: string): Buffer {
  try {
    const bytes = readFileSync(file);
    return /\.gz$/i.test(file) ? gunzipSync(bytes) : bytes;
  } catch (error) {
    throw new InputError(`${file}: missing, cut off or damaged (${(error as Error).message})`);
  }
}

/** Finds at most one file of each kind in a folder. Any other file there earns a warning. */
export function findFiles<Kind extends string>(
  folder: string,
  patterns: Record<Kind, RegExp>,
  warnings: Set<string>,
): Partial<Record<Kind, string>> {
  const kinds = Object.keys(patterns) as Kind[];
  const names = existsSync(folder) ? readdirSync(folder) : [];
  const found: Partial<Record<Kind, string>> = {};

  for (const name of names.filter((candidate) => !candidate.startsWith('.'))) {
    const file = path.join(folder, name);
    const kind = kinds.find((candidate) => patterns[candidate].test(name.replace(/\.gz$/i, '')));
    if (!kind) warnings.add(`${file} was not read: its name is not one that the builder knows.`);
    else if (found[kind])
      throw new InputError(`${found[kind]} and ${file} are two editions of one table: keep one.`);
    else found[kind] = file;
  }
  return found;
}
