import {
  formatNumber,
  formatPesos,
  IMPORT_FIELDS,
  type AcceptedRow,
  type ImportField,
  type ImportRow,
  type ReplacedRow,
  type SkippedRow,
} from '@guaya/domain';
import { useTranslation } from 'react-i18next';

export type PreviewRow = AcceptedRow | SkippedRow | ReplacedRow;

interface RowLabels {
  title: string;
  caption: string;
}

function formatValue(field: ImportField, value: string | number): string {
  if (typeof value === 'string') {
    return value;
  }
  return field === 'cost' || field === 'price'
    ? formatPesos(value)
    : formatNumber(value);
}

/** Says what a row will save, or why it will not. */
export function useRowLabels(): (row: PreviewRow) => RowLabels {
  const { t } = useTranslation();

  function valuesOf(item: ImportRow): string {
    return IMPORT_FIELDS.flatMap(field => {
      const value = item[field] ?? '';
      return field === 'name' || value === ''
        ? []
        : `${t(`inventory.fields.${field}`)}:\u00a0${formatValue(field, value)}`;
    }).join(' · ');
  }

  return row => {
    if ('cause' in row) {
      return {
        title: t(`imports.causes.${row.cause}`, {
          field: row.field && t(`inventory.fields.${row.field}`),
          text: row.text,
        }),
        caption: row.excerpt,
      };
    }
    const values = valuesOf(row.item);
    return {
      title: row.item.name,
      caption:
        'by' in row
          ? t('imports.replacedBy', { number: row.by, values })
          : values,
    };
  };
}
