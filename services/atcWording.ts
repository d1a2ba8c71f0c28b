import type { TFunction } from 'i18next';
import { UNCLASSIFIED, VETERINARY_ROOT } from '@/utils/atcCode';
import type { AtcNode } from './catalogue/atcTree';

export function atcName({ code, label }: AtcNode, t: TFunction): string {
  if (code === VETERINARY_ROOT) return t('browse.veterinaryRoot');
  if (code === UNCLASSIFIED) return t('browse.unclassified');
  return label ?? t('browse.unnamedClass', { code });
}
