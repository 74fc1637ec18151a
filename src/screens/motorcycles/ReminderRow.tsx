import { AppText, ItemRow } from '@components';
import type { CareReminder } from '@guaya/domain';
import { careDueLabel } from '@i18n/care';
import { tones } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CARE_TONES, RECORD_ICONS } from './looks';

interface ReminderRowProps {
  reminder: CareReminder;
  trailing: ReactNode;
}

export function ReminderRow({
  reminder,
  trailing,
}: ReminderRowProps): ReactNode {
  const { t } = useTranslation();
  const tone = CARE_TONES[reminder.state];
  return (
    <ItemRow
      icon={RECORD_ICONS[reminder.type]}
      tone={tone}
      title={t(`motorcycles.types.${reminder.type}`)}
      caption={
        <AppText variant="caption" color={tones[tone].ink}>
          {careDueLabel(t, reminder)}
        </AppText>
      }
      trailing={trailing}
    />
  );
}
