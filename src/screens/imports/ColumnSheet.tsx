import { ActionButton, AppText, ItemRow, RowGroup, Sheet } from '@components';
import type { ReactNode } from 'react';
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

export function OneColumnSheet({
  field,
  labels,
  onChoose,
  onClose,
}: ColumnSheetProps): ReactNode {
  const { t } = useTranslation();

  function choose(columns: number[]): void {
    onChoose(columns);
    onClose();
  }

  return (
    <Sheet title={t('imports.columnFor', { field })} onClose={onClose}>
      <RowGroup>
        <ItemRow title={t('imports.noColumn')} onPress={() => choose([])} />
        {labels.map(({ heading, example }, column) => (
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
        {labels.map(({ heading, example }, column) => (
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
