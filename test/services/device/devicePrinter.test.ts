import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deviceFiles } from '@/services/device/deviceFiles';
import { devicePrinter } from '@/services/device/devicePrinter';
import { disk } from '@/test/support/doubles/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('@/test/support/doubles/expoFileSystem'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('closing the print dialog is no error', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(devicePrinter.print('<p>')).resolves.toBeUndefined();
});

test('any other failure to print is one', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('No print service'));

  await expect(devicePrinter.print('<p>')).rejects.toThrow('No print service');
});

test('the shared PDF is A4', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ width = 612, height = 792 } = {}) => {
    disk.set('file:///print/1.pdf', `${width} by ${height}`);
    return { uri: 'file:///print/1.pdf', numberOfPages: 1 };
  });

  await devicePrinter.sharePdf('<p>', 'sheet.pdf');

  expect(disk.get(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '')).toBe('595 by 842');
});

test('sharing a file removes the one shared before it', async () => {
  await deviceFiles.shareJson('first.json', 'first');

  await deviceFiles.shareJson('second.json', 'second');

  expect([...disk.values()].filter(Boolean)).toEqual(['second']);
});
