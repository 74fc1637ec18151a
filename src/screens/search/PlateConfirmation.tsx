import {
  ActionButton,
  AppText,
  Banner,
  Column,
  Form,
  FormSubmit,
  FormText,
  Panel,
  PlateBadge,
  ScrollBody,
  TitledPage,
  useFormField,
} from '@components';
import {
  customerMotorcycleRef,
  motorcycleName,
  PLATE_PATTERN,
  plateSchema,
  tidyPlate,
} from '@guaya/domain';
import { useKnownCustomers } from '@hooks/customers/useCustomerBook';
import { useContinueWith } from '@hooks/search/useContinueWith';
import { useLocateMotorcycle } from '@hooks/search/useCustomerSearch';
import type { NextScreen } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

const confirmationSchema = z.object({ plate: plateSchema });

function useTypedPlate(): string {
  return tidyPlate(useFormField<string>('plate').value);
}

/** The plate drawn large, and whose it is: the quickest check that it was read right. */
function PlatePreview(): ReactNode {
  const plate = useTypedPlate();
  const holders = useKnownCustomers();
  if (!PLATE_PATTERN.test(plate)) {
    return null;
  }
  const held = holders.byPlate(plate);
  return (
    <Column gap="tiny" style={styles.likeness}>
      <PlateBadge large plate={plate} />
      {held && (
        <>
          <AppText variant="title" centered>
            {held.customer.name}
          </AppText>
          <AppText variant="caption" centered>
            {motorcycleName(held.motorcycle)}
          </AppText>
        </>
      )}
    </Column>
  );
}

interface NextStepProps {
  unknownPlate: string | null;
  next?: NextScreen;
}

function NextStep({ unknownPlate, next }: NextStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plate = useTypedPlate();
  if (plate !== unknownPlate) {
    return <FormSubmit label={t('search.plate.confirm')} />;
  }
  return (
    <>
      <Banner tone="attention" message={t('search.plate.unknown', { plate })} />
      <ActionButton
        icon={UserPlus}
        label={t('search.plate.register')}
        onPress={() =>
          navigation.navigate('RegisterCustomer', { query: plate, next })
        }
      />
    </>
  );
}

interface PlateConfirmationProps {
  /** What the camera read. Empty when the plate is to be typed. */
  reading: string;
  next?: NextScreen;
  /** The way back to the camera, or why there is none. */
  children: ReactNode;
}

export function PlateConfirmation({
  reading,
  next,
  children,
}: PlateConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const locate = useLocateMotorcycle();
  const continueWith = useContinueWith(next);
  const [unknownPlate, setUnknownPlate] = useState<string | null>(null);

  async function confirm({ plate }: { plate: string }): Promise<void> {
    const held = await locate({ plate });
    if (held) {
      continueWith(customerMotorcycleRef(held.customer, held.motorcycle));
    } else {
      setUnknownPlate(plate);
    }
  }

  return (
    <Form
      schema={confirmationSchema}
      initialValues={{ plate: reading }}
      onSubmit={confirm}
    >
      <TitledPage
        title={t('search.plate.scan')}
        footer={<NextStep unknownPlate={unknownPlate} next={next} />}
      >
        <ScrollBody>
          <Panel>
            <FormText
              name="plate"
              kind="code"
              label={t('customers.fields.plate')}
              placeholder="ABC12D"
              hint={reading ? t('search.plate.check') : undefined}
              autoFocus={!reading}
            />
            <PlatePreview />
          </Panel>
          {children}
        </ScrollBody>
      </TitledPage>
    </Form>
  );
}

const styles = StyleSheet.create({
  likeness: { alignItems: 'center' },
});
