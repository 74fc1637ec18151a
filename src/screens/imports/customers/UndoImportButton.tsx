import { ActionButton, Confirmation } from '@components';
import type { CustomerImportResult } from '@guaya/domain';
import { useToast } from '@hooks/common/useToast';
import { useUndoImport } from '@hooks/imports/useImports';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { counted } from '../importer';

interface UndoImportButtonProps {
  imported: CustomerImportResult;
  onUndone?(): void;
}

export function UndoImportButton({
  imported,
  onUndone,
}: UndoImportButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const undoImport = useUndoImport();
  const [isAsking, setAsking] = useState(false);

  async function undo(): Promise<void> {
    const { removed, kept } = await undoImport(imported.id);
    const sentences: string[] = [
      t('imports.customers.undo.removed', counted(removed)),
    ];
    if (kept > 0) {
      sentences.push(t('imports.customers.undo.kept', counted(kept)));
    }
    setAsking(false);
    showToast(sentences.join(' '));
    onUndone?.();
  }

  return (
    <>
      <ActionButton
        look="dangerOutline"
        icon={Undo}
        label={t('imports.customers.undo.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirmation
          icon={Undo}
          title={t(
            'imports.customers.undo.question',
            counted(imported.created),
          )}
          consequence={t('imports.customers.undo.consequence')}
          confirm={{
            label: t('imports.customers.undo.confirm'),
            look: 'danger',
            needsConnection: true,
            onPress: undo,
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
