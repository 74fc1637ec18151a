import { FormPage, LoadedPage, Panel, type FormProps } from '@components';
import { useAppointment } from '@hooks/appointments/useAppointments';
import { useToast } from '@hooks/common/useToast';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppointmentSummary } from '../AppointmentSummary';

interface EndingFormProps<Input> {
  appointmentId: string;
  /** Also the button's label. */
  title: string;
  schema: FormProps<object, Input>['schema'];
  onEnd(input: Input): Promise<unknown>;
  /** Announced once it has ended. */
  outcome: string;
  children: ReactNode;
}

/** Declining or cancelling: the appointment, why it ends, and a red button. */
export function EndingForm<Input>({
  appointmentId,
  title,
  schema,
  onEnd,
  outcome,
  children,
}: EndingFormProps<Input>): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const read = useAppointment(appointmentId);

  async function end(input: Input): Promise<void> {
    await onEnd(input);
    showToast(outcome);
    navigation.goBack();
  }

  return (
    <LoadedPage title={title} read={read}>
      {appointment => (
        <FormPage
          title={title}
          schema={schema}
          initialValues={{ reason: '' }}
          onSubmit={end}
          submit={{ label: title, look: 'danger', needsConnection: true }}
        >
          <Panel>
            <AppointmentSummary appointment={appointment} />
          </Panel>
          {children}
        </FormPage>
      )}
    </LoadedPage>
  );
}
