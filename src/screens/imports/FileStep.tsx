import {
  ActionButton,
  Banner,
  ItemRow,
  RowGroup,
  ScrollBody,
} from '@components';
import { formatNumber, type ImportLimits } from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import {
  usePickSpreadsheet,
  type PickedSpreadsheet,
} from '@hooks/imports/usePickSpreadsheet';
import { toApiError, type ErrorInfo } from '@services/ApiError';
import Columns from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSubject } from './importer';
import { StepPage } from './StepPage';

const TIPS = [
  { name: 'file', icon: FileSpreadsheet },
  { name: 'columns', icon: Columns },
  { name: 'updates', icon: RefreshCw },
  { name: 'preview', icon: Eye },
] as const;

interface FileStepProps {
  subject: ImportSubject;
  limits: ImportLimits;
  onPicked(file: PickedSpreadsheet): void;
  children?: ReactNode;
}

export function FileStep({
  subject,
  limits,
  onPicked,
  children,
}: FileStepProps): ReactNode {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const pickSpreadsheet = usePickSpreadsheet(limits);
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
      subject={subject}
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
              title={t(`imports.${subject}.tips.${name}.title`)}
              caption={t(`imports.${subject}.tips.${name}.body`, {
                rows: formatNumber(limits.rows),
                megabytes: limits.megabytes,
              })}
            />
          ))}
        </RowGroup>
        {children}
      </ScrollBody>
    </StepPage>
  );
}
