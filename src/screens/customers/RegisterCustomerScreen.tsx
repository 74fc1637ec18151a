import { FormPage, Panel, SectionHeading } from '@components';
import { useDuplicateGuard } from '@hooks/customers/useDuplicateGuard';
import { useCommand } from '@hooks/outbox/useCommand';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import type { RouteProps } from '@navigation/types';
import { idOnceAdded } from '@outbox/commands/customerMotorcycles';
import type { QueuedRegistration } from '@outbox/commands/customers';
import { ApiError } from '@services/ApiError';
import Camera from 'lucide-react-native/icons/camera';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CardNotice } from './forms/CardNotice';
import { FleetFields } from './forms/FleetFields';
import { InlineAction } from './forms/InlineAction';
import { PersonDetails } from './forms/PersonFields';
import {
  FIRST_PLATE,
  firstBlankField,
  registrationFormSchema,
  registrationValues,
  startRegistration,
  withReading,
} from './forms/registration';
import { RequiredPanel } from './forms/RequiredPanel';
import { SamePersonProvider } from './forms/SamePerson';
import { useOnward } from './forms/useOnward';

export function RegisterCustomerScreen({
  route,
  navigation,
}: RouteProps<'RegisterCustomer'>): ReactNode {
  const { t } = useTranslation();
  const { query, claim, reading, next } = route.params;
  const register = useCommand('registerCustomer');
  const guard = useDuplicateGuard();
  const onward = useOnward(next);
  const refused = useRefusedPayload('registerCustomer');
  const [start] = useState(() => {
    const values = refused
      ? registrationValues(refused)
      : startRegistration(query, claim);
    return reading ? withReading(values, reading) : values;
  });
  const label = t('customers.register.submit');

  function openCamera(): void {
    Keyboard.dismiss();
    navigation.navigate('ScanForForm');
  }

  async function submit(registration: QueuedRegistration): Promise<void> {
    const { id, name, motorcycles } = registration;
    if (onward.isOrderChosen() && motorcycles.length === 0) {
      throw new ApiError({
        code: 'orderNeedsPlate',
        fields: { [FIRST_PLATE]: 'required' },
      });
    }
    guard.checkDocument(registration);
    motorcycles.forEach(guard.checkPlate);
    await register(registration, name);
    if (refused) {
      navigation.goBack();
    } else {
      onward.go({
        customerId: id,
        motorcycleId: motorcycles.map(idOnceAdded)[0],
      });
    }
  }

  return (
    <FormPage
      title={t('customers.register.title')}
      subtitle={t('customers.register.subtitle')}
      action={{ icon: Camera, label: t('scan.title'), onPress: openCamera }}
      schema={registrationFormSchema}
      initialValues={start}
      submit={
        refused
          ? { label }
          : onward.buttons(label, t('customers.register.submitAndOrder'))
      }
      onSubmit={submit}
    >
      <SamePersonProvider next={next}>
        <CardNotice reading={reading} />
        <RequiredPanel customerId={start.id} focused={firstBlankField(start)} />
        {!refused && !claim && (
          <InlineAction
            icon={Smartphone}
            label={t('customers.register.hasCode')}
            onPress={() => navigation.replace('EnterLinkCode', { query, next })}
          />
        )}
        <FleetFields customerId={start.id} />
        <SectionHeading
          title={t('common.optional', {
            label: t('customers.register.moreDetails'),
          })}
        />
        <Panel>
          <PersonDetails customerId={start.id} />
        </Panel>
      </SamePersonProvider>
    </FormPage>
  );
}
