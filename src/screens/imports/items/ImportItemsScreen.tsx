import {
  ITEM_SHEET,
  notationOf,
  readSheet,
  type ImportField,
  type ImportResult,
  type ImportRow,
} from '@guaya/domain';
import { useItemImport } from '@hooks/imports/useImports';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Importer } from '../importer';
import { ImportWizard } from '../ImportWizard';
import { DecimalQuestion } from './DecimalQuestion';
import { itemEntries } from './itemEntries';

export function ImportItemsScreen({
  navigation,
}: RouteProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const { preview, save } = useItemImport();

  const importer: Importer<ImportField, ImportRow, ImportResult> = {
    subject: 'items',
    format: ITEM_SHEET,
    labelOf: field => t(`inventory.fields.${field}`),
    async preview({ sheet, layout, decimalMark }, onProgress) {
      const notation = notationOf(sheet, layout);
      const reading = readSheet(sheet, layout, {
        ...notation,
        decimalMark: decimalMark ?? notation.decimalMark,
      });
      const rows = reading.accepted.map(row => row.item);
      return itemEntries(
        sheet,
        reading,
        await preview({ rows, onProgress }),
        t,
      );
    },
    save,
  };

  return (
    <ImportWizard
      importer={importer}
      renderQuestion={props => <DecimalQuestion {...props} />}
      onFinish={navigation.goBack}
    />
  );
}
