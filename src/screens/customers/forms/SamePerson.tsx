import { ActionButton, Confirmation } from '@components';
import {
  motorcycleAmong,
  parsePhone,
  PLATE_PATTERN,
  tidyPlate,
  type Customer,
} from '@guaya/domain';
import { useToast } from '@hooks/common/useToast';
import { useAddToCustomer } from '@hooks/customers/useAddToCustomer';
import { useKnownCustomers } from '@hooks/customers/useCustomerBook';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import { useContinueWith } from '@hooks/search/useContinueWith';
import type { NextScreen, PickedCustomer } from '@navigation/types';
import { SimilarCustomers } from '@screens/search/SimilarCustomers';
import { setNestedObjectValues, useFormikContext } from 'formik';
import UserCheck from 'lucide-react-native/icons/user-check';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { typedFor, type RegistrationValues } from './registration';

const MOST_SIMILAR_SHOWN = 2;

/** Null outside a registration, where there is nothing to carry over. */
const AskContext = createContext<((holder: Customer) => void) | null>(null);

interface QuestionProps {
  holder: Customer;
  next?: NextScreen;
  onClose(): void;
}

function Question({ holder, next, onClose }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const addToCustomer = useAddToCustomer();
  const continueWith = useContinueWith(next);
  const { values, errors, resetForm, setTouched } =
    useFormikContext<RegistrationValues>();

  async function save(): Promise<void> {
    const typed = typedFor(holder, values);
    if (!typed) {
      setTouched(setNestedObjectValues(errors, true));
      return showToast(t('common.checkFields'), 'danger');
    }
    const picked = await addToCustomer(holder, typed);
    // Otherwise leaving would ask to keep what has just been saved.
    resetForm({ values });
    continueWith(picked);
  }

  return (
    <Confirmation
      icon={UserCheck}
      title={t('customers.form.isItThem', { name: holder.name })}
      consequence={t('customers.form.goesToTheirRecord')}
      confirm={{
        label: t('common.save'),
        onPress: () => save().finally(onClose),
      }}
      onCancel={onClose}
    />
  );
}

/** Lets a registration end on the record of a customer who turns out to be in the book. */
export function SamePersonProvider({
  next,
  children,
}: {
  next?: NextScreen;
  children: ReactNode;
}): ReactNode {
  const [holder, setHolder] = useState<Customer | null>(null);
  // The tray has its own way, which also moves the orders that wait.
  const isCorrection = useRefusedPayload('registerCustomer') !== undefined;

  return (
    <AskContext value={isCorrection ? null : setHolder}>
      {children}
      {holder && (
        <Question holder={holder} next={next} onClose={() => setHolder(null)} />
      )}
    </AskContext>
  );
}

export function SamePersonButton({ holder }: { holder: Customer }): ReactNode {
  const { t } = useTranslation();
  const ask = useContext(AskContext);
  const { values } = useFormikContext<RegistrationValues>();
  if (!ask) {
    return null;
  }
  const bringsAnother = values.motorcycles
    .map(({ plate }) => tidyPlate(plate))
    .some(plate => plate && !motorcycleAmong([holder], { plate }));

  return (
    <ActionButton
      look="brand"
      label={t(
        bringsAnother
          ? 'customers.form.samePerson'
          : 'customers.link.samePerson',
      )}
      onPress={() => ask(holder)}
    />
  );
}

/** Those whose name is like the one that is typed, while no phone or plate has named anyone. */
export function SimilarNames(): ReactNode {
  const ask = useContext(AskContext);
  const book = useKnownCustomers();
  const { values } = useFormikContext<RegistrationValues>();
  const phone = parsePhone(values.phone);
  const plate = tidyPlate(values.motorcycles[0]?.plate ?? '');
  const isSomeoneNamed = useMemo(
    () =>
      (phone !== null && book.byPhone(phone).length > 0) ||
      (PLATE_PATTERN.test(plate) && book.byPlate(plate) !== undefined),
    [book, phone, plate],
  );

  function pick({ customerId }: PickedCustomer): void {
    const customer = book.byId(customerId);
    if (customer) {
      ask?.(customer);
    }
  }

  return (
    ask &&
    !isSomeoneNamed && (
      <SimilarCustomers
        query={values.name}
        limit={MOST_SIMILAR_SHOWN}
        exceptId={values.id}
        onPick={pick}
      />
    )
  );
}
