import {
  ActionButton,
  Banner,
  ItemRow,
  RowGroup,
  ScrollBody,
} from '@components';
import { formatNumber, IMPORT_LIMITS } from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import {
  usePickSpreadsheet,
  type PickedSpreadsheet,
} from '@hooks/imports/useImport';
import { toApiError, type ErrorInfo } from '@services/ApiError';
import Columns from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepPage } from './StepPage';

const TIPS = [
  { name: 'file', icon: FileSpreadsheet },
  { name: 'columns', icon: Columns },
  { name: 'updates', icon: RefreshCw },
  { name: 'preview', icon: Eye },
] as const;

export function FileStep({
  onPicked,
}: {
  onPicked(file: PickedSpreadsheet): void;
}): ReactNode {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const pickSpreadsheet = usePickSpreadsheet();
  const [error, setError] = useState<ErrorInfo | null>(null);

  async function pick(): Promise<void> {
    setError(null);
    const file = await pickSpreadsheet().catch(thrown =>
      setError(toApiError(thrown)),
    );
    if (file) {
      onPicked(file);
    }
  }

  return (
    <StepPage
      step="file"
      footer={
        <>
          {error && <Banner tone="danger" message={messageFor(error)} />}
          <ActionButton
            needsConnection
            label={t('imports.pick')}
            onPress={pick}
          />
        </>
      }
    >
      <ScrollBody>
        <RowGroup>
          {TIPS.map(({ name, icon }) => (
            <ItemRow
              key={name}
              icon={icon}
              title={t(`imports.tips.${name}.title`)}
              caption={t(`imports.tips.${name}.body`, {
                rows: formatNumber(IMPORT_LIMITS.rows),
                megabytes: IMPORT_LIMITS.megabytes,
              })}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </StepPage>
  );
}
