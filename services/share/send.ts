import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import { mailLink, smsLink } from '@/utils/messageLinks';
import { wordsOf } from '@/utils/searchTokens';
import type { Printout } from './printout';
import { toHtml } from './toHtml';
import { toText } from './toText';

const FILE_NAME_WORDS = 8;

/** Both resolve on cancel. */
export interface Printer {
  print(html: string): Promise<void>;
  sharePdf(html: string, fileName: string): Promise<void>;
}

export interface Outlets {
  printer: Printer;
  copyText(text: string): Promise<unknown>;
  openUrl(url: string): Promise<unknown>;
}

export const CHANNELS = ['print', 'pdf', 'copy', 'email', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];

export function send(
  printout: Printout,
  channel: Channel,
  { printer, copyText, openUrl }: Outlets,
  t: TFunction,
): Promise<unknown> {
  switch (channel) {
    case 'print':
      return printer.print(toHtml(printout));
    case 'pdf':
      return printer.sharePdf(
        toHtml(printout),
        `albarello-${wordsOf(printout.title).slice(0, FILE_NAME_WORDS).join('-')}.pdf`,
      );
    case 'copy':
      return copyText(toText(printout));
    case 'email':
      return openUrl(mailLink(printout.title, toText(printout), t('share.shortened')));
    case 'sms':
      return openUrl(smsLink(Platform.OS, toText(printout), t('share.shortened')));
  }
}
