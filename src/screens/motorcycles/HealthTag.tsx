import { StatusTag } from '@components';
import { healthOf, type Motorcycle } from '@guaya/domain';
import { useRemindersToday } from '@hooks/motorcycles/useMotorcycles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CARE_TONES } from './looks';

export function HealthTag({
  motorcycle,
}: {
  motorcycle: Motorcycle;
}): ReactNode {
  const { t } = useTranslation();
  const state = healthOf(useRemindersToday(motorcycle));
  return (
    state && (
      <StatusTag
        tone={CARE_TONES[state]}
        label={t(`motorcycles.states.${state}`)}
      />
    )
  );
}
