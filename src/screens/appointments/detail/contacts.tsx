import {
  ActionButton,
  AppText,
  Banner,
  ContactButtons,
  InitialsAvatar,
  ItemRow,
  Panel,
} from '@components';
import { formatPhone } from '@guaya/domain';
import {
  useAppointmentMessages,
  useCustomerMobile,
} from '@hooks/appointments/useAppointmentMessages';
import { useContact } from '@hooks/device/useContact';
import { useNavigation } from '@react-navigation/native';
import { CustomerContactButtons } from '@screens/customers/contact/CustomerContactButtons';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartProps } from './types';

/** Straight after a booking by phone, while the caller still expects to hear. */
export function ConfirmationOffer({ appointment }: PartProps): ReactNode {
  const { t } = useTranslation();
  const { openWhatsApp } = useContact();
  const mobile = useCustomerMobile(appointment);
  const { news } = useAppointmentMessages(appointment);
  return (
    mobile && (
      <ActionButton
        look="brand"
        icon={MessageCircle}
        label={t('appointments.counter.sendConfirmation')}
        onPress={() => openWhatsApp(mobile, news)}
      />
    )
  );
}

export function WorkshopContact({ appointment }: PartProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = useAppointmentMessages(appointment).news;
  const { workshop, workshopId } = appointment;
  if (workshop.hasLeft) {
    return (
      <Banner
        message={t('appointments.workshopLeft', { name: workshop.name })}
      />
    );
  }
  return (
    <Panel>
      <ItemRow
        icon={Wrench}
        title={workshop.name}
        caption={`${workshop.address}, ${workshop.city}`}
        onPress={
          workshop.listed
            ? () => navigation.navigate('WorkshopListing', { workshopId })
            : undefined
        }
      />
      {!workshop.listed && (
        <AppText variant="caption">
          {t('directory.unlisted.callInstead')}
        </AppText>
      )}
      <ContactButtons phone={workshop.phone} message={message} />
    </Panel>
  );
}

export function CustomerContact({ appointment }: PartProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = useAppointmentMessages(appointment).news;
  const { person, customerId, ownerUserId } = appointment;
  if (!person) {
    return <Banner message={t('appointments.personErased')} />;
  }
  return (
    <Panel>
      <ItemRow
        leading={<InitialsAvatar name={person.name} />}
        title={person.name}
        caption={formatPhone(person.phone)}
        onPress={
          customerId
            ? () => navigation.navigate('CustomerProfile', { customerId })
            : undefined
        }
      />
      {!ownerUserId && appointment.status === 'confirmed' && (
        <AppText variant="caption">{t('appointments.withoutApp')}</AppText>
      )}
      <CustomerContactButtons
        customerId={customerId}
        phones={[person.phone]}
        message={message}
      />
    </Panel>
  );
}
