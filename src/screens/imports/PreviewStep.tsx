import {
  ActionButton,
  Banner,
  ChoiceChips,
  ItemRow,
  PagedList,
  Panel,
  StatusTag,
  Toolbar,
} from '@components';
import { formatNumber } from '@guaya/domain';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import type { ImportPlan } from '@hooks/imports/useImport';
import type { ErrorInfo } from '@services/ApiError';
import type { ToneName } from '@theme';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepPage } from './StepPage';
import { useRowLabels, type PreviewRow } from './useRowLabels';

const OUTCOMES = ['skipped', 'replaced', 'created', 'updated'] as const;
type Outcome = (typeof OUTCOMES)[number];

const TONES: Record<Outcome, ToneName> = {
  skipped: 'danger',
  replaced: 'attention',
  created: 'success',
  updated: 'neutral',
};

interface PreviewStepProps {
  plan: ImportPlan;
  /** Why the last try at saving failed. */
  error: ErrorInfo | null;
  onConfirm(): Promise<void>;
}

function rowsByOutcome({
  accepted,
  skipped,
  replaced,
  updates,
}: ImportPlan): Record<Outcome, PreviewRow[]> {
  return {
    skipped,
    replaced,
    created: accepted.filter((_, index) => !updates[index]),
    updated: accepted.filter((_, index) => updates[index]),
  };
}

function RowList({
  outcome,
  rows,
}: {
  outcome: Outcome;
  rows: PreviewRow[];
}): ReactNode {
  const { t } = useTranslation();
  const messageFor = useRowLabels();
  const summary = t(`imports.summaries.${outcome}`, {
    count: rows.length,
    shown: formatNumber(rows.length),
  });
  return (
    <PagedList
      read={{
        data: rows.map(row => ({ id: String(row.number), row })),
        error: null,
        hasMore: false,
        loadMore() {},
        async refetch() {},
      }}
      header={
        rows.length > 0 && <Banner tone={TONES[outcome]} message={summary} />
      }
      renderItem={({ row }) => (
        <Panel>
          <ItemRow
            {...messageFor(row)}
            trailing={
              <StatusTag
                tone={TONES[outcome]}
                label={t('imports.row', { number: row.number })}
              />
            }
          />
        </Panel>
      )}
      empty={{
        icon: ListChecks,
        title: t('imports.nothing'),
        body: t('errors.importNoRows'),
      }}
    />
  );
}

export function PreviewStep({
  plan,
  error,
  onConfirm,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const rows = rowsByOutcome(plan);
  const present = OUTCOMES.filter(outcome => rows[outcome].length > 0);
  const [shown, setShown] = useState<Outcome>(present[0] ?? 'created');
  const count = plan.accepted.length;

  return (
    <StepPage
      step="preview"
      footer={
        <>
          {error && <Banner tone="danger" message={messageFor(error)} />}
          <ActionButton
            needsConnection
            disabled={count === 0}
            label={t('imports.confirm', {
              count,
              shown: formatNumber(count),
            })}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Toolbar>
        <ChoiceChips<Outcome>
          wrap
          choices={present.map(outcome => ({
            value: outcome,
            label: t(`imports.outcomes.${outcome}`),
            count: rows[outcome].length,
          }))}
          selected={shown}
          onPress={setShown}
        />
      </Toolbar>
      <RowList key={shown} outcome={shown} rows={rows[shown]} />
    </StepPage>
  );
}
