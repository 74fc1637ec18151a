import {
  FormPage,
  FormSwitch,
  LoadedPage,
  Panel,
  SectionHeading,
} from '@components';
import { bogotaDay, workshopClosuresSchema } from '@guaya/domain';
import {
  useLeaveTimetableForm,
  useOwnWorkshop,
  useSaveClosures,
} from '@hooks/workshops';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClosedDatesField } from './ClosedDatesField';
import { StrandedBanner } from './StrandedBanner';

export function ClosedDatesScreen(): ReactNode {
  const { t } = useTranslation();
  const read = useOwnWorkshop();
  const save = useSaveClosures();
  const leave = useLeaveTimetableForm();
  const title = t('workshops.closed.title');
  const today = bogotaDay(new Date());
  return (
    <LoadedPage title={title} read={read}>
      {({ opensOnHolidays, closedDates, closuresVersion }) => (
        <FormPage
          title={title}
          schema={workshopClosuresSchema}
          initialValues={{
            opensOnHolidays,
            closedDates: closedDates
              .filter(({ to }) => to >= today)
              .map(dates => ({ ...dates, note: dates.note ?? '' })),
            version: closuresVersion,
          }}
          onSubmit={(closures, draft) => save(closures, draft).then(leave)}
        >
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
        </FormPage>
      )}
    </LoadedPage>
  );
}
