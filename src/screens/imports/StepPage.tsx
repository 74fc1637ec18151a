import { TitledPage } from '@components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSubject } from './importer';

const STEPS = ['file', 'columns', 'preview', 'saving'] as const;

interface StepPageProps {
  subject: ImportSubject;
  step: (typeof STEPS)[number];
  footer?: ReactNode;
  children: ReactNode;
}

export function StepPage({
  subject,
  step,
  footer,
  children,
}: StepPageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledPage
      title={t(`imports.${subject}.title`)}
      subtitle={t('imports.step', {
        number: STEPS.indexOf(step) + 1,
        total: STEPS.length,
        name: t(`imports.steps.${step}`),
      })}
      footer={footer}
    >
      {children}
    </TitledPage>
  );
}
