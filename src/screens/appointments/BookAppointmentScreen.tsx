import {
  Banner,
  FormPage,
  Panel,
  SectionHeading,
  TitledPage,
} from '@components';
import {
  appointmentRequestSchema,
  type AppointmentRequest,
} from '@guaya/domain';
import { useBookableDays } from '@hooks/appointments/useBookableDays';
import { useRequestAppointment } from '@hooks/appointments/useDecisions';
import { useShowBooked } from '@hooks/appointments/useShowBooked';
import { useNewId } from '@hooks/common/useNewId';
import { isMissing } from '@hooks/data/isMissing';
import { useListing } from '@hooks/directory/useDirectory';
import { useAskToNotify } from '@hooks/notices/useNotices';
import type { RouteProps } from '@navigation/types';
import { UnlistedState } from '@screens/directory/UnlistedState';
import { MotorcycleChoice } from '@screens/motorcycles/MotorcycleChoice';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField } from './forms/ReasonField';
import { SlotAdvice } from './forms/SlotAdvice';
import { SlotPicker } from './forms/SlotPicker';

export function BookAppointmentScreen({
  route,
}: RouteProps<'BookAppointment'>): ReactNode {
  const { t } = useTranslation();
  const showBooked = useShowBooked();
  const askToNotify = useAskToNotify();
  const requestAppointment = useRequestAppointment();
  const { workshopId, inquiryId, motorcycleId = '', start = '' } = route.params;
  const listing = useListing(workshopId);
  const isConfirmedAtOnce = useBookableDays(workshopId).data?.autoConfirm;
  const id = useNewId();

  async function send(request: AppointmentRequest): Promise<void> {
    showBooked(await requestAppointment(request), request);
    askToNotify();
  }

  if (isMissing(listing)) {
    return (
      <TitledPage title={t('appointments.book.title')}>
        <UnlistedState />
      </TitledPage>
    );
  }
  return (
    <FormPage
      title={t('appointments.book.title')}
      subtitle={listing.data?.name}
      schema={appointmentRequestSchema}
      initialValues={{
        id,
        workshopId,
        inquiryId,
        motorcycleId,
        start,
        reason: '',
      }}
      onSubmit={send}
      aboveSubmit={<SlotAdvice workshopId={workshopId} />}
      submit={{
        label: t(`appointments.book.${isConfirmedAtOnce ? 'take' : 'send'}`),
        needsConnection: true,
      }}
    >
      <Panel>
        <MotorcycleChoice name="motorcycleId" />
      </Panel>
      <SectionHeading title={t('appointments.book.when')} />
      <Panel>
        <SlotPicker workshopId={workshopId} />
      </Panel>
      <SectionHeading title={t('appointments.book.what')} />
      <ReasonField common="visit" label={t('appointments.reason')} />
      <Banner icon={Eye} message={t('appointments.book.whatTheySee')} />
    </FormPage>
  );
}
