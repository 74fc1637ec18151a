import { ActionButton } from '@components';
import { useShareWorkbook } from '@hooks/imports/useShareWorkbook';
import { skippedRowsSheet } from '@spreadsheets/skippedRows';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mapping, PreviewEntry } from './importer';

/** Shares the skipped rows as a file, to be mended and imported again. */
export function ShareSkippedButton({
  mapping: { sheet, layout },
  skipped,
}: {
  mapping: Mapping<string>;
  skipped: PreviewEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const shareWorkbook = useShareWorkbook();

  function share(): Promise<void> {
    const reasons = new Map(
      skipped.flatMap(({ rowNumbers, title }) =>
        rowNumbers.map(number => [number, title] as const),
      ),
    );
    return shareWorkbook(t('imports.skippedRows.file'), [
      skippedRowsSheet(sheet, layout.header, reasons, t),
    ]);
  }

  return (
    <ActionButton
      look="outline"
      icon={Share}
      label={t('imports.skippedRows.share')}
      onPress={share}
    />
  );
}
