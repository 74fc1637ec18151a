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
  type MotorcycleWithCustomer,
  type PhotoReading,
} from '@guaya/domain';
import {
  useCustomerBook,
  useKnownCustomers,
} from '@hooks/customers/useCustomerBook';
import { useContinueWith } from '@hooks/search/useContinueWith';
import { useLocateMotorcycle } from '@hooks/search/useCustomerSearch';
import type { NextScreen } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { useOnward, type Onward } from '@screens/customers/forms/useOnward';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { SimilarCustomers } from './SimilarCustomers';

const confirmationSchema = z.object({ plate: plateSchema });

/** The plate drawn large, and whose it is: the quickest check that it was read right. */
function PlatePreview({
  plate,
  held,
}: {
  plate: string;
  held: MotorcycleWithCustomer | undefined;
}): ReactNode {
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

interface PlateConfirmationProps {
  /** What the camera read. It has no plate when that is to be typed. */
  reading: PhotoReading;
  next?: NextScreen;
  /** The way back to the camera, or why there is none. */
  children: ReactNode;
}

interface ConfirmationPageProps extends PlateConfirmationProps {
  /** The plate that the server does not know, for a phone that has no book yet. */
  notOnServer: string | null;
  onward: Onward;
}

function ConfirmationPage({
  reading,
  next,
  notOnServer,
  onward,
  children,
}: ConfirmationPageProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const continueWith = useContinueWith(next);
  const plate = tidyPlate(useFormField<string>('plate').value);
  const hasBook = useCustomerBook() !== null;
  const held = useKnownCustomers().byPlate(plate);
  const isWhole = PLATE_PATTERN.test(plate);
  const isUnknown = isWhole && !held && (hasBook || plate === notOnServer);

  function register(): void {
    const motorcycle = { ...reading.motorcycle, plate };
    navigation.navigate('RegisterCustomer', {
      reading: { ...reading, motorcycle },
      next,
    });
  }

  const footer = isUnknown ? (
    <ActionButton
      icon={UserPlus}
      label={t('scan.register')}
      onPress={register}
    />
  ) : (
    <FormSubmit
      {...onward.buttons(t('scan.confirm'), t('scan.confirmAndOrder'))}
    />
  );

  return (
    <TitledPage title={t('scan.title')} footer={footer}>
      <ScrollBody>
        <Panel>
          <FormText
            name="plate"
            kind="code"
            label={t('customers.fields.plate')}
            placeholder="ABC12D"
            hint={reading.motorcycle.plate ? t('scan.check') : undefined}
            autoFocus={!reading.motorcycle.plate}
          />
          {isWhole && <PlatePreview plate={plate} held={held} />}
          {isUnknown && (
            <Banner tone="attention" message={t('scan.unknown', { plate })} />
          )}
        </Panel>
        {isUnknown && <SimilarCustomers query={plate} onPick={continueWith} />}
        {children}
      </ScrollBody>
    </TitledPage>
  );
}

export function PlateConfirmation(props: PlateConfirmationProps): ReactNode {
  const locate = useLocateMotorcycle();
  const onward = useOnward(props.next);
  const [notOnServer, setNotOnServer] = useState<string | null>(null);

  async function confirm({ plate }: { plate: string }): Promise<void> {
    const held = await locate({ plate });
    if (held) {
      onward.go(customerMotorcycleRef(held.customer, held.motorcycle));
    } else {
      setNotOnServer(plate);
    }
  }

  return (
    <Form
      schema={confirmationSchema}
      initialValues={{ plate: props.reading.motorcycle.plate ?? '' }}
      onSubmit={confirm}
    >
      <ConfirmationPage {...props} notOnServer={notOnServer} onward={onward} />
    </Form>
  );
}

const styles = StyleSheet.create({
  likeness: { alignItems: 'center' },
});
