import { FormPage, SectionHeading } from '@components';
import {
  formatPhone,
  USUAL_HOURS,
  workshopProfileSchema,
  type CommonService,
} from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useSetUpWorkshop } from '@hooks/workshops/useWorkshop';
import { SignOutButtons } from '@screens/profile/SignOutButtons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WorkshopFields } from './WorkshopFields';

const USUAL_SERVICES: CommonService[] = ['oilChange', 'maintenance', 'brakes'];

export function WorkshopSetUpScreen(): ReactNode {
  const { t } = useTranslation();
  const { phone } = useUser();
  const setUp = useSetUpWorkshop();
  return (
    <FormPage
      title={t('workshops.setUp.title')}
      subtitle={t('workshops.setUp.subtitle')}
      schema={workshopProfileSchema}
      initialValues={{
        name: '',
        phone: formatPhone(phone),
        address: '',
        city: '',
        lat: null,
        lon: null,
        hours: USUAL_HOURS,
        services: USUAL_SERVICES,
        prices: [],
        listed: true,
      }}
      submit={{ label: t('workshops.setUp.finish'), needsConnection: true }}
      onSubmit={setUp}
    >
      <WorkshopFields />
      <SectionHeading title={t('workshops.setUp.account')} />
      <SignOutButtons />
    </FormPage>
  );
}
