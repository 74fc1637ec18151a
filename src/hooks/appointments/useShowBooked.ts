import type { Appointment } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useToast } from '@hooks/common/useToast';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/**
 * Replaces a booking form with its appointment. If an earlier try went through
 * unheard, the appointment has that try's time, which must not pass unnoticed.
 */
export function useShowBooked(): (
  appointment: Appointment,
  sent: { id?: string; start: string },
) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const dates = useDateFormat();
  return ({ id, start, status }, sent) => {
    if (start !== sent.start) {
      const when = dates.dayAndTime(start);
      showToast(t('appointments.book.earlierTry', { when }), 'attention');
    } else if (status === 'confirmed') {
      showToast(t('appointments.confirmed'));
    } else {
      showToast(t(`appointments.book.${id === sent.id ? 'sent' : 'updated'}`));
    }
    navigation.dispatch(
      StackActions.replace('Appointment', {
        appointmentId: id,
        isJustBooked: true,
      }),
    );
  };
}
