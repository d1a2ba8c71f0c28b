import { v5 } from 'uuid';
import type { RecordType } from './schemas';

// Part of the stored format: changing it would split every favourite and note in two.
const NAMESPACE = '6f1d0c5e-8a3b-4f7c-9d21-5b7e4a90c3d8';

/** The same on every device, so that a thing saved on two of them is one record. */
export function derivedId(type: RecordType, ...keys: string[]): string {
  return v5(JSON.stringify([type, ...keys]), NAMESPACE);
}
