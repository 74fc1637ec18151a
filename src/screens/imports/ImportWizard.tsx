import { guessLayout, likeliestSheet, type ImportResult } from '@guaya/domain';
import type { PickedSpreadsheet } from '@hooks/imports/usePickSpreadsheet';
import { usePreventRemove } from '@react-navigation/native';
import { toApiError, type ErrorInfo } from '@services/ApiError';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import type { Importer, Mapping, MappingProps, PreviewEntry } from './importer';
import { PreviewStep } from './PreviewStep';
import { SavedStep, SavingStep } from './SavingStep';
import { ShareSkippedButton } from './ShareSkippedButton';
import { useProgress } from './useProgress';

export interface ConfirmSaveProps {
  count: number;
  onConfirm(): void;
  onCancel(): void;
}

interface ImportWizardProps<Field extends string, Row, Result> {
  importer: Importer<Field, Row, Result>;
  /** Ends the first step. */
  pastImports?: ReactNode;
  /** Stands above the columns. */
  renderQuestion?(props: MappingProps<Field>): ReactNode;
  /** Asked between the preview and saving. */
  renderConfirmation?(props: ConfirmSaveProps): ReactNode;
  /** Ends the last step. */
  renderUndo?(result: Result): ReactNode;
  onFinish(): void;
}

interface Selection<Row> {
  id: string;
  entries: PreviewEntry<Row>[];
  leftOut: Set<PreviewEntry>;
}

function rowsInFileOrder<Row>(entries: PreviewEntry<Row>[]): Row[] {
  return entries
    .flatMap(entry => entry.rows ?? [])
    .sort((a, b) => a.number - b.number)
    .map(row => row.item);
}

/** Pick a file, check its columns, preview, confirm. */
export function ImportWizard<
  Field extends string,
  Row,
  Result extends ImportResult,
>({
  importer,
  pastImports,
  renderQuestion,
  renderConfirmation,
  renderUndo,
  onFinish,
}: ImportWizardProps<Field, Row, Result>): ReactNode {
  const { subject, format } = importer;
  const [mapping, setMapping] = useState<Mapping<Field> | null>(null);
  const [selection, setSelection] = useState<Selection<Row> | null>(null);
  const [isConfirming, setConfirming] = useState(false);
  const progress = useProgress();
  const [error, setError] = useState<ErrorInfo | null>(null);
  const [result, setResult] = useState<Result | null>(null);

  function open(file: PickedSpreadsheet): void {
    const sheet = likeliestSheet(file.sheets, format);
    setMapping({ file, sheet, layout: guessLayout(sheet, format) });
  }

  function select(
    entries: PreviewEntry<Row>[],
    leftOut: Set<PreviewEntry>,
  ): void {
    setSelection({ id: uuid(), entries, leftOut });
  }

  function showPreview(entries: PreviewEntry<Row>[]): void {
    const leftOutBefore = entries.filter(entry =>
      entry.rows?.some(({ number }) => mapping?.leftOutRows?.has(number)),
    );
    select(entries, new Set(leftOutBefore));
  }

  function stepBack(): void {
    if (!mapping || !selection) {
      setMapping(null);
    } else if (progress.share === null) {
      const rowNumbers = [...selection.leftOut].flatMap(
        entry => entry.rowNumbers,
      );
      setMapping({ ...mapping, leftOutRows: new Set(rowNumbers) });
      setSelection(null);
      setError(null);
    }
  }

  usePreventRemove(mapping !== null && result === null, stepBack);

  if (!mapping) {
    return (
      <FileStep subject={subject} limits={format.limits} onPicked={open}>
        {pastImports}
      </FileStep>
    );
  }
  if (!selection) {
    return (
      <ColumnsStep
        importer={importer}
        mapping={mapping}
        question={renderQuestion?.({ mapping, onChange: setMapping })}
        onChange={setMapping}
        onPreviewed={showPreview}
      />
    );
  }

  const { id, entries, leftOut } = selection;
  const chosen = entries.filter(entry => entry.rows && !leftOut.has(entry));
  const skipped = entries.filter(({ outcome }) => outcome === 'skipped');
  const shareSkipped = (
    <ShareSkippedButton mapping={mapping} skipped={skipped} />
  );

  function save(): Promise<void> {
    setConfirming(false);
    return progress
      .track(onProgress =>
        importer.save({ id, rows: rowsInFileOrder(chosen), onProgress }),
      )
      .then(setResult, thrown => setError(toApiError(thrown)));
  }

  if (result) {
    return (
      <SavedStep
        subject={subject}
        result={result}
        skipped={skipped.length}
        shareSkipped={shareSkipped}
        onFinish={onFinish}
      >
        {renderUndo?.(result)}
      </SavedStep>
    );
  }
  if (progress.share !== null) {
    return <SavingStep subject={subject} progress={progress.share} />;
  }
  return (
    <>
      <PreviewStep
        subject={subject}
        entries={entries}
        leftOut={leftOut}
        chosenCount={chosen.length}
        shareSkipped={shareSkipped}
        error={error}
        onLeaveOut={changed => select(entries, changed)}
        onConfirm={renderConfirmation ? () => setConfirming(true) : save}
      />
      {isConfirming &&
        renderConfirmation?.({
          count: chosen.length,
          onConfirm: save,
          onCancel: () => setConfirming(false),
        })}
    </>
  );
}
