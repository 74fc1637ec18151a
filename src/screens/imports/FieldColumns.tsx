import { ItemRow, RowGroup, Sheet } from '@components';
import {
  cellText,
  columnCount,
  excerptOf,
  IMPORT_FIELDS,
  rowsUnder,
  withColumn,
  type ImportField,
  type ImportSheet,
  type SheetLayout,
  type SheetRow,
} from '@guaya/domain';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const ROWS_SAMPLED = 30;

interface ColumnLabel {
  heading: string;
  example: string;
}

interface FieldColumnsProps {
  sheet: ImportSheet;
  layout: SheetLayout;
  onChange(layout: SheetLayout): void;
}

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

/** Each field beside the column that it is read from. A tap changes the column. */
export function FieldColumns({
  sheet,
  layout,
  onChange,
}: FieldColumnsProps): ReactNode {
  const { t } = useTranslation();
  const labels = useColumnLabels(sheet, layout.header);
  const [changing, setChanging] = useState<ImportField | null>(null);

  function choose(field: ImportField, column?: number): void {
    onChange(withColumn(layout, field, column));
    setChanging(null);
  }

  return (
    <>
      <RowGroup>
        {IMPORT_FIELDS.map(field => {
          const label = labels[layout.columns[field] ?? -1];
          return (
            <ItemRow
              key={field}
              icon={label ? Check : Minus}
              tone={label ? 'success' : 'neutral'}
              title={t(`inventory.fields.${field}`)}
              caption={
                label
                  ? [label.heading, label.example].filter(Boolean).join(': ')
                  : t('imports.notImported')
              }
              onPress={() => setChanging(field)}
            />
          );
        })}
      </RowGroup>
      {changing && (
        <Sheet
          title={t('imports.columnFor', {
            field: t(`inventory.fields.${changing}`),
          })}
          onClose={() => setChanging(null)}
        >
          <RowGroup>
            <ItemRow
              title={t('imports.noColumn')}
              onPress={() => choose(changing)}
            />
            {labels.map(({ heading, example }, column) => (
              <ItemRow
                key={column}
                title={heading}
                caption={example}
                onPress={() => choose(changing, column)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
