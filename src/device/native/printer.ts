import { colors } from '@theme';
import { generatePDF } from 'react-native-html-to-pdf';
import type { Printer } from '../types';
import { moveIntoCache } from './files';

// Android takes none of these: its margins come from the page's `@page` rule.
const IOS_PAPER = {
  bgColor: colors.surface,
  padding: 28,
};

const PRINT_TIMEOUT_MS = 30_000;

/** The library never answers for a page that fails to load. */
function printToPath(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('Printing timed out.')),
      PRINT_TIMEOUT_MS,
    );
    // Android would add random digits to a name given here.
    generatePDF({ html, ...IOS_PAPER })
      .then(({ filePath }) => resolve(filePath), reject)
      .finally(() => clearTimeout(timer));
  });
}

export const printer: Printer = {
  async htmlToPdf(html, name) {
    const filePath = await printToPath(html);
    return moveIntoCache({
      uri: `file://${filePath}`,
      name: `${name}.pdf`,
      type: 'application/pdf',
    });
  },

  svgToPng: drawing =>
    new Promise((resolve, reject) =>
      drawing.toDataURL(base64 =>
        base64 ? resolve(base64) : reject(new Error('Nothing was drawn.')),
      ),
    ),
};
