import {
  Banner,
  FormPage,
  LoadedPage,
  Panel,
  SectionHeading,
} from '@components';
import {
  fittedReason,
  inquiryBookingSchema,
  type InquiryBooking,
} from '@guaya/domain';
import { useBookFromInquiry } from '@hooks/appointments/useDecisions';
import { useShowBooked } from '@hooks/appointments/useShowBooked';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useNewId } from '@hooks/common/useNewId';
import { useConversation } from '@hooks/inquiries/useInquiries';
import { useCommand } from '@hooks/outbox/useCommand';
import type { RouteProps } from '@navigation/types';
import { InquiryMotorcycle } from '@screens/inquiries/InquirySubject';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField } from './forms/ReasonField';
import { SlotAdvice } from './forms/SlotAdvice';
import { SlotPicker } from './forms/SlotPicker';

export function InquiryBookingScreen({
  route,
}: RouteProps<'InquiryBooking'>): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const showBooked = useShowBooked();
  const { inquiryId } = route.params;
  const read = useConversation(inquiryId);
  const bookFromInquiry = useBookFromInquiry(inquiryId);
  const sendMessage = useCommand('sendMessage');
  const id = useNewId();
  const title = t('appointments.counter.title');

  async function book(booking: InquiryBooking): Promise<void> {
    const appointment = await bookFromInquiry(booking);
    const text = t('inquiries.booked', {
      when: dates.dayAndTime(appointment.start),
    });
    const ownerName = appointment.person?.name ?? '';
    // The booking stands, and its owner is notified, even if this is refused.
    await sendMessage({ id, inquiryId, text }, ownerName).catch(() => {});
    showBooked(appointment, booking);
  }

  return (
    <LoadedPage title={title} read={read}>
      {({ workshopId, owner, motorcycle, messages: [question] }) => (
        <FormPage
          title={title}
          subtitle={owner.name}
          schema={inquiryBookingSchema}
          initialValues={{
            id,
            start: '',
            reason: fittedReason(question?.text ?? ''),
          }}
          onSubmit={book}
          aboveSubmit={<SlotAdvice workshopId={workshopId} />}
          submit={{
            label: t('appointments.counter.book'),
            needsConnection: true,
          }}
        >
          <Banner message={t('appointments.counter.fromInquiry')} />
          {motorcycle && (
            <Panel>
              <InquiryMotorcycle motorcycle={motorcycle} />
            </Panel>
          )}
          <Panel>
            <SlotPicker workshopId={workshopId} />
          </Panel>
          <SectionHeading title={t('appointments.book.what')} />
          <ReasonField
            common="visit"
            label={t('appointments.reason')}
            hint={t('appointments.decline.hint')}
          />
        </FormPage>
      )}
    </LoadedPage>
  );
}
