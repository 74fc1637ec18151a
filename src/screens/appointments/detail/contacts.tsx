import {
  AppText,
  Banner,
  ContactButtons,
  InitialsAvatar,
  ItemRow,
  Panel,
} from '@components';
import {
  appointmentStage,
  formatPhone,
  openProposal,
  type AppointmentStage,
} from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimedPartProps } from './types';

const TOPICS = {
  requested: 'requested',
  expired: 'requested',
  declined: 'requested',
  proposed: 'proposed',
  confirmed: 'confirmed',
  cancelled: 'cancelled',
  done: 'past',
  noShow: 'past',
} as const satisfies Record<AppointmentStage, string>;

function useWhatsAppMessage({ appointment, now }: TimedPartProps): string {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const { mine } = useViewerSide();
  const { start, person, workshop } = appointment;
  const proposal = openProposal(appointment, now);
  const topic = proposal
    ? 'proposed'
    : TOPICS[appointmentStage(appointment, now)];
  const greeting = t(`appointments.whatsApp.${mine}.greeting`, {
    owner: person?.name,
    workshop: workshop.name,
  });
  const news = t(`appointments.whatsApp.${mine}.${topic}`, {
    when: dates.dayAndTime(proposal ?? start),
    address: workshop.address,
  });
  return `${greeting} ${news}`;
}

export function WorkshopContact(props: TimedPartProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = useWhatsAppMessage(props);
  const { workshop, workshopId } = props.appointment;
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

export function CustomerContact(props: TimedPartProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = useWhatsAppMessage(props);
  const { person, customerId, ownerUserId } = props.appointment;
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
      {!ownerUserId && (
        <AppText variant="caption">{t('appointments.withoutApp')}</AppText>
      )}
      <ContactButtons phone={person.phone} message={message} />
    </Panel>
  );
}
