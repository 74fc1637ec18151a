import { ItemRow, RowGroup } from '@components';
import {
  cellText,
  columnCount,
  excerptOf,
  rowsUnder,
  spansColumns,
  withColumns,
  type ImportSheet,
  type SheetRow,
} from '@guaya/domain';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OneColumnSheet,
  SeveralColumnsSheet,
  type ColumnLabel,
} from './ColumnSheet';
import type { Importer, MappingProps } from './importer';

const ROWS_SAMPLED = 30;

function useColumnLabels(
  sheet: ImportSheet,
  header: SheetRow | null,
): ColumnLabel[] {
  const { t } = useTranslation();
  const sample = rowsUnder(header, sheet).slice(0, ROWS_SAMPLED);
  return Array.from({ length: columnCount(sheet.rows) }, (_, column) => ({
    heading:
      excerptOf(header?.cells[column]) ||
      t('imports.column', { number: column + 1 }),
    example: excerptOf(sample.map(row => row.cells[column]).find(cellText)),
  }));
}

function captionOf({ heading, example }: ColumnLabel): string {
  return [heading, example].filter(Boolean).join(': ');
}

/** Each field beside the columns that it is read from. A tap changes them. */
export function FieldColumns<Field extends string>({
  importer: { format, labelOf },
  mapping,
  onChange,
}: MappingProps<Field> & { importer: Importer<Field> }): ReactNode {
  const { t } = useTranslation();
  const { sheet, layout } = mapping;
  const labels = useColumnLabels(sheet, layout.header);
  const [changing, setChanging] = useState<Field | null>(null);
  const ColumnSheet =
    changing && spansColumns(format, changing)
      ? SeveralColumnsSheet
      : OneColumnSheet;

  return (
    <>
      <RowGroup>
        {format.fields.map(field => {
          const sources = layout.columns[field]?.flatMap(
            column => labels[column] ?? [],
          );
          return (
            <ItemRow
              key={field}
              icon={sources ? Check : Minus}
              tone={sources ? 'success' : 'neutral'}
              title={labelOf(field)}
              caption={
                sources?.map(captionOf).join('\n') ?? t('imports.notImported')
              }
              onPress={() => setChanging(field)}
            />
          );
        })}
      </RowGroup>
      {changing && (
        <ColumnSheet
          field={labelOf(changing)}
          labels={labels}
          chosen={layout.columns[changing] ?? []}
          onChoose={columns =>
            onChange({
              ...mapping,
              layout: withColumns(layout, changing, columns),
            })
          }
          onClose={() => setChanging(null)}
        />
      )}
    </>
  );
}
