import {
  AppText,
  FormCheckbox,
  FormPage,
  Panel,
  Row,
  SectionHeading,
} from '@components';
import { useDuplicateGuard } from '@hooks/customers/useDuplicateGuard';
import { useCommand } from '@hooks/outbox/useCommand';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import { useContinueWith } from '@hooks/search/useContinueWith';
import type { RouteProps } from '@navigation/types';
import { idOnceAdded } from '@outbox/commands/customerMotorcycles';
import type { QueuedRegistration } from '@outbox/commands/customers';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FleetFields } from './forms/FleetFields';
import { InlineAction } from './forms/InlineAction';
import { PersonFields } from './forms/PersonFields';
import {
  registrationFormSchema,
  registrationValues,
  startRegistration,
} from './forms/registration';
import { SamePersonButton } from './forms/SamePersonButton';

function ConsentPanel(): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      <FormCheckbox name="consent" label={t('customers.register.consent')} />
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
  const register = useCommand('registerCustomer');
  const guard = useDuplicateGuard();
  const continueWith = useContinueWith(next);
  const refused = useRefusedPayload('registerCustomer');
  const isCorrection = refused !== undefined;
  const [start] = useState(() =>
    refused ? registrationValues(refused) : startRegistration(query, claim),
  );
  const isFilledIn = isCorrection || claim !== undefined;
  const firstBlank = (['name', 'phone'] as const).find(field => !start[field]);
  const plate = start.motorcycles[0]?.plate;

  async function submit(registration: QueuedRegistration): Promise<void> {
    const { id, name, motorcycles } = registration;
    guard.checkDocument(registration);
    motorcycles.forEach(guard.checkPlate);
    await register(registration, name);
    if (isCorrection) {
      navigation.goBack();
    } else {
      continueWith({
        customerId: id,
        motorcycleId: motorcycles.map(idOnceAdded)[0],
      });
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
