import type { TFunction } from 'i18next';
import type { DatasetMeta } from '@/services/catalogue/catalogue';
import { formatDate } from '@/utils/format';

export type Block =
  | { kind: 'heading' | 'subheading' | 'paragraph' | 'caption'; text: string }
  | { kind: 'list'; lines: string[] }
  | { kind: 'fields'; fields: { label: string; value: string }[] }
  | { kind: 'table'; columns: string[]; rows: string[][] };

/** A document in plain text, before it is written as HTML or as a message. */
export interface Printout {
  title: string;
  subtitle: string;
  sampleWarning: string | null;
  origin: string;
  blocks: Block[];
}

export function provenanceOf({ sample, dataDate }: DatasetMeta, t: TFunction) {
  return {
    sampleWarning: sample ? t('common.sampleData') : null,
    origin: `${t('common.appName')} · ${t('more.dataDate')}: ${formatDate(t, dataDate)}`,
  };
}

/** Nothing at all when there is nothing under the heading. */
export function underHeading(text: string, blocks: Block[]): Block[] {
  return blocks.length > 0 ? [{ kind: 'heading', text }, ...blocks] : [];
}
