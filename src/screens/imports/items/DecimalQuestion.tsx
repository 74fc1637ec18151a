import { AppText, ChoiceChips, Panel } from '@components';
import {
  notationOf,
  readWithMark,
  type DecimalMark,
  type ImportField,
} from '@guaya/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MappingProps } from '../importer';

const MARKS: DecimalMark[] = [',', '.'];

/** Asked only of a sheet with a number such as `1.500`, which reads two ways. */
export function DecimalQuestion({
  mapping,
  onChange,
}: MappingProps<ImportField>): ReactNode {
  const { t } = useTranslation();
  const { sheet, layout } = mapping;
  const { doubtful, decimalMark } = useMemo(
    () => notationOf(sheet, layout),
    [sheet, layout],
  );
  if (!doubtful) {
    return null;
  }
  const choices = MARKS.map(mark => ({
    value: mark,
    label: String(readWithMark(doubtful, mark)).replace('.', ','),
  }));
  return (
    <Panel>
      <AppText variant="title">
        {t('imports.howMuchIs', { text: doubtful })}
      </AppText>
      <ChoiceChips
        wrap
        choices={choices}
        selected={mapping.decimalMark ?? decimalMark}
        onPress={mark => onChange({ ...mapping, decimalMark: mark })}
      />
    </Panel>
  );
}
