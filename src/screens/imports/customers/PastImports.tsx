import { ItemRow, Panel, SectionHeading } from '@components';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useUndoableImports } from '@hooks/imports/useImports';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { counted } from '../importer';
import { UndoImportButton } from './UndoImportButton';

/** The imports that can still be undone, for a mistake that shows days later. */
export function PastImports(): ReactNode {
  const { t } = useTranslation();
  const format = useDateFormat();
  const imports = useUndoableImports();

  if (imports.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('imports.customers.past')} />
      {imports.map(imported => (
        <Panel key={imported.id}>
          <ItemRow
            icon={Users}
            title={t('imports.customers.added', counted(imported.created))}
            caption={format.dayAndTime(imported.createdAt)}
          />
          <UndoImportButton imported={imported} />
        </Panel>
      ))}
    </>
  );
}
