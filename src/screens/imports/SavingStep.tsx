import {
  ActionButton,
  AppText,
  Banner,
  Hero,
  IconSquare,
  LoadingState,
  Panel,
  ScrollBody,
} from '@components';
import { formatNumber, type ImportResult } from '@guaya/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { counted, type ImportSubject } from './importer';
import { ProgressMeter } from './ProgressMeter';
import { StepPage } from './StepPage';

export function SavingStep({
  subject,
  progress,
}: {
  subject: ImportSubject;
  progress: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StepPage subject={subject} step="saving">
      <ScrollBody>
        <Panel>
          <LoadingState />
          <AppText variant="heading" centered aria-live="polite">
            {t(progress < 1 ? 'imports.sending' : `imports.${subject}.saving`)}
          </AppText>
          <ProgressMeter share={progress} />
          <AppText color="secondaryText" centered>
            {t('imports.allOrNone')}
          </AppText>
        </Panel>
      </ScrollBody>
    </StepPage>
  );
}

interface SavedStepProps {
  subject: ImportSubject;
  result: ImportResult;
  skipped: number;
  shareSkipped: ReactNode;
  onFinish(): void;
  children?: ReactNode;
}

export function SavedStep({
  subject,
  result,
  skipped,
  shareSkipped,
  onFinish,
  children,
}: SavedStepProps): ReactNode {
  const { t } = useTranslation();
  const count = result.created + result.updated;
  const counts = { ...result, skipped };
  const figures = (['created', 'updated', 'skipped'] as const).map(outcome => ({
    label: t(`imports.${subject}.groups.${outcome}`),
    value: formatNumber(counts[outcome]),
  }));
  return (
    <StepPage
      subject={subject}
      step="saving"
      footer={
        <ActionButton
          label={t(`imports.${subject}.finish`)}
          onPress={onFinish}
        />
      }
    >
      <ScrollBody>
        <Hero figures={figures}>
          <IconSquare icon={CircleCheck} tone="success" />
          <AppText role="alert" variant="headline" color="onBrand">
            {t(`imports.${subject}.saved`, counted(count))}
          </AppText>
        </Hero>
        {skipped > 0 && (
          <Banner message={t('imports.afterErrors')}>{shareSkipped}</Banner>
        )}
        {children}
      </ScrollBody>
    </StepPage>
  );
}
