import { guessLayout, likeliestSheet, type ImportResult } from '@guaya/domain';
import {
  useImportSave,
  type ImportPlan,
  type PickedSpreadsheet,
} from '@hooks/imports/useImport';
import { usePreventRemove } from '@react-navigation/native';
import { toApiError, type ErrorInfo } from '@services/ApiError';
import { useState, type ReactNode } from 'react';
import { ColumnsStep, type Mapping } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { SavedStep, SavingStep } from './SavingStep';

export function ImportScreen(): ReactNode {
  const [file, setFile] = useState<PickedSpreadsheet | null>(null);
  const [mapping, setMapping] = useState<Mapping | null>(null);
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [error, setError] = useState<ErrorInfo | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const saving = useImportSave();

  function open(picked: PickedSpreadsheet): void {
    const sheet = likeliestSheet(picked.sheets);
    setFile(picked);
    setMapping({ sheet, layout: guessLayout(sheet) });
  }

  function save(confirmed: ImportPlan): Promise<void> {
    return saving
      .send(confirmed)
      .then(setResult, thrown => setError(toApiError(thrown)));
  }

  function stepBack(): void {
    if (!plan) {
      setFile(null);
    } else if (saving.progress === null) {
      setPlan(null);
      setError(null);
    }
  }
  usePreventRemove(file !== null && result === null, stepBack);

  if (!file || !mapping) {
    return <FileStep onPicked={open} />;
  }
  if (!plan) {
    return (
      <ColumnsStep
        file={file}
        mapping={mapping}
        onChange={setMapping}
        onPlanned={setPlan}
      />
    );
  }
  if (saving.progress !== null) {
    return <SavingStep progress={saving.progress} />;
  }
  if (!result) {
    return (
      <PreviewStep plan={plan} error={error} onConfirm={() => save(plan)} />
    );
  }
  return <SavedStep result={result} skipped={plan.skipped.length} />;
}
