import type { z } from 'zod';
import { InputError, readingAt } from '@/scripts/support/command';
import { readBytes } from './files';

const LINE_FEED = 0x0a;
const utf8 = new TextDecoder('utf-8', { fatal: true });

function parseJson(bytes: Buffer): unknown {
  try {
    const text = utf8.decode(bytes);
    return text.trim() === '' ? undefined : JSON.parse(text);
  } catch (error) {
    throw new InputError(`cut off, or not JSON in UTF-8 (${(error as Error).message})`);
  }
}

function validated<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => [...path, message].join(': '));
  throw new InputError(causes.join('; '));
}

export function readJson<Value>(file: string, schema: z.ZodType<Value>): Value {
  const bytes = readBytes(file);
  return readingAt(file, () => validated(schema, parseJson(bytes)));
}

/** Decodes a line at a time: a supplier's texts can be longer than the longest string. */
export function readJsonLines<Row>(
  file: string,
  schema: z.ZodType<Row>,
  visit: (row: Row) => void,
): void {
  const bytes = readBytes(file);
  for (let start = 0, line = 1; start < bytes.length; line += 1) {
    const lineFeed = bytes.indexOf(LINE_FEED, start);
    const end = lineFeed === -1 ? bytes.length : lineFeed;
    readingAt(`${file}, line ${line}`, () => {
      const json = parseJson(bytes.subarray(start, end));
      if (json !== undefined) visit(validated(schema, json));
    });
    start = end + 1;
  }
}
