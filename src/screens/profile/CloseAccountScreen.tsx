import { ActionButton, FormPage, FormText, Panel } from '@components';
import { passwordProofSchema } from '@guaya/domain';
import { useCloseAccount } from '@hooks/account/useProfile';
import { useUser } from '@hooks/account/useUser';
import { useToast } from '@hooks/common/useToast';
import { useExportBook } from '@hooks/customers/useExportBook';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionSummary } from './DeletionSummary';

export function CloseAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { role, workshopId } = useUser();
  const exportBook = useExportBook();
  const showToast = useToast();
  const closeAccount = useCloseAccount();
  return (
    <FormPage
      title={t('profile.close.title')}
      schema={passwordProofSchema}
      initialValues={{ password: '' }}
      submit={{
        label: t('profile.close.confirm'),
        look: 'danger',
        needsConnection: true,
      }}
      onSubmit={async proof => {
        await closeAccount(proof);
        showToast(t('profile.close.done'));
      }}
    >
      <DeletionSummary role={role}>
        {role === 'admin' && workshopId !== null && (
          <ActionButton
            look="brand"
            icon={FileSpreadsheet}
            label={t('profile.close.exportFirst')}
            onPress={exportBook}
          />
        )}
      </DeletionSummary>
      <Panel>
        <FormText
          name="password"
          kind="password"
          autoComplete="current-password"
          label={t('accounts.password')}
        />
      </Panel>
    </FormPage>
  );
}
