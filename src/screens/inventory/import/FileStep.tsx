import {
  ActionButton,
  Banner,
  ItemRow,
  RowGroup,
  ScrollBody,
} from '@components';
import { formatNumber, IMPORT_LIMITS } from '@guaya/domain';
import {
  usePickSpreadsheet,
  type PickedSpreadsheet,
} from '@hooks/inventoryImport';
import { useFaultWords } from '@hooks/words';
import { asFailure, type Fault } from '@services/failure';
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
  const wordsFor = useFaultWords();
  const pickSpreadsheet = usePickSpreadsheet();
  const [fault, setFault] = useState<Fault | null>(null);

  async function pick(): Promise<void> {
    setFault(null);
    const file = await pickSpreadsheet().catch(error =>
      setFault(asFailure(error)),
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
          {fault && <Banner tone="danger" message={wordsFor(fault)} />}
          <ActionButton
            needsConnection
            label={t('inventory.import.pick')}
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
              title={t(`inventory.import.tips.${name}.title`)}
              caption={t(`inventory.import.tips.${name}.body`, {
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
