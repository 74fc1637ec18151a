import { ActionButton, Banner, ChoiceChips, Toolbar } from '@components';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import type { ErrorInfo } from '@services/ApiError';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { counted, type ImportSubject, type PreviewEntry } from './importer';
import { OUTCOME_TONES } from './PreviewCard';
import { PreviewList, type LeavingOutProps } from './PreviewList';
import { StepPage } from './StepPage';

// What needs the user's eye comes first.
const GROUPS = [
  'skipped',
  'replaced',
  'created',
  'updated',
  'warned',
  'unchanged',
] as const;
type Group = (typeof GROUPS)[number];

interface PreviewStepProps extends LeavingOutProps {
  subject: ImportSubject;
  entries: PreviewEntry[];
  chosenCount: number;
  shareSkipped: ReactNode;
  /** Why the last try at saving failed. */
  error: ErrorInfo | null;
  onConfirm(): unknown;
}

function entriesIn(group: Group, entries: PreviewEntry[]): PreviewEntry[] {
  return entries.filter(entry =>
    group === 'warned' ? entry.warnings?.length : entry.outcome === group,
  );
}

export function PreviewStep({
  subject,
  entries,
  leftOut,
  chosenCount,
  shareSkipped,
  error,
  onLeaveOut,
  onConfirm,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const groups = useMemo(
    () =>
      GROUPS.map(name => ({ name, entries: entriesIn(name, entries) })).filter(
        group => group.entries.length > 0,
      ),
    [entries],
  );
  const [shown, setShown] = useState<Group>(groups[0]?.name ?? 'created');
  const listed = groups.find(({ name }) => name === shown)?.entries ?? [];
  const countOf = (some: PreviewEntry[]): number =>
    some.filter(entry => !leftOut.has(entry)).length;

  return (
    <StepPage
      subject={subject}
      step="preview"
      footer={
        <>
          {error && <Banner tone="danger" message={messageFor(error)} />}
          <ActionButton
            needsConnection
            disabled={chosenCount === 0}
            label={t(`imports.${subject}.confirm`, counted(chosenCount))}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Toolbar>
        <ChoiceChips<Group>
          choices={groups.map(group => ({
            value: group.name,
            label: t(`imports.${subject}.groups.${group.name}`),
            count: countOf(group.entries),
          }))}
          selected={shown}
          onPress={setShown}
        />
      </Toolbar>
      <PreviewList
        key={shown}
        entries={listed}
        summary={
          listed.length > 0 && (
            <Banner
              tone={shown === 'warned' ? 'attention' : OUTCOME_TONES[shown]}
              message={t(
                `imports.${subject}.summaries.${shown}`,
                counted(countOf(listed)),
              )}
            >
              {shown === 'skipped' && shareSkipped}
            </Banner>
          )
        }
        leftOut={leftOut}
        onLeaveOut={onLeaveOut}
      />
    </StepPage>
  );
}
