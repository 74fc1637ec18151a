import { AppText, ChoiceChips, Panel } from '@components';
import { readWithMark, type DecimalMark, type Notation } from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const MARKS: DecimalMark[] = [',', '.'];

/** Asked only of a sheet with a number such as `1.500`, which reads two ways. */
export function DecimalQuestion({
  notation: { doubtful, decimalMark },
  onAnswer,
}: {
  notation: Notation;
  onAnswer(decimalMark: DecimalMark): void;
}): ReactNode {
  const { t } = useTranslation();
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
        selected={decimalMark}
        onPress={onAnswer}
      />
    </Panel>
  );
}
