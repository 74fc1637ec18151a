import {
  ActionButton,
  Banner,
  ChoiceChips,
  ItemRow,
  Labelled,
  Panel,
  ScrollBody,
  SectionHeading,
  SwitchRow,
} from '@components';
import {
  formatNumber,
  guessLayout,
  layoutError,
  likeliestHeader,
  notationOf,
  readSheet,
  rowsUnder,
  type DecimalMark,
  type ImportSheet,
  type SheetLayout,
} from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import {
  useImportPreview,
  type ImportPlan,
  type PickedSpreadsheet,
} from '@hooks/imports/useImport';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DecimalQuestion } from './DecimalQuestion';
import { FieldColumns } from './FieldColumns';
import { ProgressMeter } from './ProgressMeter';
import { StepPage } from './StepPage';

export interface Mapping {
  sheet: ImportSheet;
  layout: SheetLayout;
  /** Set once the user has said how the sheet writes decimals. */
  decimalMark?: DecimalMark;
}

interface SourceProps {
  file: PickedSpreadsheet;
  mapping: Mapping;
  onChange(mapping: Mapping): void;
}

function Source({ file, mapping, onChange }: SourceProps): ReactNode {
  const { t } = useTranslation();
  const { sheet, layout } = mapping;
  const header = useMemo(() => likeliestHeader(sheet), [sheet]);
  const count = rowsUnder(layout.header, sheet).length;

  function chooseSheet(name: string): void {
    const chosen = file.sheets.find(other => other.name === name) ?? sheet;
    onChange({ sheet: chosen, layout: guessLayout(chosen) });
  }

  function setHasHeader(hasHeader: boolean): void {
    onChange({
      ...mapping,
      layout: { ...layout, header: hasHeader ? header : null },
    });
  }

  return (
    <Panel>
      <ItemRow
        icon={FileSpreadsheet}
        tone="success"
        title={file.name}
        caption={t('imports.rowCount', {
          count,
          shown: formatNumber(count),
        })}
      />
      {file.sheets.length > 1 && (
        <Labelled label={t('imports.sheet')}>
          <ChoiceChips
            wrap
            choices={file.sheets.map(({ name }) => ({
              value: name,
              label: name,
            }))}
            selected={sheet.name}
            onPress={chooseSheet}
          />
        </Labelled>
      )}
      <SwitchRow
        label={t('imports.hasHeader', { number: header?.number })}
        value={layout.header !== null}
        onChange={setHasHeader}
      />
    </Panel>
  );
}

export function ColumnsStep({
  onPlanned,
  ...source
}: SourceProps & { onPlanned(plan: ImportPlan): void }): ReactNode {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const preview = useImportPreview();
  const { mapping, onChange } = source;
  const { sheet, layout } = mapping;
  const error = layoutError(sheet, layout);
  const written = useMemo(() => notationOf(sheet, layout), [sheet, layout]);
  const notation = {
    ...written,
    decimalMark: mapping.decimalMark ?? written.decimalMark,
  };

  async function plan(): Promise<void> {
    // Reading thousands of rows holds the thread, so the spinner is drawn first.
    await new Promise(requestAnimationFrame);
    const reading = readSheet(sheet, layout, notation);
    const { updates } =
      reading.accepted.length > 0
        ? await preview.send(reading)
        : { updates: [] };
    onPlanned({ ...reading, updates });
  }

  return (
    <StepPage
      step="columns"
      footer={
        <>
          {error && <Banner tone="danger" message={messageFor(error)} />}
          {preview.progress !== null && (
            <ProgressMeter share={preview.progress} />
          )}
          <ActionButton
            needsConnection
            disabled={error !== null}
            label={t('imports.toPreview')}
            onPress={plan}
          />
        </>
      }
    >
      <ScrollBody>
        <Source {...source} />
        <DecimalQuestion
          notation={notation}
          onAnswer={decimalMark => onChange({ ...mapping, decimalMark })}
        />
        <SectionHeading title={t('imports.checkColumns')} />
        <FieldColumns
          sheet={sheet}
          layout={layout}
          onChange={changed => onChange({ ...mapping, layout: changed })}
        />
      </ScrollBody>
    </StepPage>
  );
}
