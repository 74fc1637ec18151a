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
  guessLayout,
  layoutError,
  likeliestHeader,
  rowCount,
  type SheetFormat,
} from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldColumns } from './FieldColumns';
import {
  counted,
  type Importer,
  type Mapping,
  type MappingProps,
  type PreviewEntry,
} from './importer';
import { ProgressMeter } from './ProgressMeter';
import { StepPage } from './StepPage';
import { useProgress } from './useProgress';

function Source<Field extends string>({
  format,
  mapping,
  onChange,
}: MappingProps<Field> & { format: SheetFormat<Field> }): ReactNode {
  const { t } = useTranslation();
  const { file, sheet, layout } = mapping;
  const header = useMemo(() => likeliestHeader(sheet, format), [sheet, format]);

  function chooseSheet(name: string): void {
    const chosen = file.sheets.find(other => other.name === name) ?? sheet;
    onChange({ file, sheet: chosen, layout: guessLayout(chosen, format) });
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
        caption={t('imports.rowCount', counted(rowCount(layout.header, sheet)))}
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

interface ColumnsStepProps<
  Field extends string,
  Row,
> extends MappingProps<Field> {
  importer: Importer<Field, Row>;
  question: ReactNode;
  onPreviewed(entries: PreviewEntry<Row>[]): void;
}

export function ColumnsStep<Field extends string, Row>({
  importer,
  mapping,
  question,
  onChange,
  onPreviewed,
}: ColumnsStepProps<Field, Row>): ReactNode {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const progress = useProgress();
  const error = layoutError(mapping.sheet, mapping.layout, importer.format);
  const shown = useRef<Mapping<Field> | null>(null);

  useEffect(() => {
    shown.current = mapping;
    return () => {
      shown.current = null;
    };
  }, [mapping]);

  async function preview(): Promise<void> {
    // Reading thousands of rows holds the thread, so the spinner is drawn first.
    await new Promise(requestAnimationFrame);
    const entries = await progress.track(onProgress =>
      importer.preview(mapping, onProgress),
    );
    // On a slow signal the user may have gone back, or changed a column.
    if (shown.current === mapping) {
      onPreviewed(entries);
    }
  }

  return (
    <StepPage
      subject={importer.subject}
      step="columns"
      footer={
        <>
          {error && <Banner tone="danger" message={messageFor(error)} />}
          {progress.share ? <ProgressMeter share={progress.share} /> : null}
          <ActionButton
            needsConnection
            disabled={error !== null}
            label={t('imports.toPreview')}
            onPress={preview}
          />
        </>
      }
    >
      <ScrollBody>
        <Source
          format={importer.format}
          mapping={mapping}
          onChange={onChange}
        />
        {question}
        <SectionHeading title={t('imports.checkColumns')} />
        <FieldColumns
          importer={importer}
          mapping={mapping}
          onChange={onChange}
        />
      </ScrollBody>
    </StepPage>
  );
}
