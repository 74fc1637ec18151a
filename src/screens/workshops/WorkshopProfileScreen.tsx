import { EditFormPage, LoadedPage, UnsentTag } from '@components';
import { formatPhone, workshopProfileSchema } from '@guaya/domain';
import { useCommand } from '@hooks/outbox/useCommand';
import {
  useLeaveTimetableForm,
  useOwnWorkshop,
} from '@hooks/workshops/useWorkshop';
import { OWN_WORKSHOP } from '@outbox/commands/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StrandedBanner } from './StrandedBanner';
import { WorkshopFields } from './WorkshopFields';

export function WorkshopProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const read = useOwnWorkshop();
  const save = useCommand('editWorkshop');
  const leave = useLeaveTimetableForm();
  const title = t('workshops.profileTitle');
  return (
    <LoadedPage title={title} read={read}>
      {workshop => (
        <EditFormPage
          title={title}
          schema={workshopProfileSchema}
          record={workshop}
          valuesOf={saved => ({ ...saved, phone: formatPhone(saved.phone) })}
          onSubmit={(change, { name }) =>
            save({ ...change, target: OWN_WORKSHOP }, name).then(leave)
          }
        >
          <UnsentTag id={OWN_WORKSHOP} />
          <StrandedBanner />
          <WorkshopFields />
        </EditFormPage>
      )}
    </LoadedPage>
  );
}
