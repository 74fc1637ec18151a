import {
  AppText,
  Banner,
  FormPage,
  FormText,
  LoadedPage,
  Panel,
} from '@components';
import {
  bogotaInstant,
  isStillToCome,
  newBlockSchema,
  withSlotTapped,
  type AgendaDay,
  type NewBlock,
  type OpenStretch,
} from '@guaya/domain';
import { useAgendaDay, useBlockHours } from '@hooks/appointments/useAgenda';
import { useDayTitle } from '@hooks/appointments/useAppointmentLabels';
import { useNewId } from '@hooks/common/useNewId';
import { useToast } from '@hooks/common/useToast';
import { useHoursLabels } from '@hooks/workshops/useWorkshopLabels';
import type { RouteProps } from '@navigation/types';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeGrid } from './forms/TimeGrid';

function countAffected(
  { day, slots }: AgendaDay,
  { from, to }: OpenStretch,
): number {
  return slots
    .filter(
      ({ start }) =>
        bogotaInstant(day, from) <= start && start < bogotaInstant(day, to),
    )
    .flatMap(({ entries, offers }) => [...entries, ...offers])
    .filter(entry => isStillToCome(entry, new Date())).length;
}

function HoursField({ times }: { times: string[] }): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<OpenStretch>();
  return (
    <Panel>
      <AppText>{t('appointments.agenda.block.howTo')}</AppText>
      <TimeGrid
        times={times}
        isChosen={time => values.from <= time && time < values.to}
        onPress={time =>
          setValues({ ...values, ...withSlotTapped(values, time) })
        }
      />
    </Panel>
  );
}

/** Says what is about to be blocked, and who had those hours. */
function Consequence({ agendaDay }: { agendaDay: AgendaDay }): ReactNode {
  const { t } = useTranslation();
  const hoursLabels = useHoursLabels();
  const { values } = useFormikContext<OpenStretch>();
  if (values.from === '') {
    return null;
  }
  const count = countAffected(agendaDay, values);
  return (
    <>
      <AppText variant="title" centered aria-live="polite">
        {hoursLabels.stretches([values])}
      </AppText>
      {count > 0 && (
        <Banner
          tone="attention"
          message={t('appointments.agenda.block.affected', { count })}
        />
      )}
    </>
  );
}

export function BlockHoursScreen({
  route,
  navigation,
}: RouteProps<'BlockHours'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const dayTitle = useDayTitle();
  const blockHours = useBlockHours();
  const { day } = route.params;
  const read = useAgendaDay(day);
  const id = useNewId();
  const title = t('appointments.agenda.block.title');

  async function block(agendaDay: AgendaDay, hours: NewBlock): Promise<void> {
    const blocked = await blockHours(hours);
    showToast(t('appointments.agenda.block.done'));
    if (countAffected(agendaDay, blocked) > 0) {
      navigation.replace('StrandedAppointments');
    } else {
      navigation.goBack();
    }
  }

  return (
    <LoadedPage title={title} read={read}>
      {agendaDay => (
        <FormPage
          title={title}
          subtitle={dayTitle(day, 'withWeekday')}
          schema={newBlockSchema}
          initialValues={{ id, day, from: '', to: '', note: '' }}
          onSubmit={hours => block(agendaDay, hours)}
          aboveSubmit={<Consequence agendaDay={agendaDay} />}
          submit={{
            label: t('appointments.agenda.block.submit'),
            needsConnection: true,
          }}
        >
          <HoursField times={agendaDay.timesLeft} />
          <Panel>
            <FormText
              optional
              name="note"
              label={t('appointments.reason')}
              hint={t('appointments.agenda.block.noteHint')}
            />
          </Panel>
        </FormPage>
      )}
    </LoadedPage>
  );
}
