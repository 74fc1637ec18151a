import {
  appointmentStage,
  firstName,
  isMobile,
  obstacleOf,
  openProposal,
  phonesOf,
  type Appointment,
  type AppointmentStage,
} from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useKnownCustomers } from '@hooks/customers/useCustomerBook';
import { useTranslation } from 'react-i18next';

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

type Topic = (typeof TOPICS)[AppointmentStage] | 'change' | 'closed';

function topicOf(appointment: Appointment, now: Date): Topic {
  if (
    obstacleOf(appointment, now) === 'closed' ||
    (appointment.isOverCapacity && !openProposal(appointment, now))
  ) {
    return 'closed';
  }
  if (openProposal(appointment, now)) {
    return appointment.proposedBy === 'owner' ? 'change' : 'proposed';
  }
  return TOPICS[appointmentStage(appointment, now)];
}

interface AppointmentMessages {
  /** Says where the appointment stands. */
  news: string;
  /** The workshop's, for the day before. */
  reminder: string;
}

/** What the viewer would write to the other side on WhatsApp. */
export function useAppointmentMessages(
  appointment: Appointment,
): AppointmentMessages {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const { mine } = useViewerSide();
  const now = useCurrentTime();
  const { start, person, workshop, motorcycle } = appointment;

  const words = {
    name: person?.name,
    firstName: firstName(person?.name ?? ''),
    workshop: workshop.name,
    address: workshop.address,
    plate: motorcycle?.plate,
    time: dates.time(start),
    when: dates.dayAndTime(openProposal(appointment, now) ?? start),
  };
  const greeting = t(`appointments.whatsApp.${mine}.greeting`, words);
  const news = t(
    `appointments.whatsApp.${mine}.${topicOf(appointment, now)}`,
    words,
  );
  const reminder = t(
    `appointments.whatsApp.${motorcycle ? 'reminderWithPlate' : 'reminder'}`,
    words,
  );
  return { news: `${greeting} ${news}`, reminder: `${greeting} ${reminder}` };
}

/** The number that the workshop writes to. A landline has no WhatsApp. */
export function useCustomerMobile({
  customerId,
  person,
}: Appointment): string | undefined {
  const customer = useKnownCustomers().byId(customerId ?? '');
  const phones = phonesOf(
    customer ?? { phone: person?.phone ?? null, otherPhones: [] },
  );
  return phones.find(isMobile);
}
