import { EditFormPage, LoadedPage, UnsentTag } from '@components';
import {
  formatNumber,
  formatPhone,
  workshopProfileSchema,
  type Workshop,
} from '@guaya/domain';
import { useCommand } from '@hooks/outbox/useCommand';
import {
  useLeaveTimetableForm,
  useOwnWorkshop,
} from '@hooks/workshops/useWorkshop';
import { OWN_WORKSHOP } from '@outbox/commands/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { priceRows, PricesField } from './PricesField';
import { StrandedBanner } from './StrandedBanner';
import { WorkshopFields } from './WorkshopFields';

function valuesOf(workshop: Workshop): object {
  const prices = workshop.prices.map(({ service, price }) => ({
    service,
    price: formatNumber(price),
  }));
  return {
    ...workshop,
    phone: formatPhone(workshop.phone),
    prices: priceRows(workshop.services, prices),
  };
}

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
          valuesOf={valuesOf}
          onSubmit={(change, { name }) =>
            save({ ...change, target: OWN_WORKSHOP }, name).then(leave)
          }
        >
          <UnsentTag id={OWN_WORKSHOP} />
          <StrandedBanner />
          <WorkshopFields />
          <PricesField />
        </EditFormPage>
      )}
    </LoadedPage>
  );
}
