import {
  ActionButton,
  FormMotorcycle,
  FormPage,
  ItemRow,
  LoadedPage,
  Panel,
  SectionHeading,
  useFormField,
} from '@components';
import {
  bogotaDay,
  counterBookingSchema,
  type CounterBooking,
} from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useDayTitle } from '@hooks/appointments/useAppointmentLabels';
import { useBookAtCounter } from '@hooks/appointments/useDecisions';
import { useShowBooked } from '@hooks/appointments/useShowBooked';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useNewId } from '@hooks/common/useNewId';
import { useCustomer } from '@hooks/customers/useCustomer';
import type { RouteProps } from '@navigation/types';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField } from './forms/ReasonField';
import { SlotAdvice } from './forms/SlotAdvice';
import { SlotPicker } from './forms/SlotPicker';

/** The slot that was tapped in the agenda stands until it is changed or refused. */
function SlotField({ tapped }: { tapped: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const dayTitle = useDayTitle();
  const { workshopId } = useUser();
  const { value, error } = useFormField<string>('start');
  const [isChanging, setChanging] = useState(false);

  if (isChanging || error || value !== tapped) {
    return workshopId && <SlotPicker workshopId={workshopId} />;
  }
  return (
    <ItemRow
      icon={CalendarClock}
      title={dates.time(value)}
      caption={dayTitle(bogotaDay(value))}
      trailing={
        <ActionButton
          look="outline"
          label={t('appointments.counter.change')}
          onPress={() => setChanging(true)}
        />
      }
    />
  );
}

export function CounterBookingScreen({
  route,
}: RouteProps<'CounterBooking'>): ReactNode {
  const { t } = useTranslation();
  const showBooked = useShowBooked();
  const bookAtCounter = useBookAtCounter();
  const { customerId, motorcycleId, start } = route.params;
  const { workshopId } = useUser();
  const read = useCustomer(customerId);
  const id = useNewId();
  const title = t('appointments.counter.title');

  async function book(booking: CounterBooking): Promise<void> {
    showBooked(await bookAtCounter(booking), booking);
  }

  return (
    <LoadedPage title={title} read={read}>
      {customer => (
        <FormPage
          title={title}
          subtitle={customer.name}
          schema={counterBookingSchema}
          initialValues={{
            id,
            customerId,
            motorcycleId: motorcycleId ?? '',
            start: start ?? '',
            reason: '',
          }}
          onSubmit={book}
          aboveSubmit={workshopId && <SlotAdvice workshopId={workshopId} />}
          submit={{
            label: t('appointments.counter.book'),
            needsConnection: true,
          }}
        >
          {customer.motorcycles.length > 0 && (
            <Panel>
              <FormMotorcycle
                optional
                name="motorcycleId"
                motorcycles={customer.motorcycles}
              />
            </Panel>
          )}
          <Panel>
            <SlotField tapped={start} />
          </Panel>
          <SectionHeading title={t('appointments.book.what')} />
          <ReasonField
            common="visit"
            label={t('appointments.reason')}
            hint={t('appointments.cancel.hint.workshop')}
          />
        </FormPage>
      )}
    </LoadedPage>
  );
}
