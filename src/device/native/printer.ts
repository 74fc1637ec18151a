import { colors } from '@theme';
import { generatePDF } from 'react-native-html-to-pdf';
import type { Printer } from '../types';
import { moveIntoCache } from './files';

// Android takes none of these: its margins come from the page's `@page` rule.
const IOS_PAPER = {
  bgColor: colors.surface,
  padding: 28,
  shouldPrintBackgrounds: true,
};

export const printer: Printer = {
  async htmlToPdf(html, name) {
    // Android would add random digits to a name given here.
    const { filePath } = await generatePDF({ html, ...IOS_PAPER });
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
