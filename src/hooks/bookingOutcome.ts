import type { Appointment } from '@guaya/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from './announcements';
import { useDateWords } from './words';

/**
 * Replaces a booking form with its appointment. If an earlier try went through
 * unheard, the appointment has that try's time, which must not pass unnoticed.
 */
export function useShowBooked(): (
  appointment: Appointment,
  chosenStart: string,
) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const announce = useAnnounce();
  const dates = useDateWords();
  return ({ id, start, status }, chosenStart) => {
    if (start !== chosenStart) {
      const when = dates.dayAndTime(start);
      announce(t('appointments.book.earlierTry', { when }), 'attention');
    } else if (status === 'confirmed') {
      announce(t('appointments.confirmed'));
    } else {
      announce(t('appointments.book.sent'));
    }
    navigation.dispatch(
      StackActions.replace('Appointment', { appointmentId: id }),
    );
  };
}
