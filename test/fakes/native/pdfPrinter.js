import { leaveFile } from './disk';
import { installNativeModule } from './install';

export const pdfPrinter = { options: null, failsToLoad: false };

installNativeModule('HtmlToPdf', {
  async convert(options) {
    pdfPrinter.options = options;
    if (pdfPrinter.failsToLoad) {
      return new Promise(() => {});
    }
    const uri = await leaveFile('printed.pdf', options.html);
    return { filePath: uri.replace('file://', '') };
  },
});
