import { ActionButton, Banner } from '@components';
import { useStrandedAppointments } from '@hooks/workshops/useWorkshop';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Draws nothing unless a change of hours or capacity has stranded an appointment. */
export function StrandedBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useStrandedAppointments().data?.length;
  if (!count) {
    return null;
  }
  return (
    <Banner
      tone="attention"
      message={t('appointments.agenda.stranded.alert', { count })}
    >
      <ActionButton
        look="outline"
        label={t('appointments.agenda.stranded.review')}
        onPress={() => navigation.navigate('StrandedAppointments')}
      />
    </Banner>
  );
}
