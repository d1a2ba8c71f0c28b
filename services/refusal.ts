import type { TFunction } from 'i18next';
import {
  MAX_CABINET_ITEMS,
  MAX_LABELS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@/constants/limits';
import type { en } from '@/locales/en';

const LIMITS = { MAX_CABINET_ITEMS, MAX_LABELS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH };

export type RefusalReason = keyof typeof en.refusals;

/** A change that a rule forbids, as opposed to one that could not be written. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

export function describeRefusal(reason: RefusalReason, t: TFunction): string {
  return t(`refusals.${reason}`, LIMITS);
}

export function describeSaveFailure(error: unknown, t: TFunction): string {
  return error instanceof Refusal ? describeRefusal(error.reason, t) : t('errors.save');
}
