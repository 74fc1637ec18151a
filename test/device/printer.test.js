import '../fakes/native/disk';
import { pdfPrinter } from '../fakes/native/pdfPrinter';
import { files } from '../../src/device/native/files';
import { printer } from '../../src/device/native/printer';

afterEach(() => jest.useRealTimers());

test('a printed page comes back as a readable file', async () => {
  const file = await printer.htmlToPdf('<p>Recibo</p>', 'Recibo-1');

  expect(atob(await files.readBase64(file))).toBe('<p>Recibo</p>');
});

test('backgrounds are not asked for, which would touch the web view off the main thread', async () => {
  await printer.htmlToPdf('<p>Recibo</p>', 'Recibo-1');

  expect(pdfPrinter.options).not.toHaveProperty('shouldPrintBackgrounds');
});

test('a page that fails to load ends in an error', async () => {
  jest.useFakeTimers();
  pdfPrinter.failsToLoad = true;

  const printing = printer.htmlToPdf('<p>Recibo</p>', 'Recibo-1');
  jest.advanceTimersByTime(30_000);

  await expect(printing).rejects.toThrow('timed out');
});
