import { ItemRow, RowGroup } from '@components';
import { bogotaDay, plusDays } from '@guaya/domain';
import { useAgendaDay } from '@hooks/appointments/useAgenda';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Leads to tomorrow's reminders. Draws nothing when nobody is expected. */
export function RemindTomorrowRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tomorrow = useAgendaDay(plusDays(bogotaDay(useCurrentTime()), 1)).data;
  const expected =
    tomorrow?.booked.filter(({ status }) => status === 'confirmed') ?? [];
  const reminded = expected.filter(({ isReminded }) => isReminded).length;
  return (
    expected.length > 0 && (
      <RowGroup>
        <ItemRow
          icon={MessageCircle}
          tone={reminded === expected.length ? 'success' : 'attention'}
          title={t('appointments.agenda.remind.title')}
          caption={t('appointments.agenda.remind.progress', {
            reminded,
            total: expected.length,
          })}
          onPress={() => navigation.navigate('RemindCustomers')}
        />
      </RowGroup>
    )
  );
}
