import type { TFunction } from 'i18next';
import { isParapharmacy, type DocumentKind } from '@/constants/vocabulary';
import { formatDate } from '@/utils/format';
import type { MedicineDocument } from './catalogue/documents';
import type { Medicine } from './catalogue/medicine';

export function documentTitle({ category }: Medicine, kind: DocumentKind, t: TFunction): string {
  return t(
    kind === 'leaflet' && isParapharmacy(category) ? 'reader.informationSheet' : `reader.${kind}`,
  );
}

export function describeEdition({ date, source }: MedicineDocument, t: TFunction): string {
  const when =
    date === null ? t('reader.undated') : t('reader.dated', { date: formatDate(t, date) });
  return source === null ? when : `${when} · ${t('common.source', { source })}`;
}
