import {
  Banner,
  Form,
  FormCheckbox,
  FormSubmit,
  LeaveGuard,
  LoadedPage,
  Panel,
  ScrollBody,
  SectionHeading,
  TitledPage,
  useFormField,
} from '@components';
import {
  rescheduleSchema,
  type Appointment,
  type Reschedule,
} from '@guaya/domain';
import { useAppointment } from '@hooks/appointments/useAppointments';
import { useDecisions } from '@hooks/appointments/useDecisions';
import { useToast } from '@hooks/common/useToast';
import type { RouteProps } from '@navigation/types';
import { SlotPicker } from '@screens/directory/SlotPicker';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentSummary } from './AppointmentSummary';

/** The button says whether the time will be proposed or set. */
function HowToMove({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { isSubmitting } = useFormikContext();
  const way = useFormField<boolean>('agreed').value ? 'set' : 'propose';
  return (
    <>
      {appointment.ownerUserId && (
        <FormCheckbox
          name="agreed"
          label={t('appointments.reschedule.agreed')}
        />
      )}
      <FormSubmit needsConnection label={t(`appointments.reschedule.${way}`)} />
      <LeaveGuard isUnsaved={false} isSaving={isSubmitting} />
    </>
  );
}

export function RescheduleScreen({
  route,
  navigation,
}: RouteProps<'Reschedule'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const read = useAppointment(route.params.appointmentId);
  const { reschedule } = useDecisions(route.params.appointmentId);
  const title = t('appointments.reschedule.title');

  async function submit(input: Reschedule): Promise<void> {
    await reschedule(input);
    showToast(
      t(`appointments.reschedule.${input.agreed ? 'wasSet' : 'wasProposed'}`),
    );
    navigation.goBack();
  }

  return (
    <LoadedPage title={title} read={read}>
      {appointment => (
        <Form
          schema={rescheduleSchema}
          initialValues={{ start: '', agreed: !appointment.ownerUserId }}
          onSubmit={submit}
        >
          <TitledPage
            title={title}
            footer={<HowToMove appointment={appointment} />}
          >
            <ScrollBody>
              <Panel>
                <AppointmentSummary appointment={appointment} />
              </Panel>
              {!appointment.ownerUserId && (
                <Banner message={t('errors.nobodyToAsk')} />
              )}
              <SectionHeading title={t('appointments.reschedule.newTime')} />
              <Panel>
                <SlotPicker name="start" workshopId={appointment.workshopId} />
              </Panel>
            </ScrollBody>
          </TitledPage>
        </Form>
      )}
    </LoadedPage>
  );
}
