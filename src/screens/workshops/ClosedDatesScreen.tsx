import {
  EditFormPage,
  FormSwitch,
  LoadedPage,
  Panel,
  SectionHeading,
  UnsentTag,
} from '@components';
import { bogotaDay, closuresOf, workshopClosuresSchema } from '@guaya/domain';
import { useCommand } from '@hooks/outbox/useCommand';
import {
  useLeaveTimetableForm,
  useOwnWorkshop,
} from '@hooks/workshops/useWorkshop';
import { OWN_WORKSHOP } from '@outbox/commands/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClosedDatesField } from './ClosedDatesField';
import { StrandedBanner } from './StrandedBanner';

export function ClosedDatesScreen(): ReactNode {
  const { t } = useTranslation();
  const read = useOwnWorkshop();
  const save = useCommand('editClosures');
  const leave = useLeaveTimetableForm();
  const title = t('workshops.closed.title');
  const today = bogotaDay(new Date());
  return (
    <LoadedPage title={title} read={read}>
      {workshop => (
        <EditFormPage
          title={title}
          schema={workshopClosuresSchema}
          record={closuresOf(workshop)}
          valuesOf={({ opensOnHolidays, closedDates }) => ({
            opensOnHolidays,
            closedDates: closedDates
              .filter(({ to }) => to >= today)
              .map(dates => ({ ...dates, note: dates.note ?? '' })),
          })}
          onSubmit={change =>
            save({ ...change, target: OWN_WORKSHOP }, workshop.name).then(leave)
          }
        >
          <UnsentTag id={OWN_WORKSHOP} />
          <StrandedBanner />
          <Panel>
            <FormSwitch
              name="opensOnHolidays"
              label={t('workshops.closed.holidays')}
              caption={t('workshops.closed.holidaysCaption')}
            />
          </Panel>
          <SectionHeading title={t('workshops.closed.dates')} />
          <ClosedDatesField today={today} />
        </EditFormPage>
      )}
    </LoadedPage>
  );
}
