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
} from '@components';
import {
  bogotaDay,
  rescheduleSchema,
  type Appointment,
  type Reschedule,
} from '@guaya/domain';
import { useViewerSide } from '@hooks/account/useViewerSide';
import { useAppointment } from '@hooks/appointments/useAppointments';
import { useDecisions } from '@hooks/appointments/useDecisions';
import { useToast } from '@hooks/common/useToast';
import type { RouteProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentSummary } from './AppointmentSummary';
import { ReasonField } from './forms/ReasonField';
import { SlotAdvice } from './forms/SlotAdvice';
import { SlotPicker } from './forms/SlotPicker';

interface Values {
  start: string;
  reason: string;
  agreed: boolean;
}

/** The button says whether the time will be proposed or set. */
function HowToMove({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { mine } = useViewerSide();
  const { values, initialValues, isSubmitting } = useFormikContext<Values>();
  const { workshopId, motorcycleId, ownerUserId } = appointment;
  const isReasonEdited = values.reason !== initialValues.reason;

  function label(): string {
    if (isReasonEdited && values.start === '') {
      return t('common.save');
    }
    return values.agreed
      ? t('appointments.reschedule.set')
      : t(`appointments.reschedule.propose.${mine}`);
  }

  return (
    <>
      <SlotAdvice workshopId={workshopId} motorcycleId={motorcycleId} />
      {mine === 'workshop' && ownerUserId && (
        <FormCheckbox
          name="agreed"
          label={t('appointments.reschedule.agreed')}
        />
      )}
      <FormSubmit needsConnection label={label()} />
      <LeaveGuard isUnsaved={isReasonEdited} isSaving={isSubmitting} />
    </>
  );
}

function outcomeOf(
  { start }: Reschedule,
  after: Appointment,
): 'wasEdited' | 'wasProposed' | 'wasSet' {
  if (start && start === after.proposedStart) {
    return 'wasProposed';
  }
  return start && after.status === 'confirmed' ? 'wasSet' : 'wasEdited';
}

function RescheduleForm({
  appointment,
  title,
}: {
  appointment: Appointment;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { mine } = useViewerSide();
  const { id, workshopId, ownerUserId, start } = appointment;
  const { reschedule } = useDecisions(id);
  const [reasonOnOpening] = useState(appointment.reason);

  async function submit({ reason, ...move }: Reschedule): Promise<void> {
    // An untouched reason is left out, or it would undo the other side's edit.
    const change = {
      ...move,
      reason: reason === reasonOnOpening ? undefined : reason,
    };
    const after = await reschedule(change);
    showToast(t(`appointments.reschedule.${outcomeOf(change, after)}`));
    navigation.goBack();
  }

  return (
    <Form
      schema={rescheduleSchema.refine(
        change => change.start || change.reason !== reasonOnOpening,
        {
          path: ['start'],
          error: 'timeNotChosen',
        },
      )}
      initialValues={{
        start: '',
        reason: reasonOnOpening,
        agreed: !ownerUserId,
      }}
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
          {!ownerUserId && <Banner message={t('errors.nobodyToAsk')} />}
          <SectionHeading title={t('appointments.reschedule.newTime')} />
          <Panel>
            <SlotPicker
              workshopId={workshopId}
              initialDay={
                appointment.isClosedThen ? undefined : bogotaDay(start)
              }
            />
          </Panel>
          <SectionHeading title={t('appointments.book.what')} />
          <ReasonField
            common="visit"
            label={t('appointments.reason')}
            hint={t(`appointments.cancel.hint.${mine}`)}
          />
        </ScrollBody>
      </TitledPage>
    </Form>
  );
}

export function RescheduleScreen({
  route,
}: RouteProps<'Reschedule'>): ReactNode {
  const { t } = useTranslation();
  const { mine } = useViewerSide();
  const read = useAppointment(route.params.appointmentId);
  const title = t(`appointments.reschedule.title.${mine}`);
  return (
    <LoadedPage title={title} read={read}>
      {appointment => (
        <RescheduleForm appointment={appointment} title={title} />
      )}
    </LoadedPage>
  );
}
