import { FormPage, LoadedPage } from '@components';
import { formatPhone, workshopProfileSchema } from '@guaya/domain';
import {
  useLeaveTimetableForm,
  useOwnWorkshop,
  useSaveWorkshopProfile,
} from '@hooks/workshops';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StrandedBanner } from './StrandedBanner';
import { WorkshopFields } from './WorkshopFields';

export function WorkshopProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const read = useOwnWorkshop();
  const save = useSaveWorkshopProfile();
  const leave = useLeaveTimetableForm();
  const title = t('workshops.profileTitle');
  return (
    <LoadedPage title={title} read={read}>
      {workshop => (
        <FormPage
          title={title}
          schema={workshopProfileSchema}
          initialValues={{ ...workshop, phone: formatPhone(workshop.phone) }}
          onSubmit={(profile, draft) => save(profile, draft).then(leave)}
        >
          <StrandedBanner />
          <WorkshopFields />
        </FormPage>
      )}
    </LoadedPage>
  );
}
