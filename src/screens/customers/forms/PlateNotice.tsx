import { ActionButton, Banner, useFormField } from '@components';
import {
  customerMotorcycleRef,
  PLATE_PATTERN,
  tidyPlate,
  type CustomerMotorcycleRef,
  type MotorcycleWithCustomer,
} from '@guaya/domain';
import {
  useCustomerBook,
  useKnownCustomers,
} from '@hooks/customers/useCustomerBook';
import { getIn, setIn, useFormikContext } from 'formik';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { OpenRecordButton } from './OpenRecordButton';
import { SamePersonButton } from './SamePerson';

export interface PlateNoticeProps {
  /** The path to the motorcycle inside the form, such as `motorcycles.0.`. */
  prefix?: string;
  customerId: string;
  /** The motorcycle being edited. Only a new one can be taken over from its seller. */
  motorcycleId?: string;
}

function PlateTaken({
  held: { customer, motorcycle },
  children,
}: {
  held: MotorcycleWithCustomer;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const details = { plate: motorcycle.plate, name: customer.name };
  return (
    <Banner tone="danger" message={t('errors.plateInBook', details)}>
      <OpenRecordButton customerId={customer.id} />
      {children}
    </Banner>
  );
}

function Takeover({
  prefix,
  held,
}: {
  prefix: string;
  held: MotorcycleWithCustomer;
}): ReactNode {
  const { t } = useTranslation();
  const { values, setValues, setStatus } = useFormikContext<object>();
  const takesOver = useFormField<CustomerMotorcycleRef | null>(
    `${prefix}takesOver`,
  );
  const { customer, motorcycle } = held;
  const motorcycleRef = customerMotorcycleRef(customer, motorcycle);

  function accept(): void {
    let filled = setIn(values, `${prefix}takesOver`, motorcycleRef);
    for (const field of ['brand', 'model'] as const) {
      const typed = getIn(values, prefix + field);
      filled = setIn(
        filled,
        prefix + field,
        typed || (motorcycle[field] ?? ''),
      );
    }
    setValues(filled);
    // This settles a refusal of the plate, which would otherwise stay marked.
    setStatus(undefined);
  }

  return shallowEqual(takesOver.value, motorcycleRef) ? (
    <Banner
      icon={ArrowRightLeft}
      message={t('customers.form.willTransfer', { name: customer.name })}
    >
      <ActionButton
        look="outline"
        label={t('customers.form.doNotTransfer')}
        onPress={() => takesOver.setValue(null)}
      />
    </Banner>
  ) : (
    <PlateTaken held={held}>
      <SamePersonButton holder={customer} />
      <ActionButton
        look="brand"
        label={t('customers.form.transferHere')}
        onPress={accept}
      />
    </PlateTaken>
  );
}

export function PlateNotice({
  prefix = '',
  customerId,
  motorcycleId,
}: PlateNoticeProps): ReactNode {
  const hasBook = useCustomerBook() !== null;
  const holders = useKnownCustomers();
  const plate = tidyPlate(useFormField<string>(`${prefix}plate`).value);
  const newId = useFormField<string | undefined>(`${prefix}id`).value;
  const held = useMemo(
    () => (PLATE_PATTERN.test(plate) ? holders.byPlate(plate) : undefined),
    [holders, plate],
  );
  const { value: takesOver, setValue: setTakesOver } =
    useFormField<CustomerMotorcycleRef | null>(`${prefix}takesOver`);

  // Typing another plate withdraws the transfer that was accepted for the last.
  useEffect(() => {
    if (
      hasBook &&
      takesOver &&
      takesOver.motorcycleId !== held?.motorcycle.id
    ) {
      setTakesOver(null);
    }
  }, [hasBook, held, takesOver, setTakesOver]);

  if (!held || held.motorcycle.id === (motorcycleId ?? newId)) {
    return null;
  }
  if (held.customer.id === customerId) {
    // With a transfer accepted, it is theirs because this form was just saved.
    return takesOver ? null : <PlateTaken held={held} />;
  }
  return motorcycleId ? (
    <PlateTaken held={held} />
  ) : (
    <Takeover prefix={prefix} held={held} />
  );
}
