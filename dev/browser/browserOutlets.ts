import type { Files } from '@/services/files';
import type { Printer } from '@/services/share/send';

function addressOf(text: string, type: string): string {
  return URL.createObjectURL(new Blob([text], { type }));
}

async function openInTab(html: string): Promise<void> {
  window.open(addressOf(html, 'text/html'));
}

/** In a browser expo-print ignores its HTML, so the document opens in a tab, to be printed from there. */
export const browserPrinter: Printer = { print: openInTab, sharePdf: openInTab };

export const browserFiles: Files = {
  async shareJson(download, text) {
    Object.assign(document.createElement('a'), {
      download,
      href: addressOf(text, 'application/json'),
    }).click();
  },

  async pick() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((done) => Object.assign(input, { onchange: done, oncancel: done }).click());
    const file = input.files?.item(0);
    return file ? { bytes: file.size, readText: () => file.text() } : null;
  },
};
