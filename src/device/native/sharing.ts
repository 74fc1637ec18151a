import Share from 'react-native-share';
import type { Sharing } from '../types';

// With no title, older Androids head the sheet with "Share", in English.
const SHEET = { title: 'Guaya', failOnCancel: false };

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({ ...SHEET, message });
  },

  async shareFile({ uri, type }) {
    await Share.open({ ...SHEET, url: uri, type });
  },
};
