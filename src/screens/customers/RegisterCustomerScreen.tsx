import {
  AppText,
  FormPage,
  FormTick,
  Panel,
  Row,
  SectionHeading,
} from '@components';
import type { CustomerRegistration } from '@guaya/domain';
import { useRegisterCustomer } from '@hooks/customers';
import { useDrafts } from '@hooks/drafts';
import { useContinueWith } from '@hooks/picking';
import type { RouteProps } from '@navigation/types';
import type { Draft } from '@store/outbox.slice';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FleetFields } from './forms/FleetFields';
import { InlineAction } from './forms/InlineAction';
import { PersonFields } from './forms/PersonFields';
import {
  registrationFormSchema,
  startRegistration,
} from './forms/registration';
import { SamePersonButton } from './forms/SamePersonButton';

function ConsentPanel(): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      <FormTick name="consent" label={t('customers.register.consent')} />
      <AppText variant="caption">
        {t('customers.register.consentScript')}
      </AppText>
    </Panel>
  );
}

export function RegisterCustomerScreen({
  route,
  navigation,
}: RouteProps<'RegisterCustomer'>): ReactNode {
  const { t } = useTranslation();
  const { query, claim, next } = route.params;
  const register = useRegisterCustomer();
  const continueWith = useContinueWith(next);
  const { resumed } = useDrafts({ isEdit: false });
  const isCorrection = resumed !== undefined;
  const [start] = useState(() => ({
    ...startRegistration(query, claim),
    ...resumed?.draft?.values,
  }));
  const isFilledIn = isCorrection || claim !== undefined;
  const firstBlank = (['name', 'phone'] as const).find(field => !start[field]);
  const plate = start.motorcycles[0]?.plate;

  async function submit(
    registration: CustomerRegistration,
    draft: Draft,
  ): Promise<void> {
    const { id, motorcycles } = await register(registration, draft);
    if (isCorrection) {
      navigation.goBack();
    } else {
      continueWith({ customerId: id, motorcycleId: motorcycles[0]?.id });
    }
  }

  return (
    <FormPage
      title={t('customers.register.title')}
      subtitle={
        plate ? t('common.plate', { plate }) : t('customers.register.subtitle')
      }
      schema={registrationFormSchema}
      initialValues={start}
      submit={{ label: t('customers.register.submit') }}
      onSubmit={submit}
    >
      <Row spread>
        <SectionHeading title={t('customers.customer')} />
        {!isFilledIn && (
          <InlineAction
            icon={Smartphone}
            label={t('customers.register.hasCode')}
            onPress={() => navigation.replace('EnterLinkCode', { query, next })}
          />
        )}
      </Row>
      <PersonFields
        customerId={start.id}
        focused={firstBlank}
        next="motorcycles.0.plate"
        Offer={isCorrection ? undefined : SamePersonButton}
      />
      <FleetFields customerId={start.id} />
      <ConsentPanel />
    </FormPage>
  );
}
