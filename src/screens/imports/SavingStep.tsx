import {
  ActionButton,
  AppText,
  Hero,
  IconSquare,
  LoadingState,
  Panel,
  ScrollBody,
} from '@components';
import { formatNumber, type ImportResult } from '@guaya/domain';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressMeter } from './ProgressMeter';
import { StepPage } from './StepPage';

export function SavingStep({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <StepPage step="saving">
      <ScrollBody>
        <Panel>
          <LoadingState />
          <AppText variant="heading" centered aria-live="polite">
            {t(progress < 1 ? 'imports.sending' : 'imports.saving')}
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

export function SavedStep({
  result,
  skipped,
}: {
  result: ImportResult;
  skipped: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = result.created + result.updated;
  const counts = { ...result, skipped };
  const figures = (['created', 'updated', 'skipped'] as const).map(outcome => ({
    label: t(`imports.outcomes.${outcome}`),
    value: formatNumber(counts[outcome]),
  }));
  return (
    <StepPage
      step="saving"
      footer={
        <ActionButton label={t('imports.finish')} onPress={navigation.goBack} />
      }
    >
      <ScrollBody>
        <Hero figures={figures}>
          <IconSquare icon={CircleCheck} tone="success" />
          <AppText role="alert" variant="headline" color="onBrand">
            {t('imports.saved', { count, shown: formatNumber(count) })}
          </AppText>
        </Hero>
        {skipped > 0 && (
          <AppText color="secondaryText" centered>
            {t('imports.afterErrors')}
          </AppText>
        )}
      </ScrollBody>
    </StepPage>
  );
}
