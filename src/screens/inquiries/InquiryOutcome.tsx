import { ActionButton, ItemRow, Panel } from '@components';
import {
  bogotaDay,
  lastAuthorOf,
  type Appointment,
  type Conversation,
} from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useDayTitle } from '@hooks/appointments/useAppointmentLabels';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useKeyboardTop } from '@hooks/common/useKeyboardTop';
import { useCommand } from '@hooks/outbox/useCommand';
import { useNavigation } from '@react-navigation/native';
import { StageTag } from '@screens/appointments/StageTag';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function BookedAppointment({
  appointment,
}: {
  appointment: Appointment;
}): ReactNode {
  const navigation = useNavigation();
  const dates = useDateFormat();
  const dayTitle = useDayTitle();
  const { id, start } = appointment;
  return (
    <Panel
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
    >
      <ItemRow
        icon={CalendarCheck}
        title={dayTitle(bogotaDay(start))}
        caption={dates.time(start)}
        trailing={<StageTag appointment={appointment} />}
      />
    </Panel>
  );
}

function BookButton({
  conversation,
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mine } = useViewerSide();
  const { id, workshopId, workshop, motorcycle, blocked } = conversation;
  if (mine === 'owner' && (blocked || !workshop.listed)) {
    return null;
  }
  return (
    <ActionButton
      look="outline"
      icon={CalendarPlus}
      label={t(
        `inquiries.${conversation.appointments.length > 0 ? 'bookAnother' : 'book'}.${mine}`,
      )}
      onPress={() =>
        mine === 'owner'
          ? navigation.navigate('BookAppointment', {
              workshopId,
              motorcycleId: motorcycle?.id,
              inquiryId: id,
            })
          : navigation.navigate('InquiryBooking', { inquiryId: id })
      }
    />
  );
}

function SettleButton({
  conversation: { id, settled, messages, owner },
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useTranslation();
  const settleInquiry = useCommand('settleInquiry');
  return (
    <ActionButton
      look="outline"
      icon={settled ? Undo2 : CheckCheck}
      label={t(settled ? 'inquiries.reopen' : 'inquiries.settle')}
      onPress={() =>
        settleInquiry(
          { inquiryId: id, settled: !settled, count: messages.length },
          owner.name,
        )
      }
    />
  );
}

/** What came of a conversation, and what can. It follows the last message, to stay in sight. */
export function InquiryOutcome({
  conversation,
}: {
  conversation: Conversation;
}): ReactNode {
  const { mine } = useViewerSide();
  const maySettle =
    mine === 'workshop' &&
    lastAuthorOf(conversation) === 'owner' &&
    !conversation.blocked;
  // What room the keyboard leaves is for the message being answered.
  if (useKeyboardTop() !== undefined) {
    return null;
  }
  return (
    <>
      {conversation.appointments.map(appointment => (
        <BookedAppointment key={appointment.id} appointment={appointment} />
      ))}
      <BookButton conversation={conversation} />
      {maySettle && <SettleButton conversation={conversation} />}
    </>
  );
}
