import { ActionButton, AppText, ItemRow, RowGroup, Sheet } from '@components';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TickRow } from './TickRow';

export interface ColumnLabel {
  heading: string;
  example: string;
}

interface ColumnSheetProps {
  field: string;
  labels: ColumnLabel[];
  chosen: number[];
  onChoose(columns: number[]): void;
  onClose(): void;
}

/** The chosen ones first and the empty ones last, in an order that holds while the sheet is open. */
function useListedColumns(
  labels: ColumnLabel[],
  chosen: number[],
): (ColumnLabel & { column: number })[] {
  const rankOf = (column: number): number =>
    chosen.includes(column) ? 0 : labels[column]?.example ? 1 : 2;
  return useState(() =>
    labels
      .map((label, column) => ({ ...label, column }))
      .sort(
        (a, b) => rankOf(a.column) - rankOf(b.column) || a.column - b.column,
      ),
  )[0];
}

export function OneColumnSheet({
  field,
  labels,
  chosen,
  onChoose,
  onClose,
}: ColumnSheetProps): ReactNode {
  const { t } = useTranslation();
  const listed = useListedColumns(labels, chosen);

  function choose(columns: number[]): void {
    onChoose(columns);
    onClose();
  }

  return (
    <Sheet title={t('imports.columnFor', { field })} onClose={onClose}>
      <RowGroup>
        <ItemRow title={t('imports.noColumn')} onPress={() => choose([])} />
        {listed.map(({ heading, example, column }) => (
          <ItemRow
            key={column}
            title={heading}
            caption={example}
            onPress={() => choose([column])}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** For a field that spans columns, which are read in the order in which they are ticked. */
export function SeveralColumnsSheet({
  field,
  labels,
  chosen,
  onChoose,
  onClose,
}: ColumnSheetProps): ReactNode {
  const { t } = useTranslation();
  const listed = useListedColumns(labels, chosen);

  function toggle(column: number): void {
    onChoose(
      chosen.includes(column)
        ? chosen.filter(other => other !== column)
        : [...chosen, column],
    );
  }

  return (
    <Sheet title={t('imports.columnsFor', { field })} onClose={onClose}>
      <AppText color="secondaryText">{t('imports.tickSeveral')}</AppText>
      <RowGroup>
        {listed.map(({ heading, example, column }) => (
          <TickRow
            key={column}
            isTicked={chosen.includes(column)}
            onPress={() => toggle(column)}
          >
            <ItemRow title={heading} caption={example} />
          </TickRow>
        ))}
      </RowGroup>
      <ActionButton label={t('imports.columnsChosen')} onPress={onClose} />
    </Sheet>
  );
}
