import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printer } from '@/services/share/send';
import { errorCodeOf } from '@/utils/errorCode';
import { outgoingFile } from './deviceFiles';

// In points. The default is US Letter, and iOS ignores the margins that the page's CSS sets.
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };
// Android would otherwise print at the phone's own text size.
const PAGE = { ...A4, textZoom: 100 };

export const devicePrinter: Printer = {
  async print(html) {
    try {
      await printAsync({ html, ...PAGE });
    } catch (error) {
      // That is how iOS reports a closed dialog.
      if (errorCodeOf(error) !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...PAGE });
    const file = outgoingFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
