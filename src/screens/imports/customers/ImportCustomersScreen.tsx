import { Confirmation } from '@components';
import {
  bogotaDay,
  CUSTOMER_SHEET,
  readCustomerWorkbook,
  type CustomerColumn,
  type CustomerImportResult,
  type CustomerRow,
} from '@guaya/domain';
import { useCustomerImport } from '@hooks/imports/useImports';
import type { RouteProps } from '@navigation/types';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { counted, type Importer } from '../importer';
import { ImportWizard, type ConfirmSaveProps } from '../ImportWizard';
import { customerEntries } from './customerEntries';
import { PastImports } from './PastImports';
import { UndoImportButton } from './UndoImportButton';

function ConsentQuestion({
  count,
  onConfirm,
  onCancel,
}: ConfirmSaveProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Confirmation
      icon={ShieldCheck}
      title={t('imports.customers.consent.question', counted(count))}
      consequence={t('imports.customers.consent.consequence')}
      confirm={{
        label: t('imports.customers.consent.confirm'),
        needsConnection: true,
        onPress: onConfirm,
      }}
      onCancel={onCancel}
    />
  );
}

export function ImportCustomersScreen({
  navigation,
}: RouteProps<'ImportCustomers'>): ReactNode {
  const { t } = useTranslation();
  const { preview, save } = useCustomerImport();

  const importer: Importer<CustomerColumn, CustomerRow, CustomerImportResult> =
    {
      subject: 'customers',
      format: CUSTOMER_SHEET,
      labelOf: field => t(`imports.customers.fields.${field}`),
      async preview(mapping) {
        const reading = readCustomerWorkbook(
          mapping.file.sheets,
          mapping,
          bogotaDay(new Date()),
        );
        const plan = await preview(
          reading.accepted.map(({ item }) => item.row),
        );
        return customerEntries(mapping.sheet, reading, plan, t);
      },
      save,
    };

  function showBook(): void {
    navigation.popTo('Tabs', { screen: 'CustomerBook' });
  }

  return (
    <ImportWizard
      importer={importer}
      pastImports={<PastImports />}
      renderConfirmation={props => <ConsentQuestion {...props} />}
      renderUndo={result =>
        result.created > 0 && (
          <UndoImportButton imported={result} onUndone={showBook} />
        )
      }
      onFinish={showBook}
    />
  );
}
